import { pick, union } from 'es-toolkit';
import type { Round, RoundFields } from '../../../core/protocol/entities/round';
import type { LocalStore } from '../store/localStore';

const SETTING_NAMES = [
  'roundType',
  'formatId',
  'name',
  'stages',
  'isIndoor',
  'setupId',
  'input',
] as const;

/** What Round setup decides, and what "Repeat last round" copies. */
type RoundSettings = Pick<RoundFields, (typeof SETTING_NAMES)[number]>;

/** Returns the id of the new round. */
export function startRound(
  store: LocalStore,
  settings: RoundSettings,
  startedAt: Date,
): Promise<string> {
  return store.createRecord('round', {
    ...pick(settings, SETTING_NAMES),
    status: 'inProgress',
    startedAt: startedAt.toISOString(),
    closedAt: null,
    notes: '',
    sightMoveArrowCounts: [],
  });
}

/** Returns the id of a round with the settings of `round`: `round` itself if it is still empty. */
export async function repeatRound(
  store: LocalStore,
  round: Round,
  now: Date,
): Promise<string> {
  if (round.status === 'closed' || round.arrowCount > 0)
    return startRound(store, round, now);
  await store.updateRecord('round', round, { startedAt: now.toISOString() });
  return round.id;
}

export function closeRound(
  store: LocalStore,
  round: Round,
  now: Date,
): Promise<void> {
  return store.updateRecord('round', round, {
    status: 'closed',
    closedAt: now.toISOString(),
  });
}

export function reopenRound(store: LocalStore, round: Round): Promise<void> {
  return store.updateRecord('round', round, {
    status: 'inProgress',
    closedAt: null,
  });
}

/** Notes a sight move after the round's current arrows. Returns the function that undoes it. */
export async function recordSightMove(
  store: LocalStore,
  round: Round,
): Promise<() => Promise<void>> {
  const before = pick(round, ['sightMoveArrowCounts']);
  const after = {
    sightMoveArrowCounts: union(round.sightMoveArrowCounts, [round.arrowCount]),
  };
  await store.updateRecord('round', round, after);
  return () => store.updateRecord('round', { ...round, ...after }, before);
}

/** The server rejects the delete if it holds arrows that `round` does not count. */
export function deleteRound(store: LocalStore, round: Round): Promise<void> {
  return store.deleteRecord('round', round, {
    expectedArrowCount: round.arrowCount,
  });
}
