import {
  compact,
  difference,
  mean,
  median,
  round,
  sortBy,
  zipObject,
} from 'es-toolkit';
import type { BowType } from '../../protocol/entities/profile';
import type { ObservedShot } from '../detection/observeShot';
import {
  CHECKPOINTS,
  MEASURE_NAMES,
  type Checkpoint,
  type FormAnalysis,
  type FormNote,
  type MeasurementNote,
  type MeasureName,
  type NotVisibleNote,
} from '../result';
import type { ShotPoses } from '../shotPoses';
import { findVisibleAnkles } from './holdMeasures';
import {
  HOLD_MEASURES,
  MEASURES,
  SUBSTITUTE_MEASURES,
  SUPPORTING_MEASURES,
} from './measures';
import { getReference } from './references';

/** The odds of the score at a reference's bound: 9 to 1 is a score of 90. */
const ODDS_AT_BOUND = 9;
/** The weakest measure's share of a checkpoint. The mean of all its measures has the rest. */
const WEAKEST_MEASURE_WEIGHT = 0.7;
/** The precision that the model supports, and that notes show. */
const DECIMALS = { degrees: 0, shoulderWidths: 2 };

/** A logistic curve: near 100 well inside the reference, 90 at its bound, and falling outside. */
function scoreMeasure(
  measure: MeasureName,
  value: number,
  bowType: BowType,
): number {
  const { min, max } = getReference(measure, bowType);
  const excess = Math.max(
    (min ?? -Infinity) - value,
    value - (max ?? Infinity),
  );
  return (
    100 /
    (1 + ODDS_AT_BOUND ** (excess / MEASURES[measure].halfScoreDistance - 1))
  );
}

function listMeasures(checkpoint: Checkpoint): MeasureName[] {
  return MEASURE_NAMES.filter(
    measure => MEASURES[measure].checkpoint === checkpoint,
  );
}

function scoreCheckpoint(
  checkpoint: Checkpoint,
  shot: ShotPoses,
  bowType: BowType,
): number | null {
  if (checkpoint === 'stance' && findVisibleAnkles(shot).length === 0)
    return null;
  const measurements = listMeasures(checkpoint).flatMap(measure => {
    const value = MEASURES[measure].measureValue(shot);
    return value === null ? [] : { measure, value };
  });
  if (
    measurements.every(({ measure }) => SUPPORTING_MEASURES.includes(measure))
  )
    return null;
  const scores = measurements.map(({ measure, value }) =>
    scoreMeasure(measure, value, bowType),
  );
  return (
    WEAKEST_MEASURE_WEIGHT * Math.min(...scores) +
    (1 - WEAKEST_MEASURE_WEIGHT) * mean(scores)
  );
}

function createMeasurementNote(
  measure: MeasureName,
  shots: ShotPoses[],
  bowType: BowType,
): MeasurementNote | null {
  const { checkpoint, unit, measureValue } = MEASURES[measure];
  const values = shots.flatMap(shot => measureValue(shot) ?? []);
  if (values.length === 0) return null;
  const value = round(median(values), DECIMALS[unit]);
  const reference = getReference(measure, bowType);
  const verdict =
    value < (reference.min ?? -Infinity)
      ? 'low'
      : value > (reference.max ?? Infinity)
        ? 'high'
        : 'good';
  return {
    kind: 'measurement',
    checkpoint,
    measure,
    unit,
    value,
    reference,
    verdict,
  };
}

function createNotVisibleNote(
  checkpoint: Checkpoint,
  shots: readonly ObservedShot[],
): NotVisibleNote {
  const note = { kind: 'notVisible', checkpoint } as const;
  if (checkpoint === 'stance' && shots.some(shot => shot.poses))
    return { ...note, cause: 'feetHidden' };
  if (
    ['anchor', 'release'].includes(checkpoint) &&
    shots.every(shot => shot.poses?.holdPoses.length === 0)
  )
    return { ...note, cause: 'noHold' };
  if (
    ['release', 'followThrough'].includes(checkpoint) &&
    shots.every(shot => shot.isTruncated)
  )
    return { ...note, cause: 'clipEndsEarly' };
  return { ...note, cause: 'hiddenFromCamera' };
}

function appendCoverageNote(
  checkpoint: Checkpoint,
  notes: MeasurementNote[],
  shots: ShotPoses[],
): FormNote[] {
  const hasHold = shots.some(shot => shot.holdPoses.length > 0);
  const missingMeasures = difference(listMeasures(checkpoint), [
    ...SUBSTITUTE_MEASURES,
    ...(hasHold ? [] : HOLD_MEASURES),
    ...notes.map(note => note.measure),
  ]);
  return missingMeasures.length === 0
    ? notes
    : [...notes, { kind: 'partlyVisible', checkpoint, missingMeasures }];
}

/** A checkpoint's score is the median over the shots that show it. */
export function scoreShots(
  shots: readonly ObservedShot[],
  bowType: BowType,
): Pick<FormAnalysis, 'scores' | 'notes'> {
  const poses = compact(shots.map(shot => shot.poses));
  const results = CHECKPOINTS.map(checkpoint => {
    const scores = poses.flatMap(
      shot => scoreCheckpoint(checkpoint, shot, bowType) ?? [],
    );
    const notes = sortBy(
      compact(
        listMeasures(checkpoint).map(measure =>
          createMeasurementNote(measure, poses, bowType),
        ),
      ),
      [note => scoreMeasure(note.measure, note.value, bowType)],
    );
    if (scores.length > 0) {
      return {
        score: Math.round(median(scores)),
        notes: appendCoverageNote(checkpoint, notes, poses),
      };
    }
    // A fault in the part that was seen is still worth a note.
    const faultNotes = notes.filter(note => note.verdict !== 'good');
    return {
      score: null,
      notes: [createNotVisibleNote(checkpoint, shots), ...faultNotes],
    };
  });
  return {
    scores: zipObject(
      [...CHECKPOINTS],
      results.map(result => result.score),
    ),
    notes: results.flatMap(result => result.notes),
  };
}
