import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import type {TestUser} from '../../../dev/server/testServer';
import {
  connectService,
  requestConsent,
} from '../../__tests__/support/connectService';

const CONTENT = Buffer.from('FIT content');
const TOKEN_LIFETIME_S = 6 * 3600;

const server = setUpTestServer();
let user: TestUser;
let service;

beforeEach(async () => {
  user = await server.createUser();
  service = server.standIns.fitnessService;
  service.uploads = [];
  service.uploadErrorStatus = undefined;
});

function completeConnection(callbackQuery: string, {client} = user) {
  return client.post('/services/connections').send({callbackQuery});
}

function uploadActivity(activityId = 'ride-1', name = 'Morning ride') {
  return user.client
    .put(`/services/trailbook/activities/${activityId}`)
    .query({name})
    .type('application/vnd.ant.fit')
    .send(CONTENT);
}

async function fetchIsConnected() {
  return (await user.client.get('/services')).body.services[0].isConnected;
}

describe('connecting', () => {
  it('lists only public fields without a session', async () => {
    expect((await server.client.get('/services')).body).toEqual({
      services: [{id: 'trailbook', name: 'Trailbook', isConnected: false}],
    });
  });

  it('redirects the callback to the deep link', async () => {
    const {headers} = await server.client.get(
      '/services/callback?code=a&state=b',
    );

    expect(headers.location).toBe(
      'switchback://services/callback?code=a&state=b',
    );
  });

  it('connects after consent', async () => {
    await connectService(server, user);

    expect(await fetchIsConnected()).toBe(true);
  });

  it('reports a denied consent', async () => {
    const {body} = await completeConnection(
      await requestConsent(server, user, 'deny'),
    );

    expect(body.error.code).toBe('accessDenied');
  });

  it('accepts a state only once', async () => {
    const query = await requestConsent(server, user);
    await completeConnection(query);

    expect((await completeConnection(query)).body.error.code).toBe(
      'invalidState',
    );
  });

  it('refuses a state after 15 minutes', async () => {
    const query = await requestConsent(server, user);
    server.advanceTime(15 * 60);

    expect((await completeConnection(query)).body.error.code).toBe(
      'invalidState',
    );
  });

  it("refuses another account's state", async () => {
    const query = await requestConsent(server, await server.createUser());

    expect((await completeConnection(query)).body.error.code).toBe(
      'invalidState',
    );
  });

  it('refuses a code that was issued for another code verifier', async () => {
    const first = new URLSearchParams(await requestConsent(server, user));
    const second = new URLSearchParams(await requestConsent(server, user));
    second.set('code', first.get('code'));

    const {body} = await completeConnection(String(second));

    expect(body.error.code).toBe('authorizationFailed');
  });

  it('refuses an upload without a connection', async () => {
    expect((await uploadActivity()).body.error.code).toBe('notConnected');
  });
});

describe('with a connection', () => {
  beforeEach(() => connectService(server, user));

  it('stores the tokens encrypted', async () => {
    const accessToken = [...service.authorizationServer.accessTokens].at(-1);

    const {rows} = await server.dependencies.database.query(
      'SELECT encrypted_tokens FROM service_connections WHERE account_id = $1',
      [user.account.id],
    );

    expect(rows[0].encrypted_tokens.includes(accessToken)).toBe(false);
  });

  it('uploads the file with the configured form fields', async () => {
    await uploadActivity('ride-1', 'Tom & Jerry $& <3');

    expect(service.uploads).toEqual([
      {fields: {data_type: 'fit', name: 'Tom & Jerry $& <3'}, content: CONTENT},
    ]);
  });

  it('sends a repeated upload once', async () => {
    await uploadActivity();

    await uploadActivity().expect(204);

    expect(service.uploads).toHaveLength(1);
  });

  it('sends concurrent uploads of one activity once', async () => {
    await Promise.all([uploadActivity(), uploadActivity(), uploadActivity()]);

    expect(service.uploads).toHaveLength(1);
  });

  it('refreshes a rotating token once for concurrent uploads', async () => {
    server.advanceTime(TOKEN_LIFETIME_S);
    service.authorizationServer.accessTokens.clear();

    await Promise.all(
      ['a', 'b', 'c'].map(id => uploadActivity(id).expect(204)),
    );

    expect(service.authorizationServer.accessTokens.size).toBe(1);
  });

  it('refreshes a token that the service rejects before its expiry', async () => {
    service.authorizationServer.accessTokens.clear();

    expect((await uploadActivity()).status).toBe(204);
  });

  it('drops a connection that was revoked on the service', async () => {
    service.authorizationServer.accessTokens.clear();
    service.authorizationServer.refreshTokens.clear();

    await uploadActivity().expect(409);

    expect(await fetchIsConnected()).toBe(false);
  });

  it("keeps a connection while the operator's client secret is wrong", async () => {
    const [configuration] = server.dependencies.configuration.FITNESS_SERVICES;
    const secret = jest.replaceProperty(configuration, 'clientSecret', 'wrong');
    service.authorizationServer.accessTokens.clear();

    await uploadActivity();
    secret.restore();

    expect(await fetchIsConnected()).toBe(true);
  });

  it.each([
    [400, 422],
    [409, 204],
    [429, 429],
    [500, 502],
  ])(
    "converts the service's status %i to %i",
    async (status, expectedStatus) => {
      service.uploadErrorStatus = status;

      expect((await uploadActivity()).status).toBe(expectedStatus);
    },
  );

  it('sends an upload again after a failure', async () => {
    service.uploadErrorStatus = 500;
    await uploadActivity();
    service.uploadErrorStatus = undefined;

    await uploadActivity();

    expect(service.uploads).toHaveLength(1);
  });

  it('disconnects', async () => {
    await user.client.delete('/services/trailbook/connection');

    expect(await fetchIsConnected()).toBe(false);
  });

  it('revokes the refresh token on disconnection', async () => {
    const {refreshTokens} = service.authorizationServer;
    const refreshToken = [...refreshTokens].at(-1);

    await user.client.delete('/services/trailbook/connection');

    expect(refreshTokens).not.toContain(refreshToken);
  });
});
