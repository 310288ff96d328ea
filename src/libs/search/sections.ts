import { groupBy } from 'es-toolkit';
import type { SearchProduct, SearchResults } from '../../types/search';

/** Where a product comes from. One product can have all three sources. */
export type ProductSource = 'bought' | 'offers' | 'saved';
export type SearchFilter = 'all' | ProductSource;

export interface ResultSection {
  kind: ProductSource | 'numberPrefix';
  products: SearchProduct[];
  /** Above the length of `products` when the section is shortened. */
  totalCount: number;
}

/** Keeps the sections after a long first one visible. */
const SHORT_SECTION_LENGTH = 5;

const FILTER_PREDICATES: Record<
  SearchFilter,
  (product: SearchProduct) => boolean
> = {
  all: () => true,
  bought: product => product.purchase !== null,
  offers: product => product.offers.length > 0,
  saved: product => product.saved !== null,
};

/** The source whose details a product's row shows under `filter`. */
export function getDisplayedSource(
  product: SearchProduct,
  filter: SearchFilter,
): ProductSource {
  if (product.purchase && filter !== 'offers') {
    return 'bought';
  }
  return product.offers.length > 0 ? 'offers' : 'saved';
}

export function countResults(
  { products, prefixProducts, receipts }: SearchResults,
  filter: SearchFilter,
): number {
  return (
    products.filter(FILTER_PREDICATES[filter]).length +
    prefixProducts.filter(FILTER_PREDICATES[filter]).length +
    (filter === 'all' ? receipts.length : 0)
  );
}

/** Lists each product once. The section with the best match is first, number prefixes last. */
export function listSections(
  results: SearchResults,
  filter: SearchFilter,
): ResultSection[] {
  const productsByKind = groupBy(
    results.products.filter(FILTER_PREDICATES[filter]),
    product =>
      filter === 'all' ? getDisplayedSource(product, filter) : filter,
  );
  const kinds = Object.keys(productsByKind) as ProductSource[];
  const maxLength = kinds.length > 1 ? SHORT_SECTION_LENGTH : Infinity;
  const sections: ResultSection[] = kinds.map(kind => ({
    kind,
    products: productsByKind[kind].slice(0, maxLength),
    totalCount: productsByKind[kind].length,
  }));
  const products = results.prefixProducts.filter(FILTER_PREDICATES[filter]);
  return products.length > 0
    ? [
        ...sections,
        { kind: 'numberPrefix', products, totalCount: products.length },
      ]
    : sections;
}
