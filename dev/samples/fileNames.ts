export const sampleLabelsByFileName = {
  'weekly-shop.pdf': 'Weekly shop (PDF)',
  'electronics.pdf': 'Electronics (PDF)',
  'return.pdf': 'Return (PDF)',
  'history.json': 'A year of receipts (JSON)',
  'paper.txt': 'Paper receipt (text)',
  'undated-paste.txt': 'Paste with no date (text)',
  'scan.pdf': 'Scan with no text (PDF)',
};

export type SampleFileName = keyof typeof sampleLabelsByFileName;
