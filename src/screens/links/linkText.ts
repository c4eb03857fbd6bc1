import type { Link } from '../../../core/protocol/links';
import { joinParts } from '../../format/text';
import { i18n } from '../../i18n';

const MAX_UNABBREVIATED_LENGTH = 16;

/** Shortens a long name to its first word and initials. A "(2)" suffix stays. */
export function abbreviateName(name: string): string {
  return name.length > MAX_UNABBREVIATED_LENGTH
    ? name.replace(/(\s[^\s(])\S+/gu, '$1.')
    : name;
}

/** "Recurve · Club" */
export function formatPeerCategory({ peer }: Link): string {
  return joinParts(
    i18n.t(`common.bowTypes.${peer.bowType}`),
    i18n.t(`common.levels.${peer.level}`),
  );
}
