import type { Link } from '../../../core/protocol/links';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../../core/searchText';
import { formatPeerCategory } from './linkText';

/** Whether each word of `query` is part of the peer's name, or a prefix of their bow type or level or of its plural. */
export function matchesPeerQuery(link: Link, query: string): boolean {
  const name = normalizeSearchText(link.peer.name);
  return splitSearchWords(query).every(
    word =>
      name.includes(word) ||
      splitSearchWords(formatPeerCategory(link)).some(term =>
        `${term}s`.startsWith(word),
      ),
  );
}
