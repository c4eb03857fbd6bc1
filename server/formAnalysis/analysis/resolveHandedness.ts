import {
  isTransientFailure,
  type AnalysedClip,
  type ClipTags,
} from '../../../core/formAnalysis';
import { reverseHandedness } from '../../../core/formAnalysis/archerPose';
import type { Handedness } from '../../../core/protocol/entities/profile';
import { AnalysisError } from './analysisError';

type Outcome = AnalysedClip | AnalysisError;

function unwrapOutcome(outcome: Outcome): AnalysedClip {
  if (outcome instanceof AnalysisError) throw outcome;
  return outcome;
}

function isAnalysedAs(outcome: Outcome, handedness: Handedness): boolean {
  return 'tags' in outcome && outcome.tags.handedness === handedness;
}

function isDrawArmMissing(outcome: Outcome): boolean {
  if (outcome instanceof AnalysisError) return outcome.reason === 'noShot';
  const { anchor, release } = outcome.analysis.scores;
  return anchor === null && release === null;
}

/**
 * Runs `analyseAs` with the declared handedness, and again with the opposite one if the clip
 * contradicts it. The second result counts only if it confirms the opposite handedness.
 */
export async function resolveHandedness(
  declared: ClipTags,
  analyseAs: (handedness: Handedness) => Promise<AnalysedClip>,
): Promise<AnalysedClip> {
  const attemptAnalysis = (handedness: Handedness) =>
    analyseAs(handedness).catch((error: unknown) => {
      if (error instanceof AnalysisError && !isTransientFailure(error.reason))
        return error;
      throw error;
    });

  const opposite = reverseHandedness(declared.handedness);
  const first = await attemptAnalysis(declared.handedness);
  const isReversed = isAnalysedAs(first, opposite);
  // From the rear a pose does not show which arm draws: the wrong one is only missing.
  const isSuspect = declared.angle === 'rear' && isDrawArmMissing(first);
  if (isReversed || isSuspect) {
    const second = await attemptAnalysis(opposite);
    if (
      isAnalysedAs(second, opposite) &&
      (isReversed || !isDrawArmMissing(second))
    )
      return unwrapOutcome(second);
  }
  return unwrapOutcome(first);
}
