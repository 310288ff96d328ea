import type { Symbology } from '../../types/barcode';

export const symbologyLabels: Record<Symbology, string> = {
  upcA: 'UPC-A',
  upcE: 'UPC-E',
  ean8: 'EAN-8',
  ean13: 'EAN-13',
  code39: 'Code 39',
  code128: 'Code 128',
  itf: 'ITF',
};
