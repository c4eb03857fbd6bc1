import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/durations';
import {
  blockPeerEndpoint,
  cancelLinkCodeEndpoint,
  createLinkCodesEndpoint,
  createLinkEndpoint,
  listLinkCodesEndpoint,
  listLinksEndpoint,
  listRevokedLinksEndpoint,
  previewLinkCodeEndpoint,
  reportPeerEndpoint,
  revokeLinkEndpoint,
  unblockPeerEndpoint,
} from '../../core/protocol/links';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { getClientNetwork } from '../http/clientNetwork';
import { registerEndpoint } from '../http/registerEndpoint';
import { reportPeer } from './abuseReports';
import { cancelCode, issueCodes, listOpenCodes } from './issueCodes';
import { listLinks, listRevokedLinks } from './linkQueries';
import { publishLinkChange } from './linkRows';
import { previewCode, redeemCode } from './redeemCode';
import { blockPeer, getOwnLink, revokeLink, unblockPeer } from './revokeLinks';

const ATTEMPTS_PER_ACCOUNT: RateLimit = {
  name: 'linkCodeAttemptsPerAccount',
  maxRequestCount: 30,
  windowMs: 15 * MINUTE_MS,
};
const DAILY_ATTEMPTS_PER_ACCOUNT: RateLimit = {
  name: 'dailyLinkCodeAttemptsPerAccount',
  maxRequestCount: 150,
  windowMs: DAY_MS,
};
/** A whole class may share the club's network. */
const ATTEMPTS_PER_NETWORK: RateLimit = {
  name: 'linkCodeAttemptsPerNetwork',
  maxRequestCount: 600,
  windowMs: HOUR_MS,
};
const BATCHES_PER_ACCOUNT: RateLimit = {
  name: 'linkCodeBatchesPerAccount',
  maxRequestCount: 200,
  windowMs: DAY_MS,
};
const REPORTS_PER_ACCOUNT: RateLimit = {
  name: 'abuseReportsPerAccount',
  maxRequestCount: 20,
  windowMs: DAY_MS,
};

function registerCodeRoutes(context: ServerContext): void {
  const { app, database, realtime, getNow } = context;

  async function countAttempt(accountId: string, ip: string) {
    await enforceRateLimit(context, ATTEMPTS_PER_ACCOUNT, accountId);
    await enforceRateLimit(context, DAILY_ATTEMPTS_PER_ACCOUNT, accountId);
    await enforceRateLimit(context, ATTEMPTS_PER_NETWORK, getClientNetwork(ip));
  }

  registerEndpoint(app, createLinkCodesEndpoint, async ({ caller, body }) => {
    await enforceRateLimit(context, BATCHES_PER_ACCOUNT, caller.accountId);
    return { codes: await issueCodes(context, caller.accountId, body) };
  });

  registerEndpoint(app, listLinkCodesEndpoint, async ({ caller, query }) => ({
    codes: await listOpenCodes(context, caller.accountId, query.kind),
  }));

  registerEndpoint(app, cancelLinkCodeEndpoint, async ({ caller, body }) => {
    await cancelCode(context, caller.accountId, body.code);
    return {};
  });

  registerEndpoint(
    app,
    previewLinkCodeEndpoint,
    async ({ caller, body, ip }) => {
      await countAttempt(caller.accountId, ip);
      return previewCode(database, caller.accountId, body.code, getNow());
    },
  );

  registerEndpoint(app, createLinkEndpoint, async ({ caller, body, ip }) => {
    await countAttempt(caller.accountId, ip);
    const link = await redeemCode(context, caller.accountId, body.code);
    publishLinkChange(realtime, link);
    return { linkId: link.id };
  });
}

export function registerLinkRoutes(context: ServerContext): void {
  const { app, database, realtime } = context;

  registerCodeRoutes(context);

  registerEndpoint(app, listLinksEndpoint, async ({ caller }) => ({
    links: await listLinks(context, caller.accountId),
  }));

  registerEndpoint(app, listRevokedLinksEndpoint, async ({ caller }) => ({
    links: await listRevokedLinks(database, caller.accountId),
  }));

  registerEndpoint(app, revokeLinkEndpoint, async ({ caller, params }) => {
    const link = await getOwnLink(database, caller.accountId, params.linkId);
    if (link.status === 'active') {
      await revokeLink(context, link);
      publishLinkChange(realtime, link);
    }
    return {};
  });

  registerEndpoint(app, blockPeerEndpoint, async ({ caller, params }) => {
    const link = await getOwnLink(database, caller.accountId, params.linkId);
    const revokedLinks = await blockPeer(context, caller.accountId, link);
    if (revokedLinks.length > 0) publishLinkChange(realtime, link);
    return {};
  });

  registerEndpoint(app, unblockPeerEndpoint, async ({ caller, params }) => {
    const link = await getOwnLink(database, caller.accountId, params.linkId);
    await unblockPeer(database, caller.accountId, link);
    return {};
  });

  registerEndpoint(app, reportPeerEndpoint, async request => {
    const { caller, params, body } = request;
    const link = await getOwnLink(database, caller.accountId, params.linkId);
    await enforceRateLimit(context, REPORTS_PER_ACCOUNT, caller.accountId);
    await reportPeer(context, caller.accountId, link, body);
    return {};
  });
}
