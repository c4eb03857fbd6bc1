export function TodaySessionCard() {
  return null;
}
