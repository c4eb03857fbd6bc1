import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { scripts } from '../../../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

/** Runs the command of the npm script `scriptName`, and collects its output. */
export function startScript(scriptName, environment) {
  const binDirectory = path.join(ROOT_DIRECTORY, 'node_modules/.bin');
  const child = spawn('sh', ['-c', scripts[scriptName]], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      PATH: [binDirectory, process.env.PATH].join(path.delimiter),
      ...environment,
    },
  });
  const scriptProcess = {
    output: '',
    /** Resolves to the exit code, or to the name of the signal. */
    exit: once(child, 'close').then(([code, signal]) => code ?? signal),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    sendSignal(signal) {
      child.kill(signal);
      return scriptProcess.exit;
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (scriptProcess.output += chunk));
  return scriptProcess;
}
