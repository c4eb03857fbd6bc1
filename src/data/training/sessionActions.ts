import { pickClientFields } from '../../../core/protocol/entities/applyPatch';
import type { PlanSession } from '../../../core/protocol/entities/training';
import { getRescheduledFields } from '../../../core/training';
import { createDraft, type LocalStore } from '../store/localStore';

/** Sends every field, so that the server records what the archer saw even if it has regenerated. */
export function completeSession(
  store: LocalStore,
  session: PlanSession,
): Promise<void> {
  const fields = pickClientFields('planSession', {
    ...session,
    status: 'done',
  });
  return store.enqueueMutation(async () =>
    createDraft('planSession', session, 'upsert', fields),
  );
}

export function skipSession(
  store: LocalStore,
  session: PlanSession,
): Promise<void> {
  return store.updateRecord('planSession', session, { status: 'skipped' });
}

/** With the session's own date, this undoes a skip. */
export function rescheduleSession(
  store: LocalStore,
  session: PlanSession,
  date: string,
): Promise<void> {
  return store.updateRecord('planSession', session, {
    status: 'pending',
    ...getRescheduledFields(session, date),
  });
}
