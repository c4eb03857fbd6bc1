import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { RoundSetupScreen } from '../roundSetup/RoundSetupScreen';
import { ScoringScreen } from '../scoring/ScoringScreen';
import { RoundDetailsScreen } from './RoundDetailsScreen';
import { RoundSummaryScreen } from './RoundSummaryScreen';

export type RoundParamList = {
  RoundSetup: undefined;
  Scoring: { roundId: string };
  RoundSummary: { roundId: string };
  RoundDetails: { roundId: string };
};

export const roundRoutes: RouteDefinitions<RoundParamList> = {
  RoundSetup: { component: RoundSetupScreen, isFullScreen: true },
  Scoring: { component: ScoringScreen, isFullScreen: true },
  RoundSummary: { component: RoundSummaryScreen },
  RoundDetails: { component: RoundDetailsScreen, isFullScreen: true },
};
