import { createStore } from 'zustand/vanilla';
import { deleteAccountEndpoint } from '../../../core/protocol/account';
import {
  createSessionEndpoint,
  credentialsSchema,
  refreshSessionEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
  type Credentials,
} from '../../../core/protocol/auth';
import {
  getErrorCode,
  ServiceError,
  type ErrorCode,
} from '../../../core/protocol/errors';
import type { PlatformServices } from '../../platform/platformServices';
import {
  createApiClient,
  type ApiClient,
  type RequestSender,
} from './httpClient';

interface AuthState {
  credentials: Credentials | null;
  /** Set when the server ended the session, so that the sign-in screen can say why. */
  termination: { code: ErrorCode; email: string } | null;
}

/** What the token store holds after the server has ended the session. */
const expiredSessionSchema = credentialsSchema.pick({
  email: true,
  accountProof: true,
});

type SessionPlatform = Pick<PlatformServices, 'tokenStore' | 'deviceName'>;

type AccountEraser = (accountId: string) => Promise<void>;

/** Holds the tokens. Only the account's deletion touches its records on the phone. */
export class AuthSession {
  readonly state = createStore<AuthState>(() => ({
    credentials: null,
    termination: null,
  }));
  private readonly platform: SessionPlatform;
  private readonly sendRequest: RequestSender;
  private readonly publicApi: ApiClient;
  private readonly eraseAccount: AccountEraser;
  private pendingRefresh: Promise<void> | null = null;
  private expiredAccountProof: string | undefined;

  constructor(
    platform: SessionPlatform,
    sendRequest: RequestSender,
    eraseAccount: AccountEraser,
  ) {
    this.eraseAccount = eraseAccount;
    this.platform = platform;
    this.sendRequest = sendRequest;
    this.publicApi = createApiClient(sendRequest);
  }

  async loadCredentials(): Promise<void> {
    const tokens = await this.platform.tokenStore.readTokens();
    if (tokens === null) return;
    const storedValue: unknown = JSON.parse(tokens);
    const { data: credentials } = credentialsSchema.safeParse(storedValue);
    if (credentials) this.state.setState({ credentials });
    else this.markSessionExpired(expiredSessionSchema.parse(storedValue));
  }

  async requestCode(email: string): Promise<void> {
    await this.publicApi.callEndpoint(requestCodeEndpoint, { body: { email } });
  }

  async signIn(email: string, code: string): Promise<void> {
    const body = {
      email,
      code,
      deviceName: this.platform.deviceName,
      accountProof: this.expiredAccountProof,
    };
    await this.storeCredentials(
      await this.publicApi.callEndpoint(createSessionEndpoint, { body }),
    );
  }

  async signOut(): Promise<void> {
    const { credentials } = this.state.getState();
    if (!credentials) return;
    await this.platform.tokenStore.clearTokens();
    this.state.setState({ credentials: null, termination: null });
    // Signing out works offline; a session that is not revoked expires unused.
    const body = { refreshToken: credentials.refreshToken };
    await Promise.allSettled([
      this.publicApi.callEndpoint(signOutEndpoint, { body }),
    ]);
  }

  /** Deletes the account on the server, and then on this phone. */
  async deleteAccount(accountId: string): Promise<void> {
    try {
      await this.createAccountApi(accountId).callEndpoint(
        deleteAccountEndpoint,
        {},
      );
    } catch (error) {
      // The response to an earlier attempt was lost.
      if (getErrorCode(error) !== 'account_deleted') throw error;
    }
    await this.closeDeletedAccount(accountId);
  }

  /** Throws unless `accountId` is signed in, so one account's request never carries another's token. */
  getCredentials(accountId: string): Credentials {
    const { credentials } = this.state.getState();
    if (credentials?.accountId !== accountId) {
      throw new ServiceError(
        'session_expired',
        `Account ${accountId} is signed out`,
      );
    }
    return credentials;
  }

  /** Concurrent calls share one request. */
  refreshTokens(accountId: string): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens(accountId).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** A client that authenticates as `accountId` and refreshes an expired access token. */
  createAccountApi(accountId: string): ApiClient {
    const sendWithToken: RequestSender = async config => {
      const { accessToken } = this.getCredentials(accountId);
      const headers = {
        ...config.headers,
        Authorization: `Bearer ${accessToken}`,
      };
      return this.sendRequest({ ...config, headers });
    };
    return createApiClient(async config => {
      try {
        return await sendWithToken(config);
      } catch (error) {
        if (getErrorCode(error) !== 'unauthenticated') throw error;
        await this.refreshTokens(accountId);
        return sendWithToken(config);
      }
    });
  }

  private async rotateTokens(accountId: string): Promise<void> {
    const credentials = this.getCredentials(accountId);
    const isStillSignedIn = () =>
      this.state.getState().credentials === credentials;
    try {
      const rotated = await this.publicApi.callEndpoint(
        refreshSessionEndpoint,
        {
          body: { refreshToken: credentials.refreshToken },
        },
      );
      if (isStillSignedIn()) await this.storeCredentials(rotated);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'account_deleted') {
        await this.closeDeletedAccount(accountId);
      } else if (code === 'session_expired' && isStillSignedIn()) {
        const expiredSession = expiredSessionSchema.parse(credentials);
        await this.platform.tokenStore.writeTokens(
          JSON.stringify(expiredSession),
        );
        this.markSessionExpired(expiredSession);
      }
      throw error;
    }
  }

  private async closeDeletedAccount(accountId: string): Promise<void> {
    const isSignedIn =
      this.state.getState().credentials?.accountId === accountId;
    const termination = { code: 'account_deleted', email: '' } as const;
    // This stops the account's services. The tokens are cleared last, so that this repeats after a crash.
    if (isSignedIn) this.state.setState({ credentials: null, termination });
    await this.eraseAccount(accountId);
    if (isSignedIn) await this.platform.tokenStore.clearTokens();
  }

  private async storeCredentials(credentials: Credentials): Promise<void> {
    await this.platform.tokenStore.writeTokens(JSON.stringify(credentials));
    this.expiredAccountProof = undefined;
    this.state.setState({ credentials, termination: null });
  }

  private markSessionExpired({
    email,
    accountProof,
  }: Pick<Credentials, 'email' | 'accountProof'>): void {
    const termination = { code: 'session_expired', email } as const;
    this.expiredAccountProof = accountProof;
    this.state.setState({ credentials: null, termination });
  }
}
