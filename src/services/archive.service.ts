export type ArchiveService = ReturnType<typeof createArchiveService>;

export function createArchiveService(_dependencies: object) {
  return {};
}
