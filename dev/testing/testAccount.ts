import { randomUUID } from 'node:crypto';
import type { ClientFieldsOf } from '../../core/protocol/entities/registry';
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

export type TestAccountOptions = Partial<ClientFieldsOf<'profile'>>;

/** Creates an empty account that has finished onboarding. */
export async function createTestAccount(
  dependencies: BaseDependencies,
  profile: TestAccountOptions = {},
) {
  const email = generateEmail();
  const accountId = await createArcher(dependencies, email, {
    ...TEST_PROFILE,
    ...profile,
  });
  return { email, accountId };
}
