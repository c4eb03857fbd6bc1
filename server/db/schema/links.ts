import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ASSIGNMENT_STATUSES } from '../../../core/protocol/academy';
import {
  ATTACHMENT_TYPES,
  LINK_KINDS,
  LIVE_STATUSES,
  REPORT_REASONS,
} from '../../../core/protocol/links';
import type { DrillId } from '../../../core/training';
import { isoTimestamp } from '../isoTimestamp';
import { accounts, createAccountColumn } from './accounts';

/** A pending link. */
export const linkCodes = pgTable(
  'link_codes',
  {
    code: text().primaryKey(),
    kind: text({ enum: LINK_KINDS }).notNull(),
    issuerId: createAccountColumn(),
    expiresAt: isoTimestamp().notNull(),
    usedAt: isoTimestamp(),
  },
  table => [index().on(table.issuerId), index().on(table.expiresAt)],
);

/** In a coach link, the issuer of the code is the coach and its redeemer is the student. */
export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: LINK_KINDS }).notNull(),
    issuerId: createAccountColumn(),
    redeemerId: createAccountColumn(),
    /** The code that last activated the link. */
    code: text().notNull(),
    status: text({ enum: ['active', 'revoked'] }).notNull(),
    linkedAt: isoTimestamp().notNull(),
    lastSequence: integer().notNull().default(0),
    issuerReadSequence: integer().notNull().default(0),
    redeemerReadSequence: integer().notNull().default(0),
    /** Applies until `liveExpiresAt`. */
    liveStatus: text({ enum: LIVE_STATUSES }),
    liveExpiresAt: isoTimestamp(),
    /** The student's account version when the live session was accepted. */
    liveStartVersion: bigint({ mode: 'number' }).notNull().default(0),
  },
  table => [
    unique().on(table.issuerId, table.redeemerId, table.kind),
    index().on(table.redeemerId),
  ],
);

export type LinkRow = typeof links.$inferSelect;

function createLinkColumn() {
  return uuid()
    .notNull()
    .references(() => links.id, { onDelete: 'cascade' });
}

export const messages = pgTable(
  'messages',
  {
    linkId: createLinkColumn(),
    /** Counts from 1 within the link, without gaps. */
    sequence: integer().notNull(),
    id: uuid().notNull(),
    senderId: createAccountColumn(),
    body: text().notNull(),
    attachmentType: text({ enum: ATTACHMENT_TYPES }),
    /** A record of the sender, which the recipient may read. Null once it is withdrawn. */
    attachmentId: uuid(),
    sentAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.linkId, table.sequence] }),
    unique().on(table.senderId, table.linkId, table.id),
    index()
      .on(table.linkId, table.attachmentId)
      .where(sql`attachment_id is not null`),
  ],
);

export const assignments = pgTable(
  'assignments',
  {
    id: uuid().primaryKey().defaultRandom(),
    linkId: createLinkColumn(),
    /** Shared by the assignments of one request, so that a repeat creates nothing. */
    batchId: uuid().notNull(),
    drillId: uuid().$type<DrillId>().notNull(),
    dueDate: date().notNull(),
    note: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    /** Null while the assignment is open. */
    doneAt: isoTimestamp(),
    status: text({ enum: ASSIGNMENT_STATUSES })
      .notNull()
      .generatedAlwaysAs(
        sql`case when done_at is null then 'open' else 'done' end`,
      ),
  },
  table => [unique().on(table.linkId, table.batchId)],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: createAccountColumn(), blockedId: createAccountColumn() },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

/** A report outlives the reported account, which therefore cannot erase it. */
export const abuseReports = pgTable(
  'abuse_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    linkId: uuid().references(() => links.id, { onDelete: 'set null' }),
    reporterId: createAccountColumn(),
    reportedId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    /** The last message of the link that the operator is shown. */
    lastSequence: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [index().on(table.linkId)],
);
