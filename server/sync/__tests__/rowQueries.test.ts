import { range } from 'es-toolkit';
import { DEMO_ARCHERS } from '../../../dev/demo/demoArchers';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateHistory } from '../../../dev/demo/seedDemoAccounts';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { selectRowsAfterVersion } from '../rowQueries';

let backend;
let database;
beforeAll(async () => {
  backend = await startTestBackend();
  ({ database } = backend.dependencies);
});
afterAll(() => backend.stop());

async function createArcher(roundCount) {
  const { accountId } = await backend.createAccount();
  const rounds = simulateHistory(
    { ...DEMO_ARCHERS[0], roundCount },
    new Date(),
  );
  await saveRounds(database, accountId, rounds);
  return accountId;
}

async function countFetchedEnds(transaction) {
  const { rows } = await transaction.execute(`
    select (seq_tup_read + idx_tup_fetch)::integer as count
    from pg_stat_xact_user_tables where relname = 'ends'`);
  return rows[0].count;
}

test('a pull reads only its page of an account that the planner underestimates', async () => {
  await database.execute('alter table ends set (autovacuum_enabled = false)');
  await Promise.all(range(110).map(() => createArcher(1)));
  await database.execute('analyze ends');
  const accountId = await createArcher(60);

  // PostgreSQL may switch to a generic plan after five executions.
  await database.transaction(async transaction => {
    for (const version of range(8)) {
      const initialCount = await countFetchedEnds(transaction);
      await selectRowsAfterVersion(transaction, accountId, version, 100);
      const fetchedCount = (await countFetchedEnds(transaction)) - initialCount;
      expect(fetchedCount).toBeGreaterThan(80);
      expect(fetchedCount).toBeLessThanOrEqual(100);
    }
  });
});
