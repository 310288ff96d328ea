import { sortBy } from 'es-toolkit';
import type { SearchProduct } from '../../types/search';
import { normalizeNumber } from '../text';

const NUMBER_QUERY = /^(?:item\s*)?(?:no\.?|number)?[\s#:]*(\d[\d\s-]*)$/i;

/** The digits of "0123", "#123", "item no. 123" or a barcode typed in groups, else null. */
export function parseNumberQuery(query: string): string | null {
  return NUMBER_QUERY.exec(query.trim())?.[1]?.replace(/\D/g, '') ?? null;
}

/** Ignores leading zeros, because iOS reports a UPC-A as an EAN-13 that starts with 0. */
function normalizeBarcode(value: string): string {
  return normalizeNumber(value.replace(/[\s-]/g, '').toUpperCase());
}

export function findByBarcode(
  products: SearchProduct[],
  value: string,
): SearchProduct[] {
  const barcode = normalizeBarcode(value);
  return products.filter(
    ({ saved }) =>
      saved?.barcode && normalizeBarcode(saved.barcode.value) === barcode,
  );
}

/** Products whose item number starts with `number`: most bought first, then lowest. */
export function findByNumberPrefix(
  products: SearchProduct[],
  number: string,
): SearchProduct[] {
  return sortBy(
    products.filter(({ itemNumber }) => itemNumber?.startsWith(number)),
    [product => -product.purchaseCount, product => Number(product.itemNumber)],
  );
}
