import { range } from 'es-toolkit';
import type { LocalDate } from '../../src/types/primitives';
import {
  createSavingsPageRows,
  renderPayloadPage,
} from '../retailer/catalog/render';
import { generateOffers } from './household';

/** The size of one real coupon book. */
export const CARD_COUNT = 185;

/** Navigation and layout rows, which make up most of the real page. */
function createLayoutRow() {
  const children = range(20).map(index => [
    '$',
    'a',
    null,
    { href: `/departments/${index}`, className: 'link', children: 'Shop all' },
  ]);
  return ['$', 'nav', null, { children }];
}

export function generateSavingsPage(
  byteCount: number,
  today: LocalDate,
): string {
  const rows = createSavingsPageRows(generateOffers(CARD_COUNT, today));
  const layoutRowBytes =
    renderPayloadPage(range(100).map(createLayoutRow)).length / 100;
  const layoutRowCount = Math.ceil(
    (byteCount - renderPayloadPage(rows).length) / layoutRowBytes,
  );
  return renderPayloadPage([
    ...range(layoutRowCount).map(createLayoutRow),
    ...rows,
  ]);
}
