import {once, setMaxListeners} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import {createApp} from './createApp';
import {openDatabase} from './database/openDatabase';
import type {ServerDependencies, ServerOptions} from './dependencies';
import {scheduleMaintenance} from './scheduleMaintenance';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than the 60 s for which common proxies keep an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  dependencies: ServerDependencies;
  /** Lets requests in progress finish, for at most 10 s. */
  stopServer(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  // close() ends only the connections that are idle when it is called.
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(timeout);
  clearInterval(idleCheck);
}

/** Migrates the database, then listens. */
export async function startServer(
  options: ServerOptions,
  createListener: (
    dependencies: ServerDependencies,
  ) => RequestListener = createApp,
): Promise<RunningServer> {
  const {DATABASE_URL, HOST, PORT} = options.configuration;
  const database = await openDatabase(DATABASE_URL, options.logger);
  const shutdown = new AbortController();
  setMaxListeners(Infinity, shutdown.signal);
  const dependencies = {...options, database, shutdownSignal: shutdown.signal};
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createListener(dependencies),
  );
  await once(server.listen(PORT, HOST), 'listening');
  scheduleMaintenance(dependencies);
  return {
    dependencies,
    async stopServer() {
      shutdown.abort();
      await closeHttpServer(server);
      await database.end();
    },
  };
}

/** Later signals are ignored, because npm forwards the one that the terminal also delivers. */
export function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
