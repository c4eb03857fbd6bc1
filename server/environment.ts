import { z } from 'zod';
import { CommandError } from './command';

const listSchema = z
  .string()
  .default('')
  .transform(list => list.split(/[\s,]+/).filter(Boolean));

export const portSchema = z.coerce.number().int().min(0).max(65_535);

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().min(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export const workerEnvironmentSchema = databaseEnvironmentSchema.extend({
  MEDIA_DIRECTORY: z.string().min(1),
});

export const serverEnvironmentSchema = workerEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  ALLOWED_ORIGINS: listSchema,
  TRUSTED_PROXIES: listSchema,
  ACCOUNT_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(3000),
});

export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
): Environment {
  const result = schema.safeParse(process.env, {
    error: issue => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;
  const causes = result.error.issues.map(
    issue => `${issue.path.join('.')}: ${issue.message}`,
  );
  throw new CommandError(`Invalid environment. ${causes.join('; ')}`);
}
