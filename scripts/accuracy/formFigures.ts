import { median } from 'es-toolkit';
import { z } from 'zod';
import {
  cameraAngleSchema,
  CHECKPOINTS,
  type FormAnalysis,
  type Shot,
} from '../../core/formAnalysis';
import {
  BOW_TYPES,
  HANDEDNESS_VALUES,
} from '../../core/protocol/entities/profile';
import type { AccuracyFigure } from './accuracyReport';

/** 0.1 s, and the rounding of the labels. */
const RELEASE_TOLERANCE_SECONDS = 0.101;
/** Clips with this prefix show one elite archer from the chest side. */
const ELITE_SIDE_PREFIX = 'elite-side';

export const labelSchema = z.object({
  file: z.string(),
  isAnalysable: z.boolean(),
  view: cameraAngleSchema.nullable(),
  handedness: z.enum(HANDEDNESS_VALUES).nullable(),
  bowType: z.enum(BOW_TYPES).nullable(),
  shots: z.array(
    z.object({
      anchorTimeSeconds: z.number().nullable(),
      releaseTimeSeconds: z.number().nullable(),
    }),
  ),
});
export type Label = z.infer<typeof labelSchema>;

export interface Outcome {
  label: Label;
  /** Null for a refused clip. */
  analysis: FormAnalysis | null;
}

function createFractionFigure(
  name: string,
  results: boolean[],
  description: string,
  isMet: (fraction: number) => boolean,
): AccuracyFigure {
  const count = results.filter(Boolean).length;
  return {
    name,
    measured: `${count} of ${results.length}`,
    target:
      results.length > 0
        ? { description, isMet: isMet(count / results.length) }
        : undefined,
  };
}

function isSameRelease(
  shot: Shot,
  { releaseTimeSeconds }: Label['shots'][number],
): boolean {
  return (
    releaseTimeSeconds !== null &&
    Math.abs(shot.releaseTimeSeconds - releaseTimeSeconds) <=
      RELEASE_TOLERANCE_SECONDS
  );
}

export function measureDetection(outcomes: Outcome[]): AccuracyFigure[] {
  const clips = outcomes.map(({ label, analysis }) => ({
    label,
    found: analysis?.shots ?? [],
    expected: label.shots.filter(
      shot => label.isAnalysable && shot.releaseTimeSeconds !== null,
    ),
  }));
  const detections = clips.flatMap(({ found, expected }) =>
    found.map(shot => ({
      ...shot,
      match: expected.find(labelledShot => isSameRelease(shot, labelledShot)),
    })),
  );
  const anchorErrors = detections.flatMap(({ anchorTimeSeconds, match }) =>
    anchorTimeSeconds !== null && match && match.anchorTimeSeconds !== null
      ? Math.abs(anchorTimeSeconds - match.anchorTimeSeconds)
      : [],
  );
  return [
    createFractionFigure(
      'Releases found within 0.1 s',
      clips.flatMap(({ found, expected }) =>
        expected.map(labelledShot =>
          found.some(shot => isSameRelease(shot, labelledShot)),
        ),
      ),
      'at least 80%',
      fraction => fraction >= 0.8,
    ),
    createFractionFigure(
      'Wrong releases marked certain',
      detections.map(shot => shot.isReleaseCertain && !shot.match),
      'none',
      fraction => fraction === 0,
    ),
    createFractionFigure(
      'Releases marked uncertain',
      detections.map(shot => !shot.isReleaseCertain),
      'at most 30%',
      fraction => fraction <= 0.3,
    ),
    createFractionFigure(
      'Negative and out-of-frame clips refused',
      clips
        .filter(({ label }) => !label.isAnalysable)
        .map(({ found }) => found.length === 0),
      'all',
      fraction => fraction === 1,
    ),
    createFractionFigure(
      'Let-downs counted as shots',
      clips
        .filter(({ label }) =>
          label.shots.some(shot => shot.releaseTimeSeconds === null),
        )
        .map(({ found, expected }) =>
          found.some(
            shot =>
              !expected.some(labelledShot => isSameRelease(shot, labelledShot)),
          ),
        ),
      'none',
      fraction => fraction === 0,
    ),
    {
      name: 'Median error of anchor times',
      measured: `${median(anchorErrors).toFixed(2)} s`,
    },
  ];
}

/** A checkpoint that only one clip of a pair scores counts with its whole score. */
export function createDifferenceFigure(
  name: string,
  pairs: [Outcome, Outcome][],
  limit: number,
): AccuracyFigure {
  const differences = pairs.flatMap(([first, second]) =>
    CHECKPOINTS.map(checkpoint =>
      Math.abs(
        (first.analysis?.scores[checkpoint] ?? 0) -
          (second.analysis?.scores[checkpoint] ?? 0),
      ),
    ),
  );
  const largest = Math.max(0, ...differences);
  return {
    name,
    measured: `${largest} points (pairs: ${pairs.length})`,
    target: { description: `at most ${limit}`, isMet: largest <= limit },
  };
}

export function measureEliteScores(outcomes: Outcome[]): AccuracyFigure[] {
  const elite = outcomes.filter(({ label }) =>
    label.file.startsWith(ELITE_SIDE_PREFIX),
  );
  if (elite.length === 0) return [];
  const lowest = Math.min(
    ...elite.flatMap(({ analysis }) =>
      CHECKPOINTS.map(checkpoint => analysis?.scores[checkpoint] ?? 0),
    ),
  );
  return [
    {
      name: 'Lowest checkpoint in elite side views',
      measured: String(lowest),
      target: { description: 'at least 70', isMet: lowest >= 70 },
    },
    createDifferenceFigure(
      'Largest difference between clips of one elite archer',
      elite.flatMap((first, index) =>
        elite
          .slice(index + 1)
          .map((second): [Outcome, Outcome] => [first, second]),
      ),
      10,
    ),
  ];
}
