import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { DAY_MS } from '../../core/durations';
import type { ClientFieldsOf } from '../../core/protocol/entities/registry';
import { createRandomGenerator } from '../../core/random';
import type { RoundFormat } from '../../core/scoring';
import { upsertAccount } from '../../server/auth/sessions';
import { grantPremium } from '../../server/billing/premium';
import { accounts } from '../../server/db/schema/accounts';
import type { BaseDependencies } from '../../server/dependencies';
import { upsertRecord } from '../../server/sync/recordOperations';
import { writeRecords } from '../../server/sync/writeRecords';
import { DEMO_ARCHERS, type DemoArcher } from './demoArchers';
import { saveRounds } from './saveRounds';
import { seedDashboard } from './seedDashboard';
import { seedGarage } from './seedGarage';
import { seedMental } from './seedMental';
import { seedTraining } from './seedTraining';
import { simulateRound, type SimulatedRound } from './simulateRound';

/** Creates an account that has finished onboarding, and returns its id. */
export async function createArcher(
  dependencies: BaseDependencies,
  email: string,
  profile: ClientFieldsOf<'profile'>,
): Promise<string> {
  const accountId = await upsertAccount(dependencies, email);
  await writeRecords(dependencies.database, accountId, writer =>
    upsertRecord(writer, 'profile', accountId, profile),
  );
  return accountId;
}

/** The archer's rounds, oldest first, ending yesterday. */
export function simulateHistory(
  archer: DemoArcher,
  now: Date,
  setupId: string | null = null,
): SimulatedRound[] {
  const { roundCount, dayCount, formats, input, model, initialSpreadFactor } =
    archer;
  const random = createRandomGenerator(roundCount);
  return range(roundCount)
    .reverse()
    .map(roundsAgo => {
      const age = roundsAgo / roundCount;
      const spreadFactor = 1 + (initialSpreadFactor - 1) * age;
      return simulateRound(random, {
        format: formats[roundsAgo % formats.length] as RoundFormat,
        model: {
          ...model,
          sigmaX: model.sigmaX * spreadFactor,
          sigmaY: model.sigmaY * spreadFactor,
        },
        startedAt: new Date(now.getTime() - (1 + age * dayCount) * DAY_MS),
        input,
        setupId,
      });
    });
}

/** Creates each demo account that does not exist yet. */
export async function seedDemoAccounts(
  dependencies: BaseDependencies,
): Promise<void> {
  const { database, getNow } = dependencies;
  for (const archer of DEMO_ARCHERS) {
    if (await database.$count(accounts, eq(accounts.email, archer.email)))
      continue;
    const accountId = await createArcher(
      dependencies,
      archer.email,
      archer.profile,
    );
    if (archer.isPremium)
      await grantPremium(database, accountId, 365, getNow());
    const setupId = await seedGarage(dependencies, accountId, archer);
    await saveRounds(
      database,
      accountId,
      simulateHistory(archer, getNow(), setupId),
    );
    await seedDashboard(dependencies, accountId, archer);
    await seedTraining(dependencies, accountId, archer);
    await seedMental(dependencies, accountId, archer);
  }
}
