import { spawn } from 'node:child_process';
import path from 'node:path';
import { MINUTE_MS } from '../../../../core/durations';
import { AnalysisError } from '../analysisError';

const TIMEOUT_MS = 8 * MINUTE_MS;
const MAX_LOG_LENGTH = 2000;

/** Containers that cameras write. A playlist format could name other files or hosts. */
const ALLOWED_FORMATS = ['mov', 'matroska', 'avi', 'mpegts'];

interface FfmpegRun {
  program: 'ffmpeg' | 'ffprobe';
  videoPath: string;
  inputArguments?: string[];
  outputArguments: string[];
  /** A file descriptor that receives the standard output instead. */
  outputDescriptor?: number;
  signal?: AbortSignal;
}

/**
 * Runs `program` on an untrusted file and resolves to its standard output. Rejects with an
 * `AnalysisError` unless it is aborted.
 */
export function runFfmpeg({
  program,
  videoPath,
  inputArguments = [],
  outputArguments,
  outputDescriptor,
  signal,
}: FfmpegRun): Promise<Buffer> {
  const child = spawn(
    program,
    [
      ['-loglevel', 'error'],
      ['-protocol_whitelist', 'file'],
      ['-format_whitelist', ALLOWED_FORMATS.join(',')],
      inputArguments,
      ['-i', `file:${path.resolve(videoPath)}`],
      outputArguments,
    ].flat(),
    {
      stdio: ['ignore', outputDescriptor ?? 'pipe', 'pipe'],
      killSignal: 'SIGKILL',
      signal,
    },
  );
  const timer = setTimeout(() => child.kill('SIGKILL'), TIMEOUT_MS);
  const chunks: Buffer[] = [];
  let log = '';
  child.stdout?.on('data', (chunk: Buffer) => chunks.push(chunk));
  child.stderr?.setEncoding('utf8').on('data', (text: string) => {
    log = (log + text).slice(-MAX_LOG_LENGTH);
  });

  return new Promise<Buffer>((resolve, reject) => {
    child.on('error', (error: NodeJS.ErrnoException) => {
      reject(
        error.code === 'ENOENT'
          ? new AnalysisError('ffmpegMissing', `${program} is not on PATH.`)
          : error,
      );
    });
    child.on('close', (exitCode, exitSignal) => {
      if (exitCode === 0) return resolve(Buffer.concat(chunks));
      const isServerFault =
        exitSignal !== null || log.includes('No space left on device');
      const serverReason = child.killed ? 'timeout' : 'crashed';
      reject(
        new AnalysisError(
          isServerFault ? serverReason : 'unreadableVideo',
          `${program} exited with ${exitSignal ?? exitCode}: ${log}`,
        ),
      );
    });
  }).finally(() => clearTimeout(timer));
}
