import { createHmac, timingSafeEqual } from 'node:crypto';

/** A keyed hash of `value`. `purpose` keeps the hashes of different uses unrelated. */
export function calculateHmac(
  secret: string,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', secret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

/** Takes the same time wherever the texts differ, so that it reveals nothing of a signature. */
export function isEqualInConstantTime(
  actual: string,
  expected: string,
): boolean {
  const [actualBytes, expectedBytes] = [
    Buffer.from(actual),
    Buffer.from(expected),
  ];
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes)
  );
}
