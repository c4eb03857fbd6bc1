import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getOffsetTimestamp, MINUTE_MS } from '../../core/durations';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../core/protocol/auth';
import { ServiceError } from '../../core/protocol/errors';
import { signInCodes } from '../db/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { calculateHmac } from './hmac';

const MAX_ATTEMPT_COUNT = 5;

function hashCode(tokenSecret: string, email: string, code: string): string {
  return calculateHmac(tokenSecret, 'signInCode', `${email}:${code}`);
}

/** Mails a new code to `email`. Once sent, it replaces any earlier one. */
export async function sendSignInCode(
  { database, mailer, logger, tokenSecret, getNow }: ServerDependencies,
  email: string,
): Promise<void> {
  const code = randomInt(10 ** SIGN_IN_CODE_LENGTH)
    .toString()
    .padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Nockline sign-in code`,
      text: [
        `Your Nockline sign-in code is ${code}.`,
        `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
      ].join('\n\n'),
    });
  } catch (error) {
    // Only the code is logged: an SMTP error message can quote the recipient.
    const { code: errorCode } = error as NodeJS.ErrnoException;
    logger.error({ errorCode }, 'SMTP delivery failed');
    throw new ServiceError('mail_unavailable', 'SMTP delivery failed');
  }

  const lifetimeMs = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  const row = {
    email,
    codeHash: hashCode(tokenSecret, email, code),
    attemptCount: 0,
    expiresAt: getOffsetTimestamp(getNow(), lifetimeMs),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Throws unless `code` is the current code of `email`; a code is redeemed at most once. */
export async function redeemSignInCode(
  { database, tokenSecret, getNow }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  const isCurrentCode = and(
    eq(signInCodes.email, email),
    gt(signInCodes.expiresAt, getNow().toISOString()),
  );
  // The attempt is counted before the comparison, so parallel guesses share the limit.
  const [attempt] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(isCurrentCode)
    .returning({ attemptCount: signInCodes.attemptCount });
  if (!attempt) {
    throw new ServiceError('code_expired', 'email has no unexpired code');
  }
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ServiceError(
      'too_many_attempts',
      `A code allows ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  const codeHash = hashCode(tokenSecret, email, code);
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(isCurrentCode, eq(signInCodes.codeHash, codeHash)));
  if (!rowCount) throw new ServiceError('wrong_code', 'code does not match');
}
