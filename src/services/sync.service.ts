export type SyncService = ReturnType<typeof createSyncService>;

export function createSyncService(_dependencies: object) {
  return {};
}
