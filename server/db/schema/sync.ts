import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createAccountColumn } from './accounts';

/** Idempotency records: a mutation whose id is here has succeeded and is not applied again. */
export const appliedMutations = pgTable(
  'applied_mutations',
  { accountId: createAccountColumn(), id: uuid().notNull() },
  table => [primaryKey({ columns: [table.accountId, table.id] })],
);
