import { intersection } from 'es-toolkit';
import type { Link } from '../../../core/protocol/links';

/** The initial value of a `PeerPicker`: `initialLinkIds`, or the only one of `links`. */
export function getInitialLinkIds(
  links: Link[],
  initialLinkIds: string[] = [],
): string[] {
  return links
    .map(link => link.id)
    .filter(id => initialLinkIds.includes(id) || links.length === 1);
}

/** A link can be revoked while it is selected. */
export function omitRevokedLinkIds(
  linkIds: string[],
  activeLinks: Link[],
): string[] {
  return intersection(
    linkIds,
    activeLinks.map(link => link.id),
  );
}
