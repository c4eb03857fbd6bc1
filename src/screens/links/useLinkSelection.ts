import { intersection, sortBy } from 'es-toolkit';
import { useState } from 'react';
import type { Link } from '../../../core/protocol/links';

/** The state of a `PeerPicker`. A single link starts selected, and a revoked one drops out. */
export function useLinkSelection(links: Link[], initialLinkId?: string) {
  const linkIds = links.map(link => link.id);
  const [selectedIds, setSelectedIds] = useState(
    linkIds.filter(id => id === initialLinkId || links.length === 1),
  );
  return {
    links: sortBy(links, [link => link.id !== initialLinkId]),
    value: intersection(selectedIds, linkIds),
    onChange: setSelectedIds,
  };
}
