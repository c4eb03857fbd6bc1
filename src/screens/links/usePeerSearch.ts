import { useState } from 'react';
import type { Link } from '../../../core/protocol/links';
import { matchesPeerQuery } from './matchesPeerQuery';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_LINK_COUNT = 8;

/** The state of a `PeerSearchField` over `links`. */
export function usePeerSearch(links: Link[]) {
  const [query, setQuery] = useState('');
  return {
    query,
    setQuery,
    isSearchable: links.length >= MIN_SEARCHABLE_LINK_COUNT || query !== '',
    matchingLinks: links.filter(link => matchesPeerQuery(link, query)),
  };
}

export type PeerSearch = ReturnType<typeof usePeerSearch>;
