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

const MAX_VERIFIED_CANDIDATES = 4;

/** A candidate that is this many times stronger than another leaves no doubt between them. */
const DECISIVE_MARGIN = 2;

export interface DetectedRelease extends ReleaseMoment {
  isCertain: boolean;
}

type VerifiedCandidate = ReleaseCandidate & { verdict: ReleaseVerdict };

async function judgeCandidate(
  sampler: PoseSampler,
  candidate: ReleaseCandidate,
): Promise<ReleaseVerdict> {
  const fullDraw = await sampleFullDraw(sampler, candidate);
  if (!fullDraw || (candidate.followsHold && !isAtFullDraw(fullDraw)))
    return 'rejected';
  return verifyRelease(
    candidate,
    fullDraw,
    await sampleFinish(sampler, candidate, fullDraw),
  );
}

/** Lowering the bow is an onset too, so a later one is no rival to a confirmed release. */
function isOutranked(
  candidate: ReleaseCandidate,
  stronger: VerifiedCandidate,
): boolean {
  if (stronger.verdict !== 'confirmed') return false;
  return (
    stronger.timeSeconds <= candidate.timeSeconds ||
    stronger.strength > DECISIVE_MARGIN * candidate.strength
  );
}

/** The release among one draw's `candidates`, which come strongest first. Null for a let-down. */
export async function chooseRelease(
  sampler: PoseSampler,
  candidates: readonly ReleaseCandidate[],
): Promise<DetectedRelease | null> {
  const accepted: VerifiedCandidate[] = [];
  for (const candidate of candidates.slice(0, MAX_VERIFIED_CANDIDATES)) {
    if (accepted.some(stronger => isOutranked(candidate, stronger))) continue;
    const verdict = await judgeCandidate(sampler, candidate);
    if (verdict !== 'rejected') accepted.push({ ...candidate, verdict });
  }

  const chosen =
    accepted.find(
      candidate => candidate.verdict === 'confirmed' && isSharpOnset(candidate),
    ) ?? accepted[0];
  if (!chosen) return null;
  return {
    timeSeconds: chosen.timeSeconds,
    timeScale: chosen.timeScale,
    isCertain:
      accepted.length === 1 && chosen.timeScale === 1 && isSharpOnset(chosen),
  };
}
