import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../platformServices';

const SERVICE = 'app.nockline.tokens';

export const keychainTokenStore: TokenStore = {
  async readTokens() {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? entry.password : null;
  },
  async writeTokens(tokens) {
    await setGenericPassword('tokens', tokens, {
      service: SERVICE,
      // A backup restored to another phone must not share this phone's session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
