import { eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { equalsAny, getOnlyRow, type Queryable } from '../db/database';
import { matches } from '../db/schema/matches';
import { calculateDeadline, enforceDeadline } from './duelTransitions';
import { selectMatches } from './matchQueries';
import {
  createMatchNotFoundError,
  type MatchRecord,
  type Transition,
} from './matchRecord';

const MUTABLE_FIELDS = [
  'version',
  'guestId',
  'status',
  'winner',
  'finishReason',
  'turns',
  'pendingSubmission',
  'presence',
  'resumeRequestedBy',
  'deadlineAt',
] as const;

export interface MatchUpdate {
  matchId: string;
  transition: Transition;
}

export interface MatchChange {
  before: MatchRecord;
  after: MatchRecord;
}

async function writeMatches(
  transaction: Queryable,
  records: MatchRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const fields = ['id', ...MUTABLE_FIELDS] as const;
  const rowsJson = JSON.stringify(records.map(record => pick(record, fields)));
  const columnTypes = fields.map(
    field => `"${field}" ${matches[field].getSQLType()}`,
  );
  await transaction
    .update(matches)
    .set(
      Object.fromEntries(
        MUTABLE_FIELDS.map(field => [
          field,
          sql`changed.${sql.identifier(field)}`,
        ]),
      ),
    )
    .from(
      sql`jsonb_to_recordset(${rowsJson}) as changed(${sql.raw(columnTypes.join())})`,
    )
    .where(eq(matches.id, sql`changed.id`));
}

function applyTransition(
  match: MatchRecord,
  transition: Transition,
  now: Date,
): MatchRecord {
  const next = transition(match, now);
  return next === match
    ? match
    : {
        ...next,
        version: match.version + 1,
        deadlineAt: calculateDeadline(next),
      };
}

/**
 * The one write path for existing matches. It locks their rows in id order, enforces their
 * deadlines, and applies `updates` in order. A refused update yields its error in `results`
 * and does not affect the others.
 */
export async function updateMatches(
  transaction: Queryable,
  updates: readonly MatchUpdate[],
  now: Date,
) {
  const matchIds = updates.map(update => update.matchId);
  const records = await selectMatches(
    transaction,
    equalsAny(matches.id, matchIds),
  )
    .orderBy(matches.id)
    .for('no key update');
  const changesById = new Map<string, MatchChange>(
    records.map(record => [record.id, { before: record, after: record }]),
  );

  const results = updates.map(
    ({ matchId, transition }): MatchRecord | Error => {
      const change = changesById.get(matchId);
      if (!change) return createMatchNotFoundError(matchId);
      try {
        change.after = applyTransition(change.after, enforceDeadline, now);
        change.after = applyTransition(change.after, transition, now);
        return change.after;
      } catch (error) {
        return error as Error;
      }
    },
  );

  const changes = [...changesById.values()].filter(
    ({ before, after }) => before !== after,
  );
  await writeMatches(
    transaction,
    changes.map(change => change.after),
  );
  return { results, changes };
}

/** `updateMatches` for one update, whose refusal is thrown. */
export async function updateMatch(
  transaction: Queryable,
  update: MatchUpdate,
  now: Date,
): Promise<MatchChange> {
  const { results, changes } = await updateMatches(transaction, [update], now);
  const result = getOnlyRow(results);
  if (result instanceof Error) throw result;
  return changes[0] ?? { before: result, after: result };
}
