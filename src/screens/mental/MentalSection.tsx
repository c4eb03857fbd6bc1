export function MentalSection() {
  return null;
}
