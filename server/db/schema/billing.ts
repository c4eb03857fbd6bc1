import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../isoTimestamp';
import { createAccountColumn } from './accounts';

/** A store subscription or an operator's grant. `premiumUntil` is the latest `expiresAt`. */
export const entitlements = pgTable(
  'entitlements',
  {
    id: text().primaryKey(),
    accountId: createAccountColumn(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index().on(table.accountId)],
);
