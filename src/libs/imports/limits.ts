export const BYTES_PER_MEGABYTE = 1_000_000;

export type FileFormat = 'pdf' | 'json' | 'text';

/** The JSON limit is several times the size of a 5,000-receipt backup. */
export const maxMegabytesByFormat: Record<FileFormat, number> = {
  pdf: 10,
  text: 1,
  json: 100,
};

export const MAX_PDF_PAGE_COUNT = 100;
