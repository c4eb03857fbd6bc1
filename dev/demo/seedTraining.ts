import type { BaseDependencies } from '../../server/dependencies';
import type { DemoArcher } from './demoArchers';

export const seedTraining: (
  dependencies: BaseDependencies,
  accountId: string,
  archer: DemoArcher,
) => Promise<void> = async () => {};
