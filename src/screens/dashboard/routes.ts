import type { RouteDefinitions } from '../../navigation/routeDefinition';

export type DashboardParamList = Record<never, never>;

export const dashboardRoutes: RouteDefinitions<DashboardParamList> = {};
