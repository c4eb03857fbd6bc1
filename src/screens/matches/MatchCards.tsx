export function MatchCards() {
  return null;
}
