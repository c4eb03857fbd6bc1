import type { LinkKind } from '../../../core/protocol/links';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { ArcherRoundScreen } from './ArcherRoundScreen';
import { EnterCodeScreen } from './EnterCodeScreen';
import { LinkCodesScreen } from './LinkCodesScreen';
import { ReportPeerScreen } from './ReportPeerScreen';
import { RevokedLinksScreen } from './RevokedLinksScreen';

export type LinksParamList = {
  LinkCodes: { kind: LinkKind };
  EnterCode: undefined;
  RevokedLinks: undefined;
  ReportPeer: { linkId: string; name: string };
  ArcherRound: { archerId: string; roundId: string };
};

export const linksRoutes: RouteDefinitions<LinksParamList> = {
  LinkCodes: { component: LinkCodesScreen, isFullScreen: true },
  EnterCode: { component: EnterCodeScreen, isFullScreen: true },
  RevokedLinks: { component: RevokedLinksScreen },
  ReportPeer: { component: ReportPeerScreen, isFullScreen: true },
  ArcherRound: { component: ArcherRoundScreen },
};
