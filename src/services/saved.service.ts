export type SavedService = ReturnType<typeof createSavedService>;

export function createSavedService(_dependencies: object) {
  return {};
}
