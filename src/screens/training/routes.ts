import type { DrillId } from '../../../core/training';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { requirePremium } from '../premium/requirePremium';
import { DeepDiveScreen } from './coach/DeepDiveScreen';
import { DrillScreen } from './drills/DrillScreen';
import { DrillsScreen } from './drills/DrillsScreen';
import { PlanChangesScreen } from './plans/PlanChangesScreen';
import { PlanScreen } from './plans/PlanScreen';
import { PlanWizardScreen } from './plans/PlanWizardScreen';
import { SessionScreen } from './plans/SessionScreen';
import { ShotTimerScreen } from './timer/ShotTimerScreen';

export type TrainingParamList = {
  Drills: undefined;
  /** `archerId` is the archer for whom the drill was suggested. */
  Drill: { drillId: DrillId; archerId?: string };
  ShotTimer: { arrowsPerEnd?: number } | undefined;
  DeepDive: undefined;
  Plan: undefined;
  PlanWizard: undefined;
  PlanSession: { sessionId: string };
  PlanChanges: undefined;
};

export const trainingRoutes: RouteDefinitions<TrainingParamList> = {
  Drills: { component: DrillsScreen },
  Drill: { component: DrillScreen },
  ShotTimer: { component: ShotTimerScreen, isFullScreen: true },
  DeepDive: { component: requirePremium(DeepDiveScreen) },
  Plan: { component: requirePremium(PlanScreen) },
  PlanWizard: {
    component: requirePremium(PlanWizardScreen),
    isFullScreen: true,
  },
  PlanSession: { component: requirePremium(SessionScreen) },
  PlanChanges: { component: requirePremium(PlanChangesScreen) },
};
