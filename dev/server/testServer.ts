import supertest from 'supertest';
import type {SignInResponse} from '../../contract/accounts';
import {createLogger} from '../../server/src/createLogger';
import type {ServerDependencies} from '../../server/src/dependencies';
import type {RunningServer} from '../../server/src/startServer';
import {createTemporaryDatabase, dropDatabase} from './databases';
import {createTestSession, type TestLogin} from './devApp';
import {findFreePort, LOOPBACK_HOST} from './loopback';
import {type StandIns, startStandIns, stopStandIns} from './standIns';
import {type DevServerOptions, startDevServer} from './startDevServer';

export type TestServerOptions = Partial<
  Omit<DevServerOptions, 'clock' | 'logger' | 'standIns'>
>;

export interface TestUser extends SignInResponse {
  /** Sends the user's bearer token with each request. */
  client: supertest.Agent;
}

/**
 * The real server on a loopback port, for tests and benchmarks. It creates and
 * drops its own database, unless `environment.DATABASE_URL` names one.
 */
export class TestServer {
  url = '';
  databaseUrl = '';
  /** The JSON text of each log entry. */
  readonly logLines: string[] = [];
  standIns!: StandIns;
  private running?: RunningServer;
  private clockOffsetMs = 0;

  constructor(private readonly options: TestServerOptions = {}) {}

  get dependencies(): ServerDependencies {
    if (this.running === undefined) {
      throw new Error('The test server is not running');
    }
    return this.running.dependencies;
  }

  /** Sends requests without a bearer token. */
  get client(): supertest.Agent {
    return supertest.agent(this.url);
  }

  async setUp(): Promise<void> {
    this.databaseUrl =
      this.options.environment?.DATABASE_URL ??
      (await createTemporaryDatabase());
    this.standIns = await startStandIns();
    this.url = `http://${LOOPBACK_HOST}:${await findFreePort()}`;
    await this.startServer();
  }

  async tearDown(): Promise<void> {
    await this.stopServer();
    await stopStandIns(this.standIns);
    if (this.options.environment?.DATABASE_URL === undefined) {
      await dropDatabase(this.databaseUrl);
    }
  }

  /** After `stopServer`, starts again on the same port and database. */
  async startServer(): Promise<void> {
    this.running = await startDevServer({
      ...this.options,
      clock: {getTimeMs: () => Date.now() + this.clockOffsetMs},
      environment: {
        DATABASE_URL: this.databaseUrl,
        PORT: new URL(this.url).port,
        PUBLIC_URL: this.url,
        ...this.options.environment,
      },
      logger: createLogger('info', {write: line => this.logLines.push(line)}),
      standIns: this.standIns,
    });
  }

  async stopServer(): Promise<void> {
    await this.running?.stopServer();
    this.running = undefined;
  }

  /** Moves the server's clock. Timers and PostgreSQL's now() are unaffected. */
  advanceTime(durationS: number): void {
    this.clockOffsetMs += durationS * 1000;
  }

  async createUser(login?: TestLogin): Promise<TestUser> {
    const session = await createTestSession(this.dependencies, login);
    const client = this.client.auth(session.token, {type: 'bearer'});
    return {...session, client};
  }
}
