import { groupBy, isEqual, sumBy, uniqBy } from 'es-toolkit';
import { getElement } from '../../../core/getElement';
import {
  MAX_END_COUNT,
  type Stage,
} from '../../../core/protocol/entities/round';
import {
  getExpectedArrowCount,
  getExpectedEndCount,
  ROUND_CATALOGUE,
  STANDARD_FORMATS,
  type CatalogueRound,
  type RoundFormat,
} from '../../../core/scoring';
import { canScoreArrows, inferScoringSystem } from './inferScoringSystem';
import type { DraftEnd } from './roundDraft';
import { normalizeLabel } from './text';

type Stages = RoundFormat['stages'];

export interface InferredFormat extends RoundFormat {
  /** Null unless the round is a published one. */
  isIndoor: boolean | null;
}

/** Where two round types share a `formatId`, the later one stands. */
const STANDARD_FORMATS_BY_ID = new Map(
  Object.values(STANDARD_FORMATS).map(format => [format.formatId, format]),
);

const ROUNDS_BY_LABEL = new Map(
  ROUND_CATALOGUE.flatMap(round =>
    [round.name, round.formatId].map(text => [normalizeLabel(text), round]),
  ),
);

const ROUNDS_BY_SHAPE = groupBy(
  ROUND_CATALOGUE,
  ({ stages }): string =>
    `${stages[0].distanceM}/${getExpectedArrowCount(stages)}`,
);

const countArrows = (ends: readonly DraftEnd[]) =>
  sumBy(ends, end => end.arrows.length);

const getMaxEndLength = (ends: readonly DraftEnd[]) =>
  Math.max(0, ...ends.map(end => end.arrows.length));

function isEndOfStage({ target, arrows }: DraftEnd, stage: Stage): boolean {
  return (
    target.distanceM === stage.distanceM &&
    (target.faceDiameterCm ?? stage.faceDiameterCm) === stage.faceDiameterCm &&
    target.scoringSystems.includes(stage.scoringSystem) &&
    canScoreArrows(stage.scoringSystem, arrows)
  );
}

/** `round` in the end lengths that were shot, or null unless `ends` are all or the start of it. */
function fitPublishedRound(
  round: CatalogueRound,
  ends: readonly DraftEnd[],
): InferredFormat | null {
  const stages: Stage[] = [];
  let remainingEnds = ends;
  for (const stage of round.stages) {
    const stageEnds = remainingEnds.filter(end => isEndOfStage(end, stage));
    const arrowsPerEnd = getMaxEndLength(stageEnds) || stage.arrowsPerEnd;
    const endCount = (getExpectedArrowCount([stage]) ?? 0) / arrowsPerEnd;
    const hasOtherEnd = remainingEnds
      .slice(0, endCount)
      .some((end, index) => end !== stageEnds[index]);
    if (!Number.isInteger(endCount) || hasOtherEnd) return null;
    stages.push({ ...stage, arrowsPerEnd, endCount });
    remainingEnds = remainingEnds.slice(endCount);
  }
  const isTooLong = (getExpectedEndCount(stages) ?? 0) > MAX_END_COUNT;
  if (remainingEnds.length > 0 || isTooLong) return null;
  const { roundType, formatId, name } =
    STANDARD_FORMATS_BY_ID.get(round.formatId) ?? round;
  const { isIndoor } = round;
  return { roundType, formatId, name, isIndoor, stages: stages as Stages };
}

/** The published round with exactly these distances and arrows, if its faces are beyond doubt. */
function findPublishedFormat(ends: readonly DraftEnd[]): InferredFormat | null {
  const shape = `${ends[0]?.target.distanceM}/${countArrows(ends)}`;
  const formats = (ROUNDS_BY_SHAPE[shape] ?? []).flatMap(
    round => fitPublishedRound(round, ends) ?? [],
  );
  const standardFormats = formats.filter(
    format => format.roundType !== 'custom',
  );
  const [format = null, alternative] = uniqBy(
    standardFormats.length > 0 ? standardFormats : formats,
    ({ stages }) => stages.map(stage => stage.faceDiameterCm).join(),
  );
  return alternative ? null : format;
}

/** Splits `ends` wherever the target changes. */
function splitByTarget(ends: readonly DraftEnd[]): DraftEnd[][] {
  const runs: DraftEnd[][] = [];
  for (const end of ends) {
    const run = runs.at(-1);
    if (run && isEqual(run[0]?.target, end.target)) run.push(end);
    else runs.push([end]);
  }
  return runs;
}

function createStage(ends: readonly DraftEnd[]): Stage {
  const { target } = getElement(ends, 0);
  const { scoringSystems, ...dimensions } = target;
  const arrows = ends.flatMap(end => end.arrows);
  return {
    ...dimensions,
    scoringSystem: inferScoringSystem(target, arrows),
    arrowsPerEnd: getMaxEndLength(ends),
    endCount: ends.length,
  };
}

function createUnpublishedFormat(
  stages: Stages,
  isOpenPractice: boolean,
): InferredFormat {
  const is3d = stages.every(stage => stage.scoringSystem === 'WA_3D');
  return {
    roundType: is3d ? 'threeD' : 'custom',
    formatId: null,
    name: null,
    isIndoor: null,
    stages:
      isOpenPractice && stages.length === 1
        ? [{ ...stages[0], endCount: null }]
        : stages,
  };
}

/**
 * The published round that `formatName` names, if `ends` fit it; otherwise the one that
 * they match; otherwise a format of their own. The rows always outrank the name.
 * With `isOpenPractice`, no published round is matched.
 */
export function inferFormat(
  ends: readonly DraftEnd[],
  formatName: string,
  isOpenPractice = false,
): InferredFormat {
  const runs = splitByTarget(ends);
  const stages = runs.map(createStage) as Stages;
  if (isOpenPractice) return createUnpublishedFormat(stages, isOpenPractice);
  // Positions tell compound and five-zone scoring from ten-zone, whatever the name says.
  const resolvedEnds = runs.flatMap((run, index) => {
    const { scoringSystem } = getElement(stages, index);
    return run.map(end =>
      scoringSystem === end.target.scoringSystems[0]
        ? end
        : {
            ...end,
            target: { ...end.target, scoringSystems: [scoringSystem] },
          },
    );
  });
  const namedRound = ROUNDS_BY_LABEL.get(normalizeLabel(formatName));
  return (
    (namedRound && fitPublishedRound(namedRound, resolvedEnds)) ??
    findPublishedFormat(resolvedEnds) ??
    createUnpublishedFormat(
      stages,
      countArrows(ends) !== getExpectedArrowCount(stages),
    )
  );
}
