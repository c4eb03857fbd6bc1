import path from 'node:path';
import { z } from 'zod';
import { runCommand, waitForShutdownSignal } from '../server/command';
import { parseEnvironment, portSchema } from '../server/environment';
import { seedAcademy } from './demo/seedAcademy';
import { seedDemoAccounts } from './demo/seedDemoAccounts';
import { seedFormReports } from './demo/seedFormReports';
import { startBackend } from './server/backend';
import { getDevDatabaseUrl } from './server/databases';
import { serveDevelopmentApp } from './server/webServer';

const environmentSchema = z.object({
  PORT: portSchema.default(3000),
  WEB_PORT: portSchema.default(5173),
  MEDIA_DIRECTORY: z.string().default(path.join(__dirname, '../.data/media')),
});

runCommand(async () => {
  const { PORT, WEB_PORT, MEDIA_DIRECTORY } =
    parseEnvironment(environmentSchema);
  const backend = await startBackend(getDevDatabaseUrl(), MEDIA_DIRECTORY, {
    port: PORT,
    hasWorker: true,
  });
  await seedDemoAccounts(backend.dependencies);
  await seedAcademy(backend.dependencies);
  const webServer = await serveDevelopmentApp(backend, WEB_PORT);
  console.log(
    `Nockline is running at ${webServer.url} (API at ${backend.apiUrl}).`,
  );

  // Rendering the clips takes seconds, so it runs while the app is already being served.
  const seeding = seedFormReports(backend.dependencies).catch(
    (error: unknown) =>
      backend.dependencies.logger.warn(
        { error },
        'Seeding form reports failed. It needs FFmpeg with librsvg.',
      ),
  );
  await Promise.all([waitForShutdownSignal(), seeding]);
  await Promise.all([webServer.stop(), backend.stop()]);
});
