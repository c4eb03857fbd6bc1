import { round } from 'es-toolkit';
import { linearRegression, linearRegressionLine } from 'simple-statistics';
import type { NumberRange } from '../protocol/primitives';

/** Removes floating-point noise, so that collinear marks have a curvature of exactly 0. */
const FIT_DECIMALS = 10;

export interface MarkPoint {
  distanceM: number;
  mark: number;
}

export interface MarkFit {
  markedRangeM: NumberRange;
  getMark(distanceM: number): number;
  /** Whether the slope at `distanceM` opposes the slope at the middle of the marks. */
  isReversed(distanceM: number): boolean;
}

type Sample = [x: number, y: number];

/** The x² coefficient: the regression of y on the part of x² that no line explains (Frisch-Waugh). */
function calculateCurvature(samples: Sample[]): number {
  const getLinearPart = linearRegressionLine(
    linearRegression(samples.map(([x]) => [x, x * x])),
  );
  return linearRegression(
    samples.map(([x, y]) => [x * x - getLinearPart(x), y]),
  ).m;
}

/** A least-squares polynomial. `marks` must hold more distinct distances than `degree`. */
export function fitMarks(marks: readonly MarkPoint[], degree: 1 | 2): MarkFit {
  const distancesM = marks.map(point => point.distanceM);
  const min = Math.min(...distancesM);
  const max = Math.max(...distancesM);
  // On [-1, 1], the fit is well conditioned and `slope` is the slope at the middle of the marks.
  const normalizeDistance = (distanceM: number) =>
    (2 * distanceM - min - max) / (max - min);
  const samples = marks.map(({ distanceM, mark }): Sample => [
    normalizeDistance(distanceM),
    mark,
  ]);
  const curvature =
    degree === 2 ? round(calculateCurvature(samples), FIT_DECIMALS) : 0;
  const { m: slope, b: intercept } = linearRegression(
    samples.map(([x, y]) => [x, y - curvature * x * x]),
  );

  function getMark(distanceM: number): number {
    const x = normalizeDistance(distanceM);
    return round(intercept + slope * x + curvature * x * x, FIT_DECIMALS);
  }

  function isReversed(distanceM: number): boolean {
    const localSlope = slope + 2 * curvature * normalizeDistance(distanceM);
    return curvature !== 0 && round(slope, FIT_DECIMALS) * localSlope <= 0;
  }

  return { markedRangeM: { min, max }, getMark, isReversed };
}
