import { createHmac } from 'node:crypto';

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
