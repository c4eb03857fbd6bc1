import type { DrillId } from '../../../core/training';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { DrillScreen } from './drills/DrillScreen';
import { DrillsScreen } from './drills/DrillsScreen';
import { ShotTimerScreen } from './timer/ShotTimerScreen';

export type TrainingParamList = {
  Drills: undefined;
  Drill: { drillId: DrillId };
  ShotTimer: { arrowsPerEnd?: number } | undefined;
};

export const trainingRoutes: RouteDefinitions<TrainingParamList> = {
  Drills: { component: DrillsScreen },
  Drill: { component: DrillScreen },
  ShotTimer: { component: ShotTimerScreen, isFullScreen: true },
};
