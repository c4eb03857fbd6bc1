import { DRILL_IDS } from '../drills/drillIds';
import { getDrill, type Drill } from '../drills/drillLibrary';

/** The drills that score a round or a fixed part of one, longest first. */
export const SCORED_ROUNDS: readonly Drill[] = [
  DRILL_IDS.dressRehearsal,
  DRILL_IDS.halfRound,
  DRILL_IDS.firstScorecard,
].map(getDrill);
