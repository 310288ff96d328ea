export function AdjustmentsSection() {
  return null;
}
