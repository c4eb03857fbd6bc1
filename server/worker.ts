import { runCommand, waitForShutdownSignal } from './command';
import { openDatabase } from './db/openDatabase';
import { parseEnvironment, workerEnvironmentSchema } from './environment';
import { createLogger } from './logger';
import { startWorker } from './startWorker';

runCommand(async () => {
  const environment = parseEnvironment(workerEnvironmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  const database = await openDatabase(environment.DATABASE_URL, logger);
  const worker = await startWorker({
    database,
    logger,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    getNow: () => new Date(),
  });

  await waitForShutdownSignal();
  logger.info('Shutting down once the work in flight has finished');
  await worker.stop();
  await database.$client.end();
});
