import type { Dashboard, DashboardFilter } from '../../../core/statistics';

/** Pins the automatic selection of `dashboard`, so that a new period does not switch the format. */
export function applyFilterChanges(
  filter: DashboardFilter,
  dashboard: Pick<Dashboard, 'roundType' | 'format'> | undefined,
  changes: Partial<DashboardFilter>,
): DashboardFilter {
  return {
    ...filter,
    roundType: filter.roundType ?? dashboard?.roundType ?? null,
    formatKey: filter.formatKey ?? dashboard?.format?.formatKey ?? null,
    ...changes,
  };
}
