import {
  computeTotals,
  formatBarcode,
  personalDetails,
  type SampleLine,
  type SampleReceipt,
} from '../sampleReceipt';

function renderItem(line: SampleLine) {
  const isProduct = line.kind === 'product';
  const price = line.pricePerPound ?? Math.abs(line.lineTotal) / line.quantity;
  const taxFlag = line.isTaxed ? 'Y' : 'N';
  return {
    itemNumber: line.number,
    itemDescription01: line.name,
    itemDepartmentNumber: line.department,
    unit: Math.sign(line.lineTotal) * line.quantity,
    amount: line.lineTotal / 100,
    itemUnitPriceAmount: isProduct ? price / 100 : 0,
    taxFlag: isProduct ? taxFlag : null,
    fuelUnitQuantity: 10,
  };
}

export function renderRetailerJson(receipt: SampleReceipt) {
  const { subtotal, tax, total, itemsSoldCount } = computeTotals(receipt);
  return {
    documentType: 'WarehouseReceiptDetail',
    transactionType: 'Sales',
    transactionBarcode: formatBarcode(receipt),
    transactionDateTime: `${receipt.date}T${receipt.time}:00`,
    warehouseNumber: receipt.warehouseId,
    warehouseName: receipt.warehouseName,
    warehouseAddress1: personalDetails.street,
    registerNumber: receipt.register,
    transactionNumber: receipt.transaction,
    membershipNumber: personalDetails.memberNumber,
    subTotal: subtotal / 100,
    taxes: tax / 100,
    total: total / 100,
    totalItemCount: itemsSoldCount,
    itemArray: receipt.lines.map(renderItem),
    tenderArray: [
      {
        displayAccountNumber: personalDetails.card,
        approvalNumber: personalDetails.approvalCode,
      },
    ],
  };
}
