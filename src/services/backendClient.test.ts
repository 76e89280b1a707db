import type {RequestListener} from 'node:http';
import {type LocalServer, startLocalServer} from '../../dev/server/loopback';
import {launchPhone} from '../../dev/simulators/simulatedPhone';

let server: LocalServer;

afterEach(() => server.stopServer());

async function getRequestError(listener: RequestListener, options = {}) {
  server = await startLocalServer(listener);
  const {runtime} = await launchPhone({serverUrl: server.url});
  return runtime.backend
    .sendRequest({url: '/', ...options})
    .catch(error => error);
}

it('reports a timeout as unreachable', async () => {
  const error = await getRequestError(() => {}, {timeout: 20});

  expect(error.code).toBe('unreachable');
});

it.each([
  [404, true],
  [502, true],
  [413, false],
])("gives a proxy's %i page isTransient %s", async (status, expected) => {
  const error = await getRequestError((_request, response) =>
    response
      .writeHead(status, {'Content-Type': 'text/html'})
      .end('<h1>Error</h1>'),
  );

  expect(error.isTransient).toBe(expected);
});

it('reads the error code of a binary download', async () => {
  const error = await getRequestError(
    (_request, response) =>
      response
        .writeHead(403, {'Content-Type': 'application/json'})
        .end('{"error": {"code": "tierRequired"}}'),
    {responseType: 'arraybuffer'},
  );

  expect(error.code).toBe('tierRequired');
});
