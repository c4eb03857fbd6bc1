import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { RoundCatalogueScreen } from '../roundSetup/RoundCatalogueScreen';
import { RoundSetupScreen } from '../roundSetup/RoundSetupScreen';
import { ScoringScreen } from '../scoring/ScoringScreen';
import { RoundDetailsScreen } from './RoundDetailsScreen';
import { RoundSummaryScreen } from './RoundSummaryScreen';

export type RoundParamList = {
  RoundSetup: { catalogueFormatId?: string } | undefined;
  /** `handicap` sets the predicted scores; by default it is the archer's current one. */
  RoundCatalogue: { handicap: number } | undefined;
  Scoring: { roundId: string };
  RoundSummary: { roundId: string };
  RoundDetails: { roundId: string };
};

export const roundRoutes: RouteDefinitions<RoundParamList> = {
  RoundSetup: { component: RoundSetupScreen, isFullScreen: true },
  RoundCatalogue: { component: RoundCatalogueScreen, isFullScreen: true },
  Scoring: { component: ScoringScreen, isFullScreen: true },
  RoundSummary: { component: RoundSummaryScreen },
  RoundDetails: { component: RoundDetailsScreen, isFullScreen: true },
};
