import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {Environment} from '../../server/src/configuration';
import {findFreePort, type LocalServer, LOOPBACK_HOST} from './loopback';
import {createDevEnvironment} from './standIns';
import type {TestServer} from './testServer';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export interface ServerProcess extends LocalServer {
  child: ChildProcess;
}

/** Runs `npm run server` on the database and stand-ins of a test server. */
export async function startServerProcess(
  {databaseUrl, standIns}: TestServer,
  environment: Environment = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn('npm', ['run', '--silent', 'server'], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...createDevEnvironment(standIns),
      DATABASE_URL: databaseUrl,
      NODE_ENV: 'production',
      PATH: process.env.PATH,
      PORT: String(port),
      PUBLIC_URL: url,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  // The first log entry reports that the server is listening.
  await once(child.stdout, 'data');
  return {
    url,
    child,
    async stopServer() {
      child.kill();
      await exit;
    },
  };
}
