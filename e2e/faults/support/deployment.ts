import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../../dev/server/databases';
import { startMailInbox } from '../../../dev/server/mailInbox';
import {
  createServerEnvironment,
  waitForServer,
} from '../../../dev/testing/serverProcess';
import { startScript } from '../../../dev/testing/subprocess';
import { createTestAccount } from '../../../dev/testing/testAccount';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { connectDatabase } from '../../../server/db/database';
import { migrateDatabase } from '../../../server/db/migrateDatabase';
import { createLogger } from '../../../server/logger';
import { HeadlessPhone } from './headlessPhone';
import { startTcpProxy } from './tcpProxy';

const APPLICATION_NAME = 'nockline-under-test';
const SERVER_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and application_name = '${APPLICATION_NAME}'`;

/** The socket address that `databaseUrl` and the PG* variables resolve to. */
function getDatabaseAddress(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  return path.isAbsolute(host)
    ? { path: path.join(host, `.s.PGSQL.${port}`) }
    : { host, port };
}

/** The production entry points on a temporary database, with a proxy before PostgreSQL and SMTP. */
export class Deployment {
  databaseUrl = generateTemporaryDatabaseUrl();
  processes = [];
  phones = [];
  proxies = [];

  static async createDeployment() {
    const deployment = new Deployment();
    await deployment.createResources();
    return deployment;
  }

  async createResources() {
    const logger = createLogger('silent');
    await createDatabaseIfMissing(this.databaseUrl);
    this.database = connectDatabase(this.databaseUrl, logger);
    await migrateDatabase(this.database, logger);
    this.directory = await mkdtemp(path.join(tmpdir(), 'nockline-faults-'));
    this.mediaDirectory = path.join(this.directory, 'media');
    await mkdir(this.mediaDirectory);
    this.inbox = await startMailInbox();

    const { hostname, port } = new URL(this.inbox.smtpUrl);
    this.smtpProxy = await this.startProxy(() => ({ host: hostname, port }));
    this.databaseProxy = await this.startProxy(() =>
      getDatabaseAddress(this.databaseUrl),
    );
    const proxiedUrl = new URL(this.databaseUrl);
    proxiedUrl.host = this.databaseProxy.host;
    proxiedUrl.search = `application_name=${APPLICATION_NAME}`;
    this.environment = {
      ...createServerEnvironment(
        proxiedUrl.href,
        this.mediaDirectory,
        `smtp://${this.smtpProxy.host}`,
      ),
      LOG_LEVEL: 'debug',
    };
  }

  async startProxy(getTarget) {
    const proxy = await startTcpProxy(getTarget);
    this.proxies.push(proxy);
    return proxy;
  }

  startProcess(scriptName, overrides = {}) {
    const subprocess = startScript(scriptName, {
      ...this.environment,
      ...overrides,
    });
    this.processes.push(subprocess);
    return subprocess;
  }

  /** An API behind a proxy, so that its `url` outlives a restart. */
  async startApi() {
    const api = {
      restartProcess: async () => {
        api.process = this.startProcess('server');
        const { url } = await waitForServer(api.process);
        api.port = Number(new URL(url).port);
        api.proxy.setAvailable(true);
        // Another process may take the port once this one has exited.
        api.process.exit.then(() => api.proxy.setAvailable(false));
      },
    };
    api.proxy = await this.startProxy(() => ({
      host: '127.0.0.1',
      port: api.port,
    }));
    api.url = `http://${api.proxy.host}`;
    await api.restartProcess();
    return api;
  }

  createAccount() {
    return createTestAccount(
      { database: this.database, getNow: () => new Date() },
      { isPremium: true },
    );
  }

  /** A phone that is signed out. */
  createPhone(api) {
    const phone = new HeadlessPhone(api.url, this.inbox);
    this.phones.push(phone);
    return phone;
  }

  /** A synced phone of `email`, or of a new premium account. */
  async openPhone(api, email = undefined) {
    const phone = this.createPhone(api);
    await phone.signIn(email ?? (await this.createAccount()).email);
    await phone.waitUntilSynced();
    // Connecting the socket starts one more sync.
    await phone.account.syncScheduler.syncNow();
    return phone;
  }

  closePhones() {
    for (const phone of this.phones.splice(0)) phone.stopApp();
  }

  async runQuery(text, values = []) {
    return (await this.database.$client.query(text, values)).rows;
  }

  async listStoredArrowValues(roundId) {
    const rows = await this.runQuery(
      'select arrows from ends where round_id = $1 and not is_deleted order by index, id',
      [roundId],
    );
    return rows.flatMap(row => row.arrows.map(arrow => arrow.value));
  }

  /**
   * Calls `startWrite`, and then `injectFault` while the server's write to `tableName` waits
   * for a lock. The fault therefore always occurs in the middle of that write.
   */
  async interruptWrite(tableName, startWrite, injectFault) {
    const client = await this.database.$client.connect();
    try {
      await client.query(`begin; lock table ${tableName} in share mode`);
      await startWrite();
      await waitUntil(async () => {
        const blockedRows = await this.runQuery(
          `select from ${SERVER_CONNECTIONS} and wait_event_type = 'Lock'`,
        );
        return blockedRows.length > 0;
      });
      await injectFault();
    } finally {
      client.release(true);
    }
  }

  terminateConnections() {
    return this.runQuery(
      `select pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`,
    );
  }

  /** Replaces the directory with a file, since permissions do not restrict root. */
  async setMediaWritable(isWritable) {
    const movedDirectory = `${this.mediaDirectory}.moved`;
    if (isWritable) {
      await rm(this.mediaDirectory);
      await rename(movedDirectory, this.mediaDirectory);
    } else {
      await rename(this.mediaDirectory, movedDirectory);
      await writeFile(this.mediaDirectory, '');
    }
  }

  async stopDeployment() {
    this.closePhones();
    await Promise.all(
      this.processes.map(subprocess => subprocess.sendSignal('SIGKILL')),
    );
    for (const proxy of this.proxies) proxy.stopProxy();
    await Promise.all([this.inbox.stop(), this.database.$client.end()]);
    await dropDatabase(this.databaseUrl);
    await rm(this.directory, { recursive: true });
  }
}
