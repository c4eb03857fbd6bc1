import { MINUTE_MS } from '../../core/durations';
import {
  attachmentWithdrawnEvent,
  listMessagesEndpoint,
  markMessagesReadEndpoint,
  messageEvent,
  sendMessageEvent,
  withdrawAttachmentEndpoint,
} from '../../core/protocol/chat';
import { LINK_LIMITS, linksChangedEvent } from '../../core/protocol/links';
import { getActiveLink } from '../auth/accessPolicy';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { listMemberIds } from '../links/linkRows';
import {
  markMessagesRead,
  storeMessage,
  withdrawAttachment,
} from './messageActions';
import { listMessages } from './messageQueries';

/** Allows one share to every link. */
const MESSAGES_PER_ACCOUNT: RateLimit = {
  name: 'chatMessagesPerAccount',
  maxRequestCount: LINK_LIMITS.maxLinkCount,
  windowMs: 15 * MINUTE_MS,
};

export function registerChatRoutes(context: ServerContext): void {
  const { app, database, realtime } = context;

  realtime.registerEvent(sendMessageEvent, async (payload, { accountId }) => {
    await enforceRateLimit(context, MESSAGES_PER_ACCOUNT, accountId);
    const { link, message, isNew } = await storeMessage(
      context,
      accountId,
      payload,
    );
    if (isNew)
      realtime.emitToAccounts(listMemberIds(link), messageEvent, message);
    return message;
  });

  registerEndpoint(app, listMessagesEndpoint, async request => {
    const { caller, params, query } = request;
    const link = await getActiveLink(database, caller.accountId, params.linkId);
    return listMessages(database, link.id, query.cursor);
  });

  registerEndpoint(app, markMessagesReadEndpoint, async request => {
    const { caller, params, body } = request;
    const link = await getActiveLink(database, caller.accountId, params.linkId);
    await markMessagesRead(database, caller.accountId, link, body.sequence);
    realtime.emitToAccounts([caller.accountId], linksChangedEvent, {});
    return {};
  });

  registerEndpoint(app, withdrawAttachmentEndpoint, async request => {
    const { caller, params } = request;
    const link = await getActiveLink(database, caller.accountId, params.linkId);
    await withdrawAttachment(database, caller.accountId, params);
    realtime.emitToAccounts(
      listMemberIds(link),
      attachmentWithdrawnEvent,
      params,
    );
    return {};
  });
}
