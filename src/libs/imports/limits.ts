const BYTES_PER_MEGABYTE = 1_000_000;

export type FileFormat = 'pdf' | 'json' | 'text';

/** The JSON limit is about twice the size of a 5,000-receipt backup. */
export const maxMegabytesByFormat: Record<FileFormat, number> = {
  pdf: 10,
  text: 2,
  json: 100,
};

export const MAX_PDF_PAGE_COUNT = 100;

export function isOverLimit(format: FileFormat, byteSize: number): boolean {
  return byteSize > maxMegabytesByFormat[format] * BYTES_PER_MEGABYTE;
}
