import {TestServer, type TestServerOptions} from '../../dev/server/testServer';

/**
 * Runs the real server, on its own database, for the tests of one file or block.
 * A phone reaches it with `launchPhone({serverUrl: server.url})`.
 */
export function setUpTestServer(options?: TestServerOptions) {
  const server = new TestServer(options);
  beforeAll(() => server.setUp());
  afterAll(() => server.tearDown());
  return server;
}
