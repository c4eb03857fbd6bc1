import {
  getTuningLogId,
  type TuningLog,
  type TuningMethod,
  type TuningStepKey,
} from '../../../core/protocol/entities/garage';
import { createDraft, type LocalStore } from '../store/localStore';
import type { LocalQuery } from '../useLocalQuery';

export function createTuningLogsQuery(
  setupId: string,
  method: TuningMethod,
): LocalQuery<TuningLog[]> {
  return {
    key: ['tuningLogs', setupId, method],
    entities: ['tuningLog'],
    async readData(records) {
      const logs = await records.listRecords('tuningLog');
      return logs.filter(
        log => log.setupId === setupId && log.method === method,
      );
    },
  };
}

/** The log's id derives from `key`, so every phone writes the same record for a step. */
export function saveTuningLog(
  store: LocalStore,
  key: TuningStepKey,
  changes: Partial<Pick<TuningLog, 'done' | 'note'>>,
): Promise<void> {
  const id = getTuningLogId(key);
  return store.enqueueMutation(async records => {
    const log = await records.getRecord('tuningLog', id);
    const fields = log
      ? changes
      : { ...key, done: false, note: '', ...changes };
    return createDraft(
      'tuningLog',
      log ?? { id, version: 0 },
      'upsert',
      fields,
    );
  });
}
