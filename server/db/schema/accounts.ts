import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../isoTimestamp';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: isoTimestamp().notNull(),
  /** The version of the account's most recently changed record. */
  version: bigint({ mode: 'number' }).notNull().default(0),
  /** Changed by the restore procedure, which invalidates every cursor. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

/** A column whose row is deleted with the account that it names. */
export function createAccountColumn() {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** One row per signed-in device. Deleting the row revokes the sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: createAccountColumn(),
    deviceName: text(),
    refreshTokenHash: text().notNull().unique(),
    /** Valid until its successor is used, in case the refresh response was lost. */
    previousRefreshTokenHash: text().unique(),
    createdAt: isoTimestamp().notNull(),
    lastUsedAt: isoTimestamp().notNull(),
  },
  table => [index().on(table.accountId)],
);

/** All that outlives an account: its phones present these tokens, and are told `account_deleted`. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  refreshTokenHash: text().primaryKey(),
});

export const rateLimits = pgTable('rate_limits', {
  /** An HMAC, so that the table holds no email or IP address. */
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  windowEndsAt: isoTimestamp().notNull(),
});
