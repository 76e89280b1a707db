import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo, Server} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LocalServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Returns the port that the operating system chose. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Serves a stand-in for an outside HTTP service. */
export async function startLocalServer(
  listener: RequestListener,
): Promise<LocalServer> {
  const server = createServer(listener);
  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnFreePort(server)}`,
    async stopServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
