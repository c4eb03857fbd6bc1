import type { RouteDefinitions } from '../../navigation/routeDefinition';

export type GarageParamList = Record<never, never>;

export const garageRoutes: RouteDefinitions<GarageParamList> = {};
