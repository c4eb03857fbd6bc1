import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { emailSchema } from '../core/protocol/auth';
import { grantPremium } from '../server/billing/premium';
import { CommandError } from '../server/command';
import { runDatabaseCommand } from '../server/db/openDatabase';
import { accounts } from '../server/db/schema/accounts';
import { profiles } from '../server/db/schema/profiles';

const MAX_DAY_COUNT = 3650;

const argumentsSchema = z.tuple([
  emailSchema,
  z.coerce.number().int().min(1).max(MAX_DAY_COUNT),
]);

runDatabaseCommand(async database => {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) {
    throw new CommandError(
      `Usage: npm run grant-premium -- EMAIL DAYS, with DAYS from 1 to ${MAX_DAY_COUNT}.`,
    );
  }
  const [email, dayCount] = data;
  const [account] = await database
    .select({ id: accounts.id })
    .from(accounts)
    .innerJoin(profiles, eq(profiles.ownerId, accounts.id))
    .where(eq(accounts.email, email));
  if (!account)
    throw new CommandError(`No account of ${email} has finished onboarding.`);

  const premiumUntil = await grantPremium(
    database,
    account.id,
    dayCount,
    new Date(),
  );
  console.log(`${email} has premium until ${premiumUntil}.`);
});
