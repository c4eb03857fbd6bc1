import type { MatchTarget } from '../../../core/matches';
import type { OpponentType } from '../../../core/protocol/matches';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { requirePremium } from '../premium/requirePremium';
import { ArenaScreen } from './lobby/ArenaScreen';
import { DuelScreen } from './lobby/DuelScreen';
import { MatchSetupScreen } from './lobby/MatchSetupScreen';
import { MatchScreen } from './play/MatchScreen';

export type MatchesParamList = {
  Arena: undefined;
  Duel: undefined;
  MatchSetup: {
    opponentType: OpponentType;
    lastTarget?: MatchTarget;
    friendId?: string;
  };
  Match: { matchId: string };
};

export const matchesRoutes: RouteDefinitions<MatchesParamList> = {
  Arena: { component: requirePremium(ArenaScreen) },
  Duel: { component: DuelScreen },
  MatchSetup: { component: MatchSetupScreen, isFullScreen: true },
  Match: { component: MatchScreen, isFullScreen: true },
};
