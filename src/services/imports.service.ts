export type ImportsService = ReturnType<typeof createImportsService>;

export function createImportsService(_dependencies: object) {
  return {};
}
