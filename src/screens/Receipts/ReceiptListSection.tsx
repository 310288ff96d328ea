export function ReceiptListSection() {
  return null;
}
