import { ServiceError } from '../../../core/protocol/errors';
import { compareNewestFirst, STANDARD_FORMATS } from '../../../core/scoring';
import { compareByIndexAndId } from '../../../core/protocol/entities/end';
import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { addArrow } from '../rounds/arrowActions';
import { startRound } from '../rounds/roundActions';
import { openJsonStorage } from '../storage/jsonStorage';
import { LocalStore } from '../store/localStore';
import { syncStore } from '../sync/syncStore';

/** The real store and sync code, on in-memory storage, against the real API. */
export class SimulatedPhone {
  storedValues = new Map();
  sentRequests = [];
  /** After this many more writes, storage fails until the next restart. */
  remainingWriteCount = Infinity;
  nowMs = Date.parse('2026-06-15T12:00:00Z');

  static async openPhone(account) {
    const phone = Object.assign(new SimulatedPhone(), { account });
    await phone.restartApp();
    return phone;
  }

  async restartApp() {
    this.remainingWriteCount = Infinity;
    const storage = createMemoryStorage(this.storedValues, () => {
      this.remainingWriteCount -= 1;
      if (this.remainingWriteCount < 0)
        throw new Error('Simulated write failure');
    });
    this.storage = await openJsonStorage(storage);
    this.store = await LocalStore.openStore(this.storage);
  }

  /** `onTransit` runs before the request arrives and before the response does; it may throw. */
  runSync({ pageSize = undefined, onTransit = async () => {} } = {}) {
    return syncStore({
      store: this.store,
      clock: { getNow: () => new Date(this.nowMs) },
      pageSize,
      sendRequest: async request => {
        this.sentRequests.push(request);
        await onTransit();
        const { status, body } = await this.account.sendRequest(
          'POST /sync',
          request,
        );
        await onTransit();
        if (status !== 200) throw new ServiceError(body.code, body.message);
        return body;
      },
    });
  }

  startRound(startedAt = new Date(this.nowMs)) {
    const settings = {
      ...STANDARD_FORMATS.wa18,
      isIndoor: true,
      setupId: null,
      input: 'keypad',
    };
    return startRound(this.store, settings, startedAt);
  }

  addArrow(roundId, value) {
    return addArrow(this.store, roundId, {
      value,
      isX: false,
      x: null,
      y: null,
    });
  }

  getRound(roundId) {
    return this.store.records.getRecord('round', roundId);
  }

  /** Every round, newest first, each with its ends. */
  async listRounds() {
    const { records } = await this.store.records.listLatestRecords(
      'round',
      Infinity,
    );
    return Promise.all(
      records.sort(compareNewestFirst).map(async round => ({
        ...round,
        ends: (await this.store.records.listRecords('end', round.id)).sort(
          compareByIndexAndId,
        ),
      })),
    );
  }
}
