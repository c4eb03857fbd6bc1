import { and, eq, type SQL } from 'drizzle-orm';
import { getOffsetTimestamp, HOUR_MS, MINUTE_MS } from '../../core/durations';
import {
  acceptLiveEvent,
  getLiveStateEndpoint,
  inviteLiveEvent,
  stopLiveEvent,
} from '../../core/protocol/academy';
import {
  assertFound,
  getActiveLink,
  isActiveLinkOf,
} from '../auth/accessPolicy';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { links, type LinkRow } from '../db/schema/links';
import { registerEndpoint } from '../http/registerEndpoint';
import { getLiveStatus, publishLinkChange } from '../links/linkRows';
import { getLatestCursor } from '../sync/cursor';
import { hasLiveStatus, readLiveState } from './liveState';

const INVITATION_LIFETIME_MS = 15 * MINUTE_MS;
const SESSION_LIFETIME_MS = 8 * HOUR_MS;

const INVITATIONS_PER_LINK: RateLimit = {
  name: 'liveInvitationsPerLink',
  maxRequestCount: 20,
  windowMs: HOUR_MS,
};

export function registerLiveHandlers(context: ServerContext): void {
  const { app, database, realtime, getNow } = context;

  async function updateLink(
    linkId: string,
    condition: SQL | undefined,
    changes: Partial<LinkRow>,
  ) {
    const [link] = await database
      .update(links)
      .set(changes)
      .where(and(eq(links.id, linkId), condition))
      .returning();
    assertFound(link);
    publishLinkChange(realtime, link);
    return {};
  }

  realtime.registerEvent(inviteLiveEvent, async ({ linkId }, { accountId }) => {
    const link = await getActiveLink(database, accountId, linkId, 'coach');
    if (getLiveStatus(link, getNow()) !== null) return {};
    await enforceRateLimit(context, INVITATIONS_PER_LINK, linkId);
    return updateLink(linkId, isActiveLinkOf(accountId, 'coach'), {
      liveStatus: 'invited',
      liveExpiresAt: getOffsetTimestamp(getNow(), INVITATION_LIFETIME_MS),
    });
  });

  realtime.registerEvent(acceptLiveEvent, async ({ linkId }, { accountId }) => {
    const isInvitedStudent = and(
      isActiveLinkOf(accountId, 'student'),
      hasLiveStatus('invited', getNow().toISOString()),
    );
    return updateLink(linkId, isInvitedStudent, {
      liveStatus: 'live',
      liveExpiresAt: getOffsetTimestamp(getNow(), SESSION_LIFETIME_MS),
      liveStartVersion: (await getLatestCursor(database, accountId)).version,
    });
  });

  realtime.registerEvent(stopLiveEvent, ({ linkId }, { accountId }) =>
    updateLink(linkId, isActiveLinkOf(accountId), { liveStatus: null }),
  );

  registerEndpoint(app, getLiveStateEndpoint, async ({ caller, params }) => {
    const link = await getActiveLink(
      database,
      caller.accountId,
      params.linkId,
      'coach',
    );
    assertFound(getLiveStatus(link, getNow()) === 'live');
    return readLiveState(database, link);
  });
}
