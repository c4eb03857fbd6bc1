import { noop } from 'es-toolkit';
import type { AnalysedClip } from '../../../core/formAnalysis';
import { reverseHandedness } from '../../../core/formAnalysis/archerPose';
import { mirrorKeypoints } from '../../../core/formAnalysis/createKeypoints';
import { analyseFrames, type ReportProgress } from './analyseFrames';
import type { AnalysisRequest } from './analysisRequest';
import type { PoseModels } from './model/poseModels';
import { resolveHandedness } from './resolveHandedness';
import { decodeVideo } from './video/decodeVideo';
import { probeVideo } from './video/probeVideo';

function mirrorClip({ analysis, tags }: AnalysedClip): AnalysedClip {
  return {
    analysis: { ...analysis, keypoints: mirrorKeypoints(analysis.keypoints) },
    tags: { ...tags, handedness: reverseHandedness(tags.handedness) },
  };
}

/** Throws an `AnalysisError` for a clip that cannot be analysed. */
export async function analyseClip(
  models: PoseModels,
  request: AnalysisRequest,
  reportProgress: ReportProgress,
): Promise<AnalysedClip> {
  reportProgress({ stage: 'reading', fraction: 0 });
  const source = await probeVideo(request.videoPath);
  return resolveHandedness(request, async handedness => {
    // The model is not symmetric. Mirroring gives both hands the same analysis.
    const isMirrored = handedness === 'left';
    const video = decodeVideo(source, { isMirrored });
    try {
      const clip = await analyseFrames(
        models,
        source,
        video,
        { ...request, handedness: 'right' },
        // A second pass would move the progress backwards.
        handedness === request.handedness ? reportProgress : noop,
      );
      return isMirrored ? mirrorClip(clip) : clip;
    } finally {
      video.close();
    }
  });
}
