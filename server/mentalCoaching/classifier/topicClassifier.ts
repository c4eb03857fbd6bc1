import { ServiceError } from '../../../core/protocol/errors';
import { createThreadPool } from '../../jobs/threadPool';
import type { Classification } from './scorer';

const MAX_QUEUE_SIZE = 200;
/** On Linux, lowers the worker's priority so that it yields the CPU to requests. */
const NICE_INCREMENT = 5;

export interface TopicClassifier {
  classifyMessage(text: string): Promise<Classification>;
  /** Frees the encoder's memory. An idle classifier does not keep the process alive. */
  stopWorker(): Promise<void>;
}

/** Runs the encoder in one worker thread, which is replaced if it crashes. */
export async function createTopicClassifier(): Promise<TopicClassifier> {
  const pool = createThreadPool<string, Classification>(
    require.resolve('./classifyMessage'),
    'classifyMessage',
    { minThreads: 1, niceIncrement: NICE_INCREMENT },
  );
  return {
    async classifyMessage(text) {
      if (pool.queueSize >= MAX_QUEUE_SIZE) {
        throw new ServiceError(
          'server_unavailable',
          `The classifier queue holds ${MAX_QUEUE_SIZE} messages`,
        );
      }
      return pool.run(text);
    },
    stopWorker: () => pool.destroy(),
  };
}
