export type BackupService = ReturnType<typeof createBackupService>;

export function createBackupService(_dependencies: object) {
  return {};
}
