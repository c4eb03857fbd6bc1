import { analyseClip } from './analyseClip';
import { AnalysisError } from './analysisError';
import type { AnalysisMessage, AnalysisRequest } from './analysisRequest';
import { loadPoseModels } from './model/poseModels';

// The entry point of the analyser's child process. An unexpected error ends the process.

const models = loadPoseModels();

function sendMessage(message: AnalysisMessage): void {
  process.send?.(message);
}

process.on('message', async (request: AnalysisRequest) => {
  try {
    const clip = await analyseClip(await models, request, progress =>
      sendMessage({ type: 'progress', progress }),
    );
    sendMessage({ type: 'result', result: { status: 'ready', ...clip } });
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    sendMessage({
      type: 'result',
      result: { status: 'failed', failureReason: error.reason },
      failureDetail: error.message,
    });
  }
});

// This process leads its own group, so FFmpeg ends with it when the parent is gone.
process.on('disconnect', () => process.kill(-process.pid, 'SIGKILL'));
