import { invariant, keyBy, sortBy } from 'es-toolkit';
import {
  BOW_TYPES,
  LEVELS,
  type BowType,
  type Level,
} from '../../protocol/entities/profile';
import type { DrillTopic, Priority } from '../topics';
import {
  DRILL_DEFINITIONS,
  SKILLS,
  type DrillDefinition,
  type DrillKey,
  type Skill,
} from './drillDefinitions';
import { DRILL_IDS, type DrillId } from './drillIds';

const PRIORITY_DRILL_COUNT = 3;

/** A drill's title, steps and other text are in `DRILL_TEXTS`, under `key`. */
export interface Drill {
  id: DrillId;
  key: DrillKey;
  level: Level;
  skill: Skill;
  durationMin: number;
  arrowCount: number;
  topics: readonly DrillTopic[];
  bowTypes: readonly BowType[];
}

export interface ArcherCategory {
  level: Level;
  bowType: BowType;
}

export const DRILLS: readonly Drill[] = SKILLS.flatMap(skill =>
  Object.entries<DrillDefinition>(DRILL_DEFINITIONS[skill]).map(
    ([
      key,
      [level, durationMin, arrowCount, topics, bowTypes = BOW_TYPES],
    ]) => ({
      id: DRILL_IDS[key as DrillKey],
      key: key as DrillKey,
      level,
      skill,
      durationMin,
      arrowCount,
      topics,
      bowTypes,
    }),
  ),
);

const DRILLS_BY_ID = keyBy(DRILLS, drill => drill.id);

export function getDrill(drillId: DrillId): Drill {
  const drill = DRILLS_BY_ID[drillId];
  invariant(drill, `No drill has id ${drillId}`);
  return drill;
}

/** The number of levels by which `drill` is above `level`; negative if it is below. */
export function getLevelOffset(drill: Drill, level: Level): number {
  return LEVELS.indexOf(drill.level) - LEVELS.indexOf(level);
}

/** The drills for `topic` that suit `bowType`: those at `level` first, then easier ones. */
export function listDrillsForTopic(
  topic: DrillTopic,
  { level, bowType }: ArcherCategory,
): Drill[] {
  const drills = DRILLS.filter(
    drill =>
      drill.topics.includes(topic) &&
      drill.bowTypes.includes(bowType) &&
      getLevelOffset(drill, level) <= 0,
  );
  return sortBy(drills, [
    drill => -getLevelOffset(drill, level),
    drill => drill.topics.indexOf(topic),
  ]);
}

/** The drills that a deep-dive prescribes for `priority`, and that a plan starts with. */
export function listPriorityDrills(
  priority: Priority,
  archer: ArcherCategory,
): Drill[] {
  return listDrillsForTopic(priority, archer).slice(0, PRIORITY_DRILL_COUNT);
}
