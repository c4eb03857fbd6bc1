import { compact, sortBy, sumBy, union, uniq } from 'es-toolkit';
import type {
  PlanFields,
  PlanPhase,
  SessionFields,
} from '../../protocol/entities/training';
import type { Skill } from '../drills/drillDefinitions';
import { DRILL_IDS, type DrillId } from '../drills/drillIds';
import {
  DRILLS,
  getDrill,
  getLevelOffset,
  listDrillsForTopic,
  listPriorityDrills,
  type Drill,
} from '../drills/drillLibrary';
import type { PlanWeek } from './planCalendar';
import { SCORED_ROUNDS } from './scoredRounds';

/** The number of done sessions after which a drill is replaced by the next. */
const COMPLETIONS_TO_ADVANCE = 2;

const PHASE_SKILLS: Record<PlanPhase, Skill[]> = {
  base: ['stance', 'anchor', 'bowArm', 'release', 'followThrough', 'aiming'],
  build: ['endurance', 'grouping', 'release', 'endurance', 'aiming'],
  competition: ['competition', 'mental', 'competition', 'grouping'],
  taper: ['mental', 'followThrough', 'recovery'],
};
const LIGHT_WEEK_SKILLS: Skill[] = ['recovery', 'mental', 'anchor'];

/** A plan does not record its event's discipline, so it assumes no field or 3D course. */
const COURSE_DRILL_IDS: DrillId[] = [DRILL_IDS.unmarkedDistances];

/** The drills that sessions cycle through. Scored rounds have sessions of their own. */
const ROTATION_DRILLS = DRILLS.filter(
  drill =>
    !COURSE_DRILL_IDS.includes(drill.id) && !SCORED_ROUNDS.includes(drill),
);

interface SessionContext {
  plan: PlanFields;
  week: PlanWeek;
  /** The index of the session's original date in the plan, so a moved session keeps its drills. */
  sessionIndex: number;
  arrowCount: number;
  completionCounts: Partial<Record<DrillId, number>>;
  /** The last drill of the previous session, if that session was missed. */
  missedDrillId: DrillId | undefined;
}

function rotateItems<Item>(items: readonly Item[], offset: number): Item[] {
  const index = offset % items.length;
  return [...items.slice(index), ...items.slice(0, index)];
}

/** The drills that `isMatch` accepts and that suit the bow, `levelOffset` above the plan's level. */
function listEligibleDrills(
  plan: PlanFields,
  levelOffset: number,
  isMatch: (drill: Drill) => boolean,
): Drill[] {
  return ROTATION_DRILLS.filter(
    drill =>
      isMatch(drill) &&
      drill.bowTypes.includes(plan.bowType) &&
      getLevelOffset(drill, plan.level) === levelOffset,
  );
}

/** `initialDrills`, with each completed one replaced by a further drill, up to one level harder. */
function advanceDrills(
  { plan, completionCounts }: SessionContext,
  isMatch: (drill: Drill) => boolean,
  initialDrills = listEligibleDrills(plan, 0, isMatch),
): Drill[] {
  const progression = union(
    initialDrills,
    [0, 1].flatMap(levelOffset =>
      listEligibleDrills(plan, levelOffset, isMatch),
    ),
  );
  const currentDrills = progression
    .filter(drill => (completionCounts[drill.id] ?? 0) < COMPLETIONS_TO_ADVANCE)
    .slice(0, initialDrills.length);
  return currentDrills.length > 0 ? currentDrills : progression;
}

function sortByWorkload(drills: readonly Drill[]): Drill[] {
  return sortBy(drills, ['durationMin', 'arrowCount']);
}

/** The first session in each cycle of competition practice. */
function isScoringSession({ week, sessionIndex }: SessionContext): boolean {
  return (
    week.phase === 'competition' &&
    !week.isLight &&
    sessionIndex % PHASE_SKILLS.competition.length === 0
  );
}

/** The scored rounds at the plan's level or one below, longest first; none outside a scoring session. */
function listScoredRounds(context: SessionContext): Drill[] {
  if (!isScoringSession(context)) return [];
  return SCORED_ROUNDS.filter(drill =>
    [0, -1].includes(getLevelOffset(drill, context.plan.level)),
  );
}

function selectPriorityDrill(context: SessionContext): Drill | undefined {
  const { plan, week, sessionIndex } = context;
  const { priority } = plan;
  if (!priority) return undefined;
  if (week.phase === 'taper' || isScoringSession(context))
    return sortByWorkload(listDrillsForTopic(priority, plan))[0];
  const drills = advanceDrills(
    context,
    drill => drill.topics.includes(priority),
    listPriorityDrills(priority, plan),
  );
  return rotateItems(drills, sessionIndex)[0];
}

/** The session's skill and its drills, best first. The taper uses none above the plan's level. */
function selectSkill(context: SessionContext): {
  skill: Skill;
  drills: Drill[];
} {
  const { plan, week, sessionIndex } = context;
  const skills = week.isLight ? LIGHT_WEEK_SKILLS : PHASE_SKILLS[week.phase];
  const skillIndex = sessionIndex % skills.length;
  const phaseSkill = skills[skillIndex] as Skill;
  const skill =
    phaseSkill === 'endurance' && plan.priority === 'risingVolume'
      ? 'recovery'
      : phaseSkill;
  const isMatch = (drill: Drill) => drill.skill === skill;
  if (week.phase === 'taper') {
    const taperDrills = [0, -1].flatMap(levelOffset =>
      listEligibleDrills(plan, levelOffset, isMatch),
    );
    return { skill, drills: sortByWorkload(taperDrills) };
  }
  const cycleIndex = Math.floor(sessionIndex / skills.length);
  const isRepeatInCycle = skills.indexOf(phaseSkill) < skillIndex;
  return {
    skill,
    drills: rotateItems(
      advanceDrills(context, isMatch),
      cycleIndex + Number(isRepeatInCycle),
    ),
  };
}

/** A warm-up, a drill for the priority, any carried-over drill, and one or two for the day's skill. */
export function selectSessionDrills(
  context: SessionContext,
): Pick<SessionFields, 'skill' | 'priority' | 'drillIds' | 'carriedDrillId'> {
  const { plan, week, sessionIndex, arrowCount, missedDrillId } = context;
  if (arrowCount === 0) {
    return {
      skill: 'mental',
      priority: null,
      drillIds: [DRILL_IDS.bandDraws, DRILL_IDS.imaginedEnd],
      carriedDrillId: null,
    };
  }

  const warmUps = listEligibleDrills(
    plan,
    0,
    drill => drill.skill === 'warmUp',
  );
  const priorityDrill = selectPriorityDrill(context);
  const warmUp =
    priorityDrill?.skill === 'warmUp'
      ? priorityDrill
      : rotateItems(warmUps, sessionIndex)[0];
  const drills = uniq(compact([warmUp, priorityDrill]));

  const isFullWeek = week.phase !== 'taper' && !week.isLight;
  const carriedDrillId =
    isFullWeek && missedDrillId && !drills.includes(getDrill(missedDrillId))
      ? missedDrillId
      : null;
  if (carriedDrillId) drills.push(getDrill(carriedDrillId));

  const { skill, drills: skillDrills } = selectSkill(context);
  const canFitDrill = (candidate: Drill) =>
    sumBy([...drills, candidate], drill => drill.arrowCount) <= arrowCount;
  const scoredRound = listScoredRounds(context).find(canFitDrill);
  const [firstDrill, secondDrill] = compact([
    scoredRound,
    ...skillDrills,
  ]).filter(drill => !drills.includes(drill));
  if (firstDrill) drills.push(firstDrill);
  if (secondDrill && canFitDrill(secondDrill)) drills.push(secondDrill);
  return {
    skill,
    priority: plan.priority,
    drillIds: drills.map(drill => drill.id),
    carriedDrillId,
  };
}
