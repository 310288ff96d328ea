export type CsvExportService = ReturnType<typeof createCsvExportService>;

export function createCsvExportService(_dependencies: object) {
  return {};
}
