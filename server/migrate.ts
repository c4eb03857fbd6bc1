import { migrateDatabase } from './db/migrateDatabase';
import { runDatabaseCommand } from './db/openDatabase';

runDatabaseCommand(async (database, logger) => {
  await migrateDatabase(database, logger);
  console.log('The database schema is up to date.');
});
