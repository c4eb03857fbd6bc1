import { sortBy, uniqBy } from 'es-toolkit';
import type { Link } from '../../../core/protocol/links';
import { normalizeSearchText } from '../../../core/searchText';

/** Appends " (1)", " (2)" and so on to a name that several peers have, in `linkedAt` order. */
export function numberDuplicateNames(links: Link[]): Link[] {
  const peerIdsByName = new Map<string, string[]>();
  const firstLinks = uniqBy(
    sortBy(links, ['linkedAt', 'id']),
    link => link.peer.id,
  );
  for (const { peer } of firstLinks) {
    const name = normalizeSearchText(peer.name);
    peerIdsByName.set(name, [...(peerIdsByName.get(name) ?? []), peer.id]);
  }
  return links.map(link => {
    const { peer } = link;
    const peerIds = peerIdsByName.get(normalizeSearchText(peer.name)) ?? [];
    if (peerIds.length === 1) return link;
    const name = `${peer.name} (${peerIds.indexOf(peer.id) + 1})`;
    return { ...link, peer: { ...peer, name } };
  });
}
