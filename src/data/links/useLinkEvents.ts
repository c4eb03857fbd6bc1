import { differenceBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import {
  assignmentsChangedEvent,
  listLinkAssignmentsEndpoint,
  listOpenAssignmentsEndpoint,
  listStudentsEndpoint,
} from '../../../core/protocol/academy';
import {
  attachmentWithdrawnEvent,
  messageEvent,
} from '../../../core/protocol/chat';
import { listFeedEndpoint } from '../../../core/protocol/friends';
import {
  linksChangedEvent,
  listLinkCodesEndpoint,
  listLinksEndpoint,
} from '../../../core/protocol/links';
import { useAccount } from '../contexts';
import { purgeRemoteCache } from '../remoteCache';
import { useRefreshEndpoints } from '../useRefreshEndpoints';
import { useSocketEvent } from '../useSocketEvent';
import { useLinksQuery } from './linkQueries';
import { cacheMessage } from './messageCache';

/** Keeps the cached links, chats and assignments current. Call it once per sign-in. */
export function useLinkEvents(): void {
  const { queryClient } = useAccount();
  const refreshEndpoints = useRefreshEndpoints();
  const { data: links } = useLinksQuery();
  const previousLinks = useRef(links);

  // Comparing lists also detects a link that was revoked while the phone was offline.
  useEffect(() => {
    if (!links) return;
    const revokedLinks = differenceBy(
      previousLinks.current ?? [],
      links,
      link => link.id,
    );
    previousLinks.current = links;
    if (revokedLinks.length > 0) purgeRemoteCache(queryClient);
  }, [queryClient, links]);

  useSocketEvent(attachmentWithdrawnEvent, () => purgeRemoteCache(queryClient));

  useSocketEvent(linksChangedEvent, () =>
    refreshEndpoints(
      listLinksEndpoint,
      listStudentsEndpoint,
      listLinkCodesEndpoint,
    ),
  );

  useSocketEvent(assignmentsChangedEvent, () =>
    refreshEndpoints(
      listOpenAssignmentsEndpoint,
      listLinkAssignmentsEndpoint,
      listStudentsEndpoint,
    ),
  );

  useSocketEvent(messageEvent, message => {
    cacheMessage(queryClient, message);
    refreshEndpoints(listLinksEndpoint, listStudentsEndpoint);
    if (message.round) refreshEndpoints(listFeedEndpoint);
  });
}
