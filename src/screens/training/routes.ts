import type { RouteDefinitions } from '../../navigation/routeDefinition';

export type TrainingParamList = Record<never, never>;

export const trainingRoutes: RouteDefinitions<TrainingParamList> = {};
