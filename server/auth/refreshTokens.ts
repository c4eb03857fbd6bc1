import { randomBytes } from 'node:crypto';
import { range } from 'es-toolkit';
import { calculateHmac, isEqualInConstantTime } from './hmac';

/** At one rotation in 15 minutes, 10 days of uninterrupted use. */
const MAX_PREDECESSOR_COUNT = 1000;

// A refresh token is `seed.generation.signature`. The tokens of one session share the seed.

function formatToken(
  tokenSecret: string,
  seed: string,
  generation: number,
): string {
  const payload = `${seed}.${generation}`;
  return `${payload}.${calculateHmac(tokenSecret, 'refreshTokenSignature', payload)}`;
}

function parseToken(refreshToken: string) {
  const [seed = '', generation] = refreshToken.split('.');
  return { seed, generation: Number(generation) };
}

export function hashRefreshToken(
  tokenSecret: string,
  refreshToken: string,
): string {
  return calculateHmac(tokenSecret, 'refreshToken', refreshToken);
}

export function createRefreshToken(tokenSecret: string): string {
  return formatToken(tokenSecret, randomBytes(32).toString('base64url'), 0);
}

export function getSuccessor(
  tokenSecret: string,
  refreshToken: string,
): string {
  const { seed, generation } = parseToken(refreshToken);
  return formatToken(tokenSecret, seed, generation + 1);
}

/** The hashes of the latest tokens that preceded `refreshToken`; none if this server did not issue it. */
export function listPredecessorHashes(
  tokenSecret: string,
  refreshToken: string,
): string[] {
  const { seed, generation } = parseToken(refreshToken);
  if (
    !isEqualInConstantTime(
      refreshToken,
      formatToken(tokenSecret, seed, generation),
    )
  )
    return [];
  return range(Math.max(0, generation - MAX_PREDECESSOR_COUNT), generation).map(
    earlierGeneration =>
      hashRefreshToken(
        tokenSecret,
        formatToken(tokenSecret, seed, earlierGeneration),
      ),
  );
}
