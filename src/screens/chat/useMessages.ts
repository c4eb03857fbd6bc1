import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  listMessagesEndpoint,
  markMessagesReadEndpoint,
} from '../../../core/protocol/chat';
import type { Link } from '../../../core/protocol/links';
import { reportUnexpectedError } from '../../crashReporting';
import { useAccount } from '../../data/contexts';
import { getMessagesKey } from '../../data/links/messageCache';
import { usePagedQuery } from '../../data/usePagedQuery';
import { usePlatform } from '../../platform/PlatformContext';

/** The messages of `link`, newest first. They are marked as read while they are on screen. */
export function useMessages({ id: linkId, unreadCount }: Link) {
  const { api } = useAccount();
  const { isActive } = useStore(usePlatform().appState);
  const { query, loadNextPage } = usePagedQuery(
    getMessagesKey(linkId),
    (cursor?: number) =>
      api.callEndpoint(listMessagesEndpoint, {
        params: { linkId },
        query: { cursor },
      }),
  );
  const messages = query.data?.flatMap(page => page.messages);
  const sequence = messages?.[0]?.sequence;
  const shouldMarkRead = useIsFocused() && isActive && unreadCount > 0;

  useEffect(() => {
    if (!shouldMarkRead || sequence === undefined) return;
    api
      .callEndpoint(markMessagesReadEndpoint, {
        params: { linkId },
        body: { sequence },
      })
      .catch(reportUnexpectedError);
  }, [api, linkId, sequence, shouldMarkRead]);

  return {
    // A failed refetch must not hide the messages that are already loaded.
    query: {
      data: messages,
      error: messages ? null : query.error,
      refetch: query.refetch,
    },
    loadOlderMessages: loadNextPage,
  };
}
