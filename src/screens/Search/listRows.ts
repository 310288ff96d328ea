import {
  getDisplayedSource,
  listSections,
  type ProductSource,
  type ResultSection,
  type SearchFilter,
} from '../../libs/search/sections';
import type { ReceiptSummary } from '../../types/archive';
import type { SearchProduct, SearchResults } from '../../types/search';

export type ResultListRow = { key: string } & (
  | {
      type: 'header';
      title: string;
      /** For a shortened section, the filter that lists all of it. */
      expandingFilter: SearchFilter | null;
    }
  | { type: 'receipt'; receipt: ReceiptSummary }
  | {
      type: 'product';
      product: SearchProduct;
      source: ProductSource;
      hasDivider: boolean;
    }
);

function getSectionTitle(kind: ResultSection['kind'], number: string | null) {
  return {
    bought: 'You bought',
    offers: 'Current offers',
    saved: 'Saved',
    numberPrefix: `Numbers starting with ${number}`,
  }[kind];
}

function listReceiptRows(receipts: ReceiptSummary[]): ResultListRow[] {
  const title = 'Receipt with this barcode';
  const rows = receipts.map(
    (receipt): ResultListRow => ({ type: 'receipt', key: receipt.id, receipt }),
  );
  return rows.length > 0
    ? [
        { type: 'header', key: 'receipts', title, expandingFilter: null },
        ...rows,
      ]
    : [];
}

/** Flattens the sections of `results` for a virtualized list. */
export function listResultRows(
  results: SearchResults,
  filter: SearchFilter,
): ResultListRow[] {
  const rows = filter === 'all' ? listReceiptRows(results.receipts) : [];
  for (const { kind, products, totalCount } of listSections(results, filter)) {
    const isShortened = kind !== 'numberPrefix' && totalCount > products.length;
    rows.push({
      type: 'header',
      key: kind,
      title: getSectionTitle(kind, results.number),
      expandingFilter: isShortened ? kind : null,
    });
    products.forEach((product, index) =>
      rows.push({
        type: 'product',
        key: product.id,
        product,
        source: getDisplayedSource(product, filter),
        hasDivider: index > 0,
      }),
    );
  }
  return rows;
}
