import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { limitAsync } from 'es-toolkit';
import type { Logger } from 'pino';
import { MINUTE_MS } from '../../../core/durations';
import type {
  AnalysisProgress,
  AnalysisResult,
} from '../../../core/formAnalysis';
import type { AnalysisMessage, AnalysisRequest } from './analysisRequest';

/** Decoding 60 s of 4K60 HEVC takes minutes on two cores. */
const DEFAULT_TIMEOUT_MS = 10 * MINUTE_MS;

interface AnalysisOptions {
  onProgress?: (progress: AnalysisProgress) => void;
  signal?: AbortSignal;
}

export interface Analyser {
  /** Calls run one at a time. A crash or a timeout resolves as `failed`; only an abort rejects. */
  analyseVideo(
    request: AnalysisRequest,
    options?: AnalysisOptions,
  ): Promise<AnalysisResult>;
  /** Undefined while no child process runs. */
  getProcessId(): number | undefined;
  /** Ends the child process and aborts every pending and later call. */
  stop(): Promise<void>;
}

/**
 * Analyses clips in a child process that keeps the models loaded, because a fault in native
 * inference ends its whole process. The child starts on first use and again after it ends.
 */
export function createAnalyser({
  logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: {
  logger: Logger;
  timeoutMs?: number;
}): Analyser {
  const stopController = new AbortController();
  let running: { child: ChildProcess; exit: Promise<void> } | null = null;

  function startChild() {
    const child = fork(path.join(__dirname, 'analysisProcess.ts'), {
      execArgv: ['--require', require.resolve('tsx/cjs')],
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      // A process group of its own lets one signal end the child and its FFmpeg.
      detached: true,
    });
    child.stderr?.on('data', (output: Buffer) =>
      logger.warn(
        { output: output.toString() },
        'The analysis process wrote to stderr.',
      ),
    );
    const exit = new Promise<void>(resolve => {
      child.on('exit', () => resolve());
      child.on('error', error => {
        logger.error({ error }, 'The analysis process failed.');
        resolve();
      });
    }).then(() => {
      killProcessGroup(child);
      running = null;
    });
    return { child, exit };
  }

  async function runAnalysis(
    request: AnalysisRequest,
    { onProgress, signal }: AnalysisOptions = {},
  ): Promise<AnalysisResult> {
    const abortSignal = AbortSignal.any(
      signal ? [signal, stopController.signal] : [stopController.signal],
    );
    abortSignal.throwIfAborted();
    running ??= startChild();
    const { child, exit } = running;
    const killChild = () => child.kill('SIGKILL');
    const timer = setTimeout(killChild, timeoutMs);
    abortSignal.addEventListener('abort', killChild);

    const response = new Promise<AnalysisResult>(resolve => {
      child.on('message', (message: AnalysisMessage) => {
        if (child.killed) return;
        if (message.type === 'progress') return onProgress?.(message.progress);
        if (message.failureDetail)
          logger.info(
            { detail: message.failureDetail },
            'The clip could not be analysed.',
          );
        resolve(message.result);
      });
    });
    child.send(request);
    const result = await Promise.race([response, exit]);

    clearTimeout(timer);
    abortSignal.removeEventListener('abort', killChild);
    child.removeAllListeners('message');
    abortSignal.throwIfAborted();
    return (
      result ?? {
        status: 'failed',
        failureReason: child.killed ? 'timeout' : 'crashed',
      }
    );
  }

  return {
    analyseVideo: limitAsync(runAnalysis, 1),
    getProcessId: () => running?.child.pid,
    async stop() {
      stopController.abort();
      running?.child.kill('SIGKILL');
      await running?.exit;
    },
  };
}

function killProcessGroup({ pid }: ChildProcess): void {
  try {
    if (pid) process.kill(-pid, 'SIGKILL');
  } catch (error) {
    // ESRCH: the child left no FFmpeg process behind.
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}
