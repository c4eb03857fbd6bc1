import type { RouteDefinitions } from '../../navigation/routeDefinition';

export type MatchesParamList = Record<never, never>;

export const matchesRoutes: RouteDefinitions<MatchesParamList> = {};
