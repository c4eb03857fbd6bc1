import { calculateHmac, isEqualInConstantTime } from './hmac';

/** States that the account of `email` has `accountId`. It grants no access. */
export function createAccountProof(
  tokenSecret: string,
  accountId: string,
  email: string,
): string {
  return `${accountId}.${calculateHmac(tokenSecret, 'accountProof', `${accountId}:${email}`)}`;
}

/** Returns the account id of `accountProof`, unless this server did not issue it for `email`. */
export function verifyAccountProof(
  tokenSecret: string,
  accountProof: string,
  email: string,
): string | undefined {
  const [accountId = ''] = accountProof.split('.');
  const expectedProof = createAccountProof(tokenSecret, accountId, email);
  return isEqualInConstantTime(accountProof, expectedProof)
    ? accountId
    : undefined;
}
