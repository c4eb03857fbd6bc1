import {
  deleteAccountEndpoint,
  listSessionsEndpoint,
  revokeSessionEndpoint,
} from '../../core/protocol/account';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { deleteAccount } from './deleteAccount';
import { listDeviceSessions, revokeDeviceSession } from './deviceSessions';

export function registerAccountRoutes(context: ServerContext): void {
  const { app } = context;

  registerEndpoint(app, listSessionsEndpoint, async ({ caller }) => ({
    sessions: await listDeviceSessions(context, caller),
  }));

  registerEndpoint(app, revokeSessionEndpoint, async ({ caller, params }) => {
    await revokeDeviceSession(context, caller.accountId, params.id);
    return {};
  });

  registerEndpoint(app, deleteAccountEndpoint, async ({ caller }) => {
    await deleteAccount(context, caller.accountId);
    return {};
  });
}
