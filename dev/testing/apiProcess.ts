import { runCommand } from '../../server/command';
import { startBackend } from '../server/backend';
import { reportListening } from './serverProcess';

runCommand(async () => {
  const [databaseUrl = '', mediaDirectory = ''] = process.argv.slice(2);
  const { apiUrl } = await startBackend(databaseUrl, mediaDirectory);
  reportListening(apiUrl);
});
