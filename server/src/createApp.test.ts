import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import express, {type RequestHandler} from 'express';
import supertest from 'supertest';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../__tests__/support/waitUntil';
import {requireAccount} from './accounts/authentication';
import {createErrorHandler} from './http/errorHandler';
import {limitByIpAddress} from './http/rateLimit';

const server = setUpTestServer();

/** Sends a request through `middleware`, as a server behind one proxy would receive it. */
function sendThroughMiddleware(middleware: RequestHandler) {
  const app = express()
    .set('trust proxy', 1)
    .get('/', middleware, (_request, response) => response.end())
    .use(createErrorHandler(server.dependencies.logger));
  return supertest(app).get('/');
}

describe('errors', () => {
  it.each([
    ['an unknown route', '/unknown', '{}', 'notFound'],
    ['malformed JSON', '/auth/request', '{"email"', 'invalidRequest'],
    ['a missing body', '/auth/request', undefined, 'invalidRequest'],
    ['a body above 2 MB', '/auth/request', ' '.repeat(3e6), 'payloadTooLarge'],
  ])('answers %s in the error format', async (_name, path, body, code) => {
    const response = await server.client.post(path).type('json').send(body);

    expect(response.body).toEqual({error: {code, message: expect.any(String)}});
  });

  it('hides the details of an unexpected error', async () => {
    const {body} = await sendThroughMiddleware(() => {
      throw new Error('An internal detail');
    });

    expect(body.error).toEqual({
      code: 'internal',
      message: 'Internal server error',
    });
  });
});

it('logs the route pattern in place of the URL', async () => {
  await server.client.get('/activities/private-id/file');

  await waitUntil(() =>
    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      route: '/activities/:id/file',
      status: 401,
    }),
  );
});

it.each([
  ['free', 403],
  ['tier1', 200],
  ['tier2', 200],
])('answers a %s account on a Plus route with %i', async (tier, expected) => {
  const {token} = await server.createUser({tier});

  const response = await sendThroughMiddleware(
    requireAccount(server.dependencies, 'liveTracking'),
  ).auth(token, {type: 'bearer'});

  expect(response.status).toBe(expected);
});

describe('a limit of one request per IP address', () => {
  function sendFromAddress(forwardedFor: string) {
    const limit = {name: 'test', maxRequestCount: 1, windowS: 60};
    return sendThroughMiddleware(
      limitByIpAddress(server.dependencies, limit),
    ).set('X-Forwarded-For', forwardedFor);
  }

  beforeEach(() => server.advanceTime(60));

  it.each([
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '198.51.100.7, 192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ])(
    'after %s, answers %s with %i',
    async (firstAddress, secondAddress, expected) => {
      await sendFromAddress(firstAddress);

      expect((await sendFromAddress(secondAddress)).status).toBe(expected);
    },
  );

  it('persists across a restart', async () => {
    await sendFromAddress('192.0.2.1');

    await server.stopServer();
    await server.startServer();

    expect((await sendFromAddress('192.0.2.1')).status).toBe(429);
  });
});

it('recovers after PostgreSQL has closed its connections', async () => {
  await Promise.all([
    server.client.get('/health'),
    server.client.get('/health'),
  ]);

  await server.dependencies.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );

  await waitUntil(async () =>
    expect((await server.client.get('/health')).status).toBe(200),
  );
});

it('finishes an upload that is in progress at shutdown', async () => {
  const {token} = await server.createUser();
  const upload = createRequest(`${server.url}/activities/ride/file`, {
    method: 'PUT',
    headers: {Authorization: `Bearer ${token}`, Expect: '100-continue'},
  });
  await once(upload, 'continue');

  const shutdown = server.stopServer();
  const [response] = await once(upload.end('<gpx/>'), 'response');
  await shutdown;
  await server.startServer();

  expect(response.statusCode).toBe(200);
});
