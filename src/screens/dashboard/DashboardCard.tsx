export function DashboardCard() {
  return null;
}
