import { runCommand, waitForShutdownSignal } from '../server/command';
import { seedDemoAccounts } from './demo/seedDemoAccounts';
import { startTemporaryBackend } from './server/backend';
import { serveProductionApp } from './server/webServer';

// The stack of the browser tests. playwright.config.ts reads the line that it prints.
runCommand(async () => {
  const backend = await startTemporaryBackend({ hasWorker: true });
  try {
    const [webServer] = await Promise.all([
      serveProductionApp(backend),
      seedDemoAccounts(backend.dependencies),
    ]);
    console.log(
      `web=${webServer.url} api=${backend.apiUrl} database=${backend.databaseUrl}`,
    );
    await waitForShutdownSignal();
    await webServer.stop();
  } finally {
    await backend.stop();
  }
});
