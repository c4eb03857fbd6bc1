import { randomUUID } from 'node:crypto';
import type { ClientFieldsOf } from '../../core/protocol/entities/registry';
import { grantPremium } from '../../server/billing/premium';
import type { BaseDependencies } from '../../server/dependencies';
import { createArcher } from '../demo/seedDemoAccounts';

export const TEST_PROFILE: ClientFieldsOf<'profile'> = {
  name: 'Robin Fletcher',
  bowType: 'recurve',
  level: 'club',
  handedness: 'right',
  role: 'archer',
  units: 'metric',
};

export function generateEmail(): string {
  return `${randomUUID()}@example.test`;
}

export type TestAccountOptions = Partial<ClientFieldsOf<'profile'>> & {
  isPremium?: boolean;
};

/** Creates an empty account that has finished onboarding. */
export async function createTestAccount(
  dependencies: BaseDependencies,
  { isPremium, ...profile }: TestAccountOptions = {},
) {
  const email = generateEmail();
  const accountId = await createArcher(dependencies, email, {
    ...TEST_PROFILE,
    ...profile,
  });
  const { database, getNow } = dependencies;
  if (isPremium) await grantPremium(database, accountId, 365, getNow());
  return { email, accountId };
}
