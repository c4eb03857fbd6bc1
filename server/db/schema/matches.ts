import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  MATCH_FORMATS,
  SIDES,
  type AiOpponent,
  type BySide,
  type MatchArrow,
  type MatchTarget,
  type Side,
  type Turn,
} from '../../../core/matches';
import {
  FINISH_REASONS,
  MATCH_STATUSES,
  OPPONENT_TYPES,
} from '../../../core/protocol/matches';
import { isoTimestamp } from '../isoTimestamp';
import { accounts } from './accounts';

/** A lease that heartbeats renew, so a player counts as away even if their API process crashes. */
interface Presence {
  socketId: string | null;
  awayFrom: string;
}

/** A duel outlives the account of one of its players. See `removeAccountFromMatches`. */
function createPlayerColumn() {
  return uuid().references(() => accounts.id, { onDelete: 'set null' });
}

/** One row holds a whole match, so one row lock orders every change to it. */
export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey(),
    version: integer().notNull().default(0),
    opponentType: text({ enum: OPPONENT_TYPES }).notNull(),
    format: text({ enum: MATCH_FORMATS }).notNull(),
    target: jsonb().$type<MatchTarget>().notNull(),
    /** Side `a`. */
    hostId: createPlayerColumn(),
    /** Side `b` of a duel. While the duel is waiting, the account that it is reserved for. */
    guestId: createPlayerColumn(),
    aiOpponent: jsonb().$type<AiOpponent>(),
    roomCode: text().unique(),
    rematchOfId: uuid(),
    createdAt: isoTimestamp().notNull(),
    status: text({ enum: MATCH_STATUSES }).notNull(),
    winner: text({ enum: SIDES }),
    finishReason: text({ enum: FINISH_REASONS }),
    turns: jsonb().$type<Turn[]>().notNull().default([]),
    pendingSubmission: jsonb().$type<{ side: Side; arrows: MatchArrow[] }>(),
    presence: jsonb().$type<Partial<BySide<Presence>>>().notNull().default({}),
    resumeRequestedBy: text({ enum: SIDES }),
    /** When a waiting duel is cancelled, or a live one abandoned. */
    deadlineAt: isoTimestamp(),
  },
  table => [
    index().on(table.hostId, table.createdAt),
    index().on(table.guestId, table.createdAt),
    index()
      .on(table.deadlineAt)
      .where(sql`deadline_at is not null`),
    uniqueIndex()
      .on(table.rematchOfId)
      .where(sql`rematch_of_id is not null and status <> 'finished'`),
  ],
);
