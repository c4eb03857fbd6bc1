import type { RouteDefinitions } from '../../navigation/routeDefinition';

export type FormAnalysisParamList = Record<never, never>;

export const formAnalysisRoutes: RouteDefinitions<FormAnalysisParamList> = {};
