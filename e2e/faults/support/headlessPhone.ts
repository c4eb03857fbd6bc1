import { createStore } from 'zustand/vanilla';
import { STANDARD_FORMATS } from '../../../core/scoring';
import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { openAccount } from '../../../src/data/account';
import { AuthSession } from '../../../src/data/api/authSession';
import { createRequestSender } from '../../../src/data/api/httpClient';
import { addArrow } from '../../../src/data/rounds/arrowActions';
import { startRound } from '../../../src/data/rounds/roundActions';
import { unavailableBilling } from '../../../src/platform/billing';

/** The app's whole data layer, with its own retries and reconnection, on in-memory device services. */
export class HeadlessPhone {
  storedValues = new Map();
  storedFiles = new Map();
  storedTokens = null;
  isStorageFull = false;
  clockErrorMs = 0;

  constructor(apiUrl, inbox) {
    this.inbox = inbox;
    this.platform = {
      apiUrl,
      deviceName: 'Headless phone',
      billing: unavailableBilling,
      connectivity: createStore(() => ({ isOnline: true })),
      appState: createStore(() => ({ isActive: true })),
      clock: { getNow: () => new Date(Date.now() + this.clockErrorMs) },
      tokenStore: {
        readTokens: async () => this.storedTokens,
        writeTokens: async tokens => void (this.storedTokens = tokens),
        clearTokens: async () => void (this.storedTokens = null),
      },
      openStorage: () =>
        createMemoryStorage(this.storedValues, () => {
          if (this.isStorageFull) throw new Error('SQLITE_FULL');
        }),
      files: {
        storeFile: async (file, name) =>
          void this.storedFiles.set(name, file.bytes),
        readChunk: async (name, offset, length) =>
          this.storedFiles.get(name).subarray(offset, offset + length),
        deleteStoredFile: async name => void this.storedFiles.delete(name),
      },
    };
    this.createAuthSession();
  }

  createAuthSession() {
    const sendRequest = createRequestSender(this.platform);
    this.authSession = new AuthSession(this.platform, config =>
      sendRequest({ ...config, proxy: false }),
    );
  }

  readSignInCode(email) {
    const { text } = this.inbox.mails.find(mail => mail.to === email);
    return /\d{6}/.exec(text)[0];
  }

  async signIn(email) {
    this.email = email;
    await this.authSession.requestCode(email);
    await this.authSession.signIn(email, this.readSignInCode(email));
    await this.restartApp();
  }

  async restartApp() {
    this.stopApp();
    this.createAuthSession();
    await this.authSession.loadCredentials();
    const { credentials } = this.authSession.state.getState();
    if (!credentials) return;
    this.account = await openAccount({
      accountId: credentials.accountId,
      platform: this.platform,
      authSession: this.authSession,
      reportError: () => {},
    });
    this.stopServices = this.account.startServices();
  }

  stopApp() {
    this.stopServices?.();
  }

  /** Starts a round with the arrows `values`, and returns its id. */
  async scoreRound(values) {
    const roundId = await startRound(
      this.account.store,
      {
        ...STANDARD_FORMATS.wa18,
        isIndoor: true,
        setupId: null,
        input: 'keypad',
      },
      this.platform.clock.getNow(),
    );
    await this.addArrows(roundId, values);
    return roundId;
  }

  async addArrows(roundId, values) {
    for (const value of values)
      await addArrow(this.account.store, roundId, {
        value,
        isX: false,
        x: null,
        y: null,
      });
  }

  getRound(roundId) {
    return this.account.store.records.getRecord('round', roundId);
  }

  addClip(bytes) {
    return this.account.clipUploader.addClip(
      { bytes, sizeBytes: bytes.length },
      { angle: 'side', handedness: 'right', bowType: 'recurve' },
    );
  }

  waitUntilSynced() {
    const { store, socket, syncScheduler } = this.account;
    return waitUntil(() => {
      const { cursor, isRepairing, pendingCount } = store.state.getState();
      return (
        cursor !== null &&
        !isRepairing &&
        pendingCount === 0 &&
        syncScheduler.activity.getState().errorCode === null &&
        socket.state.getState().isConnected
      );
    });
  }

  waitUntilUploaded() {
    const { state } = this.account.clipUploader;
    return waitUntil(() => state.getState().uploads.length === 0);
  }

  waitForTotal(roundId, total) {
    return waitUntil(
      async () => (await this.getRound(roundId))?.total === total,
    );
  }

  /** The Sync screen shows the text of this `errorCode`. */
  async waitForSyncError(errorCode) {
    const { activity } = this.account.syncScheduler;
    expect(await waitUntil(() => activity.getState().errorCode)).toBe(
      errorCode,
    );
  }

  /** The clip's row shows the text of this `errorCode`. */
  async waitForUploadError(id, errorCode) {
    const { state } = this.account.clipUploader;
    expect(
      await waitUntil(() => state.getState().activityById[id]?.errorCode),
    ).toBe(errorCode);
  }
}
