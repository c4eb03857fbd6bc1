import type { Link } from '../../../core/protocol/links';
import { joinParts } from '../../format/text';
import { i18n } from '../../i18n';

/** "Recurve · Club" */
export function formatPeerCategory({ peer }: Link): string {
  return joinParts(
    i18n.t(`common.bowTypes.${peer.bowType}`),
    i18n.t(`common.levels.${peer.level}`),
  );
}
