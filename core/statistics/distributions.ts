import { errorFunction } from 'simple-statistics';

/** P(Z ≤ `z`) for a standard normal Z, to about 1e-7. */
export function calculateNormalCdf(z: number): number {
  return (1 + errorFunction(z / Math.SQRT2)) / 2;
}

/**
 * P(T ≤ `t`) for Student's t distribution. `degreesOfFreedom` must be a positive
 * integer, for which the integral is a finite series in cos θ.
 */
export function calculateStudentCdf(
  t: number,
  degreesOfFreedom: number,
): number {
  const angle = Math.atan(t / Math.sqrt(degreesOfFreedom));
  const cosine = Math.cos(angle);
  const firstPower = degreesOfFreedom % 2;
  let term = Math.sin(angle) * cosine ** firstPower;
  let series = 0;
  for (let power = firstPower; power <= degreesOfFreedom - 2; power += 2) {
    series += term;
    term *= (cosine * cosine * (power + 1)) / (power + 2);
  }
  return 0.5 + (firstPower === 1 ? (angle + series) / Math.PI : series / 2);
}

/** `difference` in standard errors. With no error, it is 0 or infinite instead of NaN. */
export function standardizeDifference(
  difference: number,
  standardError: number,
): number {
  return difference === 0 ? 0 : difference / standardError;
}
