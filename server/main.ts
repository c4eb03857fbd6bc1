import { createSmtpMailer } from './auth/mailer';
import { refusingPurchaseVerifier } from './billing/purchaseVerifier';
import { explainBusyPort, runCommand, waitForShutdownSignal } from './command';
import { createServer } from './createServer';
import { openDatabase } from './db/openDatabase';
import { parseEnvironment, serverEnvironmentSchema } from './environment';
import { createLogger } from './logger';

runCommand(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  const database = await openDatabase(environment.DATABASE_URL, logger);
  const server = await createServer({
    database,
    logger,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    getNow: () => new Date(),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    purchaseVerifier: refusingPurchaseVerifier,
    tokenSecret: environment.TOKEN_SECRET,
    allowedOrigins: environment.ALLOWED_ORIGINS,
    trustedProxies: environment.TRUSTED_PROXIES,
    maxAccountRequestsPerMinute: environment.ACCOUNT_REQUESTS_PER_MINUTE,
  });

  const { HOST: host, PORT: port } = environment;
  await explainBusyPort(server.listen({ host, port }), port, 'PORT');
  await waitForShutdownSignal();
  logger.info('Shutting down once the work in flight has finished');
  await server.close();
  await database.$client.end();
});
