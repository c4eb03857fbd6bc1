import { clamp, partition, sumBy } from 'es-toolkit';
import type { SessionFields } from '../../protocol/entities/training';
import { getDrill, type Drill } from '../drills/drillLibrary';
import { ARROWS_PER_SHORT_END } from './planVolume';
import { SCORED_ROUNDS } from './scoredRounds';

/** Includes walking to the target. */
const MINUTES_PER_ARROW = 0.7;
const DURATION_STEP_MIN = 5;
const MIN_SHORTENED_ARROW_COUNT = 6;

interface Workload {
  arrowCount: number;
  durationMin: number;
}

interface SessionWorkload extends Workload {
  blocks: (Workload & { drill: Drill })[];
  /** The arrows that are not assigned to a drill. */
  freeShooting: Workload;
}

function countArrows(drills: readonly Drill[]): number {
  return sumBy(drills, drill => drill.arrowCount);
}

/** The drills that are not shortened: also the warm-up and a scored round, if `arrowCount` leaves the others enough. */
function listWholeDrills(
  drills: readonly Drill[],
  arrowCount: number,
): Drill[] {
  const [wholeDrills, otherDrills] = partition(
    drills,
    drill =>
      drill.arrowCount === 0 ||
      drill.skill === 'warmUp' ||
      SCORED_ROUNDS.includes(drill),
  );
  const minCount =
    countArrows(wholeDrills) + otherDrills.length * MIN_SHORTENED_ARROW_COUNT;
  return minCount <= arrowCount
    ? wholeDrills
    : drills.filter(drill => drill.arrowCount === 0);
}

/** Divides a session's arrows among its drills, shortening them in proportion if they need more. */
export function calculateSessionWorkload({
  drillIds,
  arrowCount,
}: Pick<SessionFields, 'drillIds' | 'arrowCount'>): SessionWorkload {
  const drills = drillIds.map(getDrill);
  const wholeDrills = listWholeDrills(drills, arrowCount);
  let availableCount = arrowCount - countArrows(wholeDrills);
  let requestedCount = countArrows(drills) - countArrows(wholeDrills);
  let remainingDrillCount = drills.length - wholeDrills.length;
  const minBlockCount = Math.min(
    ARROWS_PER_SHORT_END,
    Math.floor(availableCount / remainingDrillCount),
  );

  const blocks = drills.map(drill => {
    if (wholeDrills.includes(drill))
      return {
        drill,
        arrowCount: drill.arrowCount,
        durationMin: drill.durationMin,
      };
    const exactCount =
      drill.arrowCount * Math.min(1, availableCount / requestedCount);
    const step = exactCount < ARROWS_PER_SHORT_END ? 1 : ARROWS_PER_SHORT_END;
    remainingDrillCount -= 1;
    const blockCount = clamp(
      Math.round(exactCount / step) * step,
      minBlockCount,
      availableCount - minBlockCount * remainingDrillCount,
    );
    availableCount -= blockCount;
    requestedCount -= drill.arrowCount;
    return {
      drill,
      arrowCount: blockCount,
      durationMin: Math.ceil(
        (drill.durationMin * blockCount) / drill.arrowCount,
      ),
    };
  });
  const freeShooting = {
    arrowCount: availableCount,
    durationMin: Math.ceil(availableCount * MINUTES_PER_ARROW),
  };
  const durationMin = sumBy(
    [...blocks, freeShooting],
    block => block.durationMin,
  );
  return {
    blocks,
    freeShooting,
    arrowCount,
    durationMin: Math.ceil(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN,
  };
}
