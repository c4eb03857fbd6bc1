import type { RouteDefinitions } from '../../navigation/routeDefinition';

export type MentalParamList = Record<never, never>;

export const mentalRoutes: RouteDefinitions<MentalParamList> = {};
