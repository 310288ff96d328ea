export function RepeatBuysSection() {
  return null;
}
