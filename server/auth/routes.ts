import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/durations';
import {
  createSessionEndpoint,
  refreshSessionEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
} from '../../core/protocol/auth';
import type { ServerContext } from '../context';
import { getClientNetwork } from '../http/clientNetwork';
import { registerEndpoint } from '../http/registerEndpoint';
import { issueCredentials } from './authentication';
import { enforceRateLimit, refundRequest, type RateLimit } from './rateLimit';
import { createSession, revokeSession, rotateRefreshToken } from './sessions';
import { redeemSignInCode, sendSignInCode } from './signInCodes';

const CODES_PER_EMAIL: RateLimit = {
  name: 'codesPerEmail',
  maxRequestCount: 5,
  windowMs: 15 * MINUTE_MS,
};
const DAILY_CODES_PER_EMAIL: RateLimit = {
  name: 'dailyCodesPerEmail',
  maxRequestCount: 20,
  windowMs: DAY_MS,
};
// The per-network limits allow a club of 40 on one Wi-Fi, with retries.
const CODES_PER_NETWORK: RateLimit = {
  name: 'codesPerNetwork',
  maxRequestCount: 150,
  windowMs: HOUR_MS,
};
const ATTEMPTS_PER_NETWORK: RateLimit = {
  name: 'attemptsPerNetwork',
  maxRequestCount: 300,
  windowMs: HOUR_MS,
};

export function registerAuthRoutes(context: ServerContext): void {
  const { app, realtime } = context;

  registerEndpoint(app, requestCodeEndpoint, async ({ body, ip }) => {
    await enforceRateLimit(context, CODES_PER_NETWORK, getClientNetwork(ip));
    const emailLimits = [CODES_PER_EMAIL, DAILY_CODES_PER_EMAIL];
    for (const limit of emailLimits)
      await enforceRateLimit(context, limit, body.email);
    try {
      await sendSignInCode(context, body.email);
    } catch (error) {
      // Retries during an SMTP outage must not lock the archer out after it.
      for (const limit of emailLimits)
        await refundRequest(context, limit, body.email);
      throw error;
    }
    return {};
  });

  registerEndpoint(app, createSessionEndpoint, async ({ body, ip }) => {
    await enforceRateLimit(context, ATTEMPTS_PER_NETWORK, getClientNetwork(ip));
    await redeemSignInCode(context, body.email, body.code);
    const session = await createSession(context, body);
    return issueCredentials(app, context, session);
  });

  registerEndpoint(app, refreshSessionEndpoint, async ({ body }) => {
    const session = await rotateRefreshToken(context, body.refreshToken);
    return issueCredentials(app, context, session);
  });

  registerEndpoint(app, signOutEndpoint, async ({ body }) => {
    const sessionId = await revokeSession(context, body.refreshToken);
    if (sessionId) realtime.disconnectSession(sessionId);
    return {};
  });
}
