import type { RoundFormat } from '../../../core/scoring';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { ArrowLogScreen } from './ArrowLogScreen';
import { DashboardScreen } from './DashboardScreen';
import { GoalScreen } from './GoalScreen';

export type DashboardParamList = {
  Dashboard: undefined;
  Goal: { format: RoundFormat };
  ArrowLog: undefined;
};

export const dashboardRoutes: RouteDefinitions<DashboardParamList> = {
  Dashboard: { component: DashboardScreen },
  Goal: { component: GoalScreen, isFullScreen: true },
  ArrowLog: { component: ArrowLogScreen, isFullScreen: true },
};
