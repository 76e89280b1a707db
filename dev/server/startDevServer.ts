import type {Logger} from 'pino';
import {
  configurationSchema,
  type Environment,
  parseEnvironment,
} from '../../server/src/configuration';
import {type ServerOptions, SYSTEM_CLOCK} from '../../server/src/dependencies';
import {type RunningServer, startServer} from '../../server/src/startServer';
import {createDevApp} from './devApp';
import {fakeReceiptVerifier} from './fakeReceiptVerifier';
import {createDevEnvironment, type StandIns} from './standIns';

export interface DevServerOptions extends Partial<
  Omit<ServerOptions, 'configuration'>
> {
  /** Takes precedence over the variables that name the stand-ins. */
  environment: Environment;
  logger: Logger;
  standIns: StandIns;
}

/** Starts the server as `npm run dev` and the tests use it. */
export function startDevServer({
  clock = SYSTEM_CLOCK,
  environment,
  standIns,
  ...options
}: DevServerOptions): Promise<RunningServer> {
  const configuration = parseEnvironment(configurationSchema, {
    ...createDevEnvironment(standIns),
    ...environment,
  });
  return startServer(
    {
      clock,
      configuration,
      receiptVerifiers: {appStore: fakeReceiptVerifier},
      ...options,
    },
    dependencies => createDevApp(dependencies, standIns),
  );
}
