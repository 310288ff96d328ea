import type { ParsedLine } from '../../types/receipt';

function isProductCredit(line: ParsedLine): boolean {
  return line.kind === 'product' && line.lineTotal < 0;
}

function isVoidedBy(charge: ParsedLine, credit: ParsedLine): boolean {
  return (
    isProductCredit(credit) &&
    charge.kind === 'product' &&
    charge.lineTotal > 0 &&
    charge.itemNumber === credit.itemNumber &&
    charge.unitPrice === credit.unitPrice
  );
}

function removeUnits(line: ParsedLine, quantity: number): void {
  line.lineTotal -= Math.round((line.lineTotal * quantity) / line.quantity);
  line.quantity -= quantity;
}

/** Drops the units that one receipt both charges and credits at the same price. */
export function removeVoidedUnits<Line extends ParsedLine>(
  lines: Line[],
): Line[] {
  if (!lines.some(isProductCredit)) {
    return lines;
  }
  const copies = lines.map(line => ({ ...line }));
  for (const credit of copies.filter(isProductCredit)) {
    for (const charge of copies) {
      if (isVoidedBy(charge, credit)) {
        const quantity = Math.min(credit.quantity, charge.quantity);
        removeUnits(credit, quantity);
        removeUnits(charge, quantity);
      }
    }
  }
  return copies.filter(line => line.quantity > 0);
}
