import { uniqWith } from 'es-toolkit';
import { isSeenAcrossArrow } from '../shotPoses';
import { isSharpOnset, type ReleaseCandidate } from './releaseCandidates';
import {
  sampleFinish,
  sampleFullDraw,
  type PoseSampler,
  type ReleaseMoment,
} from './sampleShot';
import {
  isAtFullDraw,
  verifyRelease,
  type ReleaseVerdict,
} from './verifyRelease';

/** It bounds the model's work on a period of movement that is not archery. */
const MAX_REJECTION_COUNT = 6;
/** A candidate that is this many times stronger than another leaves no doubt between them. */
const DECISIVE_MARGIN = 2;
/** In real seconds. Nobody draws, holds and releases again this soon. */
const MIN_REDRAW_SECONDS = 2.5;

export interface DetectedRelease extends ReleaseMoment {
  isCertain: boolean;
}

type VerifiedCandidate = ReleaseCandidate & { verdict: ReleaseVerdict };

async function evaluateCandidate(
  sampler: PoseSampler,
  candidate: ReleaseCandidate,
): Promise<ReleaseVerdict> {
  const fullDraw = await sampleFullDraw(
    sampler,
    candidate,
    candidate.followsHold ? isAtFullDraw : isSeenAcrossArrow,
  );
  if (!fullDraw) return 'rejected';
  return verifyRelease(
    candidate,
    fullDraw,
    await sampleFinish(sampler, candidate, fullDraw),
  );
}

function isSameDraw(first: ReleaseMoment, second: ReleaseMoment): boolean {
  return (
    Math.abs(first.timeSeconds - second.timeSeconds) <
    MIN_REDRAW_SECONDS * first.timeScale
  );
}

/** True when the pixels and the landmarks each show a release. */
function isEvident(candidate: VerifiedCandidate): boolean {
  return candidate.verdict === 'confirmed' && isSharpOnset(candidate);
}

/** Lowering the bow is an onset too, so a later one is no rival to a confirmed release. */
function isOutranked(
  candidate: ReleaseCandidate,
  stronger: VerifiedCandidate,
): boolean {
  if (stronger.verdict !== 'confirmed') return false;
  if (!isSameDraw(candidate, stronger))
    return isEvident(stronger) && !isSharpOnset(candidate);
  return (
    stronger.timeSeconds <= candidate.timeSeconds ||
    stronger.strength > DECISIVE_MARGIN * candidate.strength
  );
}

/**
 * The releases among one episode's `candidates`, which come strongest first: every evident one,
 * or else the strongest that is not rejected. A let-down has none.
 */
export async function chooseReleases(
  sampler: PoseSampler,
  candidates: readonly ReleaseCandidate[],
): Promise<DetectedRelease[]> {
  const accepted: VerifiedCandidate[] = [];
  let rejectionCount = 0;
  for (const candidate of candidates) {
    if (rejectionCount > MAX_REJECTION_COUNT * (1 + accepted.length)) break;
    if (accepted.some(stronger => isOutranked(candidate, stronger))) continue;
    const verdict = await evaluateCandidate(sampler, candidate);
    if (verdict === 'rejected') rejectionCount += 1;
    else accepted.push({ ...candidate, verdict });
  }

  const evident = uniqWith(accepted.filter(isEvident), isSameDraw);
  return (evident.length > 0 ? evident : accepted.slice(0, 1)).map(chosen => {
    const hasRival = accepted.some(
      other =>
        other !== chosen && (evident.length === 0 || isSameDraw(chosen, other)),
    );
    const { timeSeconds, timeScale } = chosen;
    return {
      timeSeconds,
      timeScale,
      isCertain: !hasRival && timeScale === 1 && isSharpOnset(chosen),
    };
  });
}
