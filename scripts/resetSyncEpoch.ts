import { runDatabaseCommand } from '../server/db/openDatabase';
import { resetSyncEpochs } from '../server/sync/cursor';

runDatabaseCommand(async database => {
  const accountCount = await resetSyncEpochs(database, new Date());
  console.log(`Reset the sync epoch of ${accountCount} accounts.`);
});
