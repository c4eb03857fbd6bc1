import type { Credentials } from '../../core/protocol/auth';
import { getTokenStorageKey } from '../standIns/tokenStorageKey';

/** The Playwright `storageState` in which the app at `origin` starts signed in. */
export function createSignedInState(origin: string, credentials: Credentials) {
  const tokens = {
    name: getTokenStorageKey('Browser'),
    value: JSON.stringify(credentials),
  };
  return { cookies: [], origins: [{ origin, localStorage: [tokens] }] };
}
