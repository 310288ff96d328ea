export function MatchListSection() {
  return null;
}
