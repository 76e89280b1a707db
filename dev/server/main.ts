// The entry point of the dev server: the production app with local stand-ins and test logins.
import {parseArgs} from 'node:util';
import {createLogger} from '../../server/src/createLogger';
import {waitForTerminationSignal} from '../../server/src/startServer';
import {ensureDevRegion} from '../region/ensureDevRegion';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  DatabaseUnreachableError,
  DEV_DATABASE_URL,
  dropDatabase,
} from './databases';
import {installDemoSegments} from './installDemoSegments';
import {startStandIns, stopStandIns} from './standIns';
import {startDevServer} from './startDevServer';

async function serveUntilTerminated(databaseUrl: string): Promise<void> {
  await ensureDevRegion(databaseUrl);
  const url = `http://localhost:${process.env.PORT ?? 4000}`;
  const standIns = await startStandIns();
  const server = await startDevServer({
    environment: {PUBLIC_URL: url, ...process.env, DATABASE_URL: databaseUrl},
    logger: createLogger('warn'),
    standIns,
  });
  await installDemoSegments(server.dependencies);
  console.log(`Dev server: ${url}\nSign-in codes: ${url}/dev/inbox`);
  await waitForTerminationSignal();
  await server.stopServer();
  await stopStandIns(standIns);
}

async function runDevServer(): Promise<void> {
  const {values} = parseArgs({
    options: {'temporary-database': {type: 'boolean'}},
  });
  if (values['temporary-database']) {
    const url = await createTemporaryDatabase();
    await serveUntilTerminated(url).finally(() => dropDatabase(url));
  } else {
    await createDatabaseIfMissing(DEV_DATABASE_URL);
    await serveUntilTerminated(DEV_DATABASE_URL);
  }
}

runDevServer().catch(error => {
  if (!(error instanceof DatabaseUnreachableError)) {
    throw error;
  }
  // Exit code 0 keeps Metro and the preview running.
  console.error(`${error.message}\nUntil then, the app runs offline.`);
});
