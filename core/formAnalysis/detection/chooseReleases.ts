import { uniqWith } from 'es-toolkit';
import { isSharpOnset, type ReleaseCandidate } from './releaseCandidates';
import {
  sampleFinish,
  sampleFullDraw,
  type PoseSampler,
  type ReleaseMoment,
} from './sampleShot';
import { verifyRelease, type ReleaseVerdict } from './verifyRelease';
import { verifySnapShot } from './verifySnapShot';

/** It bounds the model's work on a period of movement that is not archery. */
const MAX_REJECTION_COUNT = 6;
/** A candidate that is this many times stronger than another leaves no doubt between them. */
const DECISIVE_MARGIN = 2;
/** In real seconds. Nobody draws, holds and releases again this soon. */
const MIN_REDRAW_SECONDS = 2.5;
const MIN_SNAP_REDRAW_SECONDS = 1.2;
/** Candidates closer together than this are one onset. */
const MAX_ONSET_SECONDS = 0.25;

export interface DetectedRelease extends ReleaseMoment {
  isCertain: boolean;
}

type VerifiedCandidate = ReleaseCandidate & { verdict: ReleaseVerdict };

async function evaluateCandidate(
  sampler: PoseSampler,
  candidate: ReleaseCandidate,
): Promise<ReleaseVerdict> {
  if (candidate.isSnapShot) return verifySnapShot(sampler, candidate);
  const fullDraw = await sampleFullDraw(sampler, candidate);
  if (!fullDraw) return 'rejected';
  return verifyRelease(
    candidate,
    fullDraw,
    await sampleFinish(sampler, candidate, fullDraw),
  );
}

function isSameDraw(
  first: ReleaseCandidate,
  second: ReleaseCandidate,
): boolean {
  const minIntervalSeconds =
    first.isSnapShot && second.isSnapShot
      ? MIN_SNAP_REDRAW_SECONDS
      : MIN_REDRAW_SECONDS;
  return (
    Math.abs(first.timeSeconds - second.timeSeconds) <
    minIntervalSeconds * first.timeScale
  );
}

function isSameOnset(first: ReleaseMoment, second: ReleaseMoment): boolean {
  return Math.abs(first.timeSeconds - second.timeSeconds) < MAX_ONSET_SECONDS;
}

/** True when the pixels and the landmarks each show a release. */
function isEvident(candidate: VerifiedCandidate): boolean {
  return candidate.verdict === 'confirmed' && isSharpOnset(candidate);
}

/** Lowering the bow is an onset too, so a later one never competes with a confirmed release. */
function isOutranked(
  candidate: ReleaseCandidate,
  accepted: VerifiedCandidate,
): boolean {
  if (isSameOnset(candidate, accepted)) return isSharpOnset(accepted);
  if (accepted.verdict !== 'confirmed') return false;
  if (candidate.isSnapShot && !accepted.isSnapShot && isEvident(accepted))
    return true;
  if (!isSameDraw(candidate, accepted))
    return isEvident(accepted) && !isSharpOnset(candidate);
  return (
    accepted.timeSeconds <= candidate.timeSeconds ||
    accepted.strength > DECISIVE_MARGIN * candidate.strength
  );
}

/**
 * The releases among one episode's `candidates`, which come in order of preference: every
 * evident one, or else the first that is not rejected. A let-down has none.
 */
export async function chooseReleases(
  sampler: PoseSampler,
  candidates: readonly ReleaseCandidate[],
): Promise<DetectedRelease[]> {
  const accepted: VerifiedCandidate[] = [];
  let rejectionCount = 0;
  for (const candidate of candidates) {
    if (rejectionCount > MAX_REJECTION_COUNT * (1 + accepted.length)) break;
    if (accepted.some(other => isOutranked(candidate, other))) continue;
    const verdict = await evaluateCandidate(sampler, candidate);
    if (verdict === 'rejected') rejectionCount += 1;
    else accepted.push({ ...candidate, verdict });
  }

  const evident = uniqWith(accepted.filter(isEvident), isSameDraw);
  return (evident.length > 0 ? evident : accepted.slice(0, 1)).map(chosen => {
    const isAmbiguous = accepted.some(
      other =>
        !isSameOnset(chosen, other) &&
        (evident.length === 0 || isSameDraw(chosen, other)),
    );
    const { timeSeconds, timeScale } = chosen;
    return {
      timeSeconds,
      timeScale,
      isCertain:
        !isAmbiguous &&
        timeScale === 1 &&
        (chosen.isSnapShot ? isEvident(chosen) : isSharpOnset(chosen)),
    };
  });
}
