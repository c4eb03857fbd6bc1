import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { scripts } from '../../package.json';
import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** A child process in the project directory. `options.env` extends this process's environment. */
export class Subprocess {
  readonly child: ChildProcess;
  /** Resolves to the exit code, or to the name of the signal. */
  readonly exit: Promise<number | string>;
  /** Standard output and standard error, interleaved. */
  output = '';
  private stdout = '';

  constructor(
    file: string,
    programArguments: string[],
    options: SpawnOptions = {},
  ) {
    this.child = spawn(file, programArguments, {
      cwd: PROJECT_DIRECTORY,
      ...options,
      env: { ...process.env, ...options.env },
    });
    this.exit = once(this.child, 'close').then(
      ([code, signal]) => (code ?? signal) as number | string,
    );
    for (const stream of [this.child.stdout, this.child.stderr])
      stream?.setEncoding('utf8').on('data', text => (this.output += text));
    this.child.stdout?.on('data', text => (this.stdout += text));
  }

  sendSignal(signal: NodeJS.Signals): Promise<number | string> {
    this.child.kill(signal);
    return this.exit;
  }

  /** Resolves to the first match of `pattern`. Rejects if the process exits without one. */
  waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
    return waitUntil(async () => {
      const { exitCode, signalCode } = this.child;
      const status = (exitCode ?? signalCode) === null ? null : await this.exit;
      const match = pattern.exec(this.output);
      if (!match && status !== null) throw this.createExitError(status);
      return match;
    });
  }

  /** Resolves once the process has exited. Rejects unless its exit code is 0. */
  async readStdout(): Promise<string> {
    const status = await this.exit;
    if (status !== 0) throw this.createExitError(status);
    return this.stdout;
  }

  private createExitError(status: number | string): Error {
    return new Error(
      `${this.child.spawnargs.join(' ')} exited with ${status}\n${this.output}`,
    );
  }
}

/** Resolves to the standard output of the executable `file`. */
export function runProgram(
  file: string,
  ...programArguments: string[]
): Promise<string> {
  return new Subprocess(file, programArguments).readStdout();
}

/** Runs the TypeScript module at `modulePath`. */
export function startModule(
  modulePath: string,
  moduleArguments: string[] = [],
  options?: SpawnOptions,
): Subprocess {
  return new Subprocess(
    process.execPath,
    ['--import', 'tsx', modulePath, ...moduleArguments],
    options,
  );
}

/** Runs the command of an npm script without npm, which cannot forward SIGKILL. */
export function startScript(
  scriptName: keyof typeof scripts,
  environment: NodeJS.ProcessEnv,
): Subprocess {
  const binDirectory = path.join(PROJECT_DIRECTORY, 'node_modules/.bin');
  return new Subprocess('sh', ['-c', scripts[scriptName]], {
    env: {
      PATH: [binDirectory, process.env.PATH].join(path.delimiter),
      ...environment,
    },
  });
}
