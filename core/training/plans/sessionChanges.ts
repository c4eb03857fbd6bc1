import { difference, keyBy, sortBy, unionBy } from 'es-toolkit';
import type { SessionChange } from '../../protocol/entities/training';
import type { Session } from './sessionEdits';

/** The sessions that were added or removed, or got other arrows or new drills, in date order. */
export function listSessionChanges(
  previousSessions: readonly Session[],
  sessions: readonly Session[],
): SessionChange[] {
  const getId = (session: Session) => session.id;
  const previousById = keyBy(previousSessions, getId);
  const currentById = keyBy(sessions, getId);
  return sortBy(unionBy(sessions, previousSessions, getId), ['date'])
    .map(({ id, date }) => ({
      sessionId: id,
      date,
      previousArrowCount: previousById[id]?.arrowCount ?? null,
      arrowCount: currentById[id]?.arrowCount ?? null,
      addedDrillIds: difference(
        currentById[id]?.drillIds ?? [],
        previousById[id]?.drillIds ?? [],
      ),
    }))
    .filter(
      change =>
        change.arrowCount !== change.previousArrowCount ||
        change.addedDrillIds.length > 0,
    );
}
