import times from 'lodash/times';
import uniqueId from 'lodash/uniqueId';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';

const server = setUpTestServer();
let email: string;

beforeEach(() => {
  email = `${uniqueId('rider')}@example.com`;
});

function postCodeRequest(address = email) {
  return server.client.post('/auth/request').send({email: address});
}

async function requestCode(address = email) {
  await postCodeRequest(address).expect(204);
  return server.standIns.inbox.findCode(email);
}

function verifyCode(code: string, address = email) {
  return server.client.post('/auth/verify').send({email: address, code});
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in', () => {
  it('exchanges the mailed code for a token that identifies the account', async () => {
    const {body} = await verifyCode(await requestCode());

    const response = await server.client
      .get('/me')
      .auth(body.token, {type: 'bearer'});

    expect(response.body).toMatchObject({email, tier: 'free'});
  });

  it.each([
    ['case', () => email.toUpperCase()],
    ['surrounding spaces', () => `\u00a0 ${email} `],
  ])('ignores the %s of an address', async (_name, getVariant) => {
    const {account} = await server.createUser({email});

    const {body} = await verifyCode(
      await requestCode(getVariant()),
      getVariant(),
    );

    expect(body.account.id).toBe(account.id);
  });

  it.each([
    [570, 200],
    [600, 400],
  ])('answers a code that is %i s old with %i', async (ageS, expected) => {
    const code = await requestCode();

    server.advanceTime(ageS);

    expect((await verifyCode(code)).status).toBe(expected);
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all(times(5, () => verifyCode(code)));

    expect(responses.filter(({ok}) => ok)).toHaveLength(1);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'answers the right code after %i wrong ones with %i',
    async (attemptCount, expected) => {
      const code = await requestCode();

      await Promise.all(
        times(attemptCount, () => verifyCode(getWrongCode(code))),
      );

      expect((await verifyCode(code)).status).toBe(expected);
    },
  );

  it('rejects a code for another address', async () => {
    const response = await verifyCode(await requestCode(), 'other@example.com');

    expect(response.body.error.code).toBe('invalidCode');
  });

  it('rejects a code after a newer one was sent', async () => {
    const oldCode = await requestCode();
    await requestCode();

    expect((await verifyCode(oldCode)).status).toBe(400);
  });

  it('refuses a sixth code within an hour', async () => {
    await Promise.all(times(5, () => requestCode()));

    const response = await postCodeRequest(email.toUpperCase());

    expect(response.status).toBe(429);
  });

  it('sends codes again after an hour', async () => {
    await Promise.all(times(6, () => postCodeRequest()));

    server.advanceTime(3600);

    expect((await postCodeRequest()).status).toBe(204);
  });

  it('does not reveal whether an account exists', async () => {
    const readReplies = async () => {
      const request = await postCodeRequest();
      const code = getWrongCode(server.standIns.inbox.findCode(email));
      const verification = await verifyCode(code);
      return [request, verification].map(({status, text}) => ({status, text}));
    };
    const repliesWithoutAccount = await readReplies();

    await server.createUser({email});

    expect(await readReplies()).toEqual(repliesWithoutAccount);
  });

  it.each([
    '',
    'rider',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
    null,
    {},
    ['a@example.com'],
    5,
  ])('rejects the address %j', async address => {
    const response = await postCodeRequest(address);

    expect(response.body.error.code).toBe('invalidRequest');
  });
});

describe('stored secrets', () => {
  async function readTableText(table: string) {
    const {rows} = await server.dependencies.database.query(`TABLE ${table}`);
    return rows.flatMap(row => Object.values(row).map(String)).join();
  }

  it('stores no code in plain text', async () => {
    const code = await requestCode();

    expect(await readTableText('sign_in_codes')).not.toContain(code);
  });

  it('stores no token in plain text', async () => {
    const {token} = await server.createUser();

    expect(await readTableText('sessions')).not.toContain(token);
  });

  it('logs no credential of a sign-in', async () => {
    const code = await requestCode();
    const {body} = await verifyCode(code);

    expect(server.logLines.join()).not.toMatch(
      new RegExp(`${email}|${body.token}|"${code}"`),
    );
  });
});

describe('sessions', () => {
  const DAY_S = 86_400;

  it.each(['', 'Bearer unknown', 'Basic abc'])(
    'answers the authorization "%s" with 401',
    async header => {
      const response = await server.client
        .get('/me')
        .set('Authorization', header);

      expect(response.status).toBe(401);
    },
  );

  it('rejects a token after sign-out', async () => {
    const {client} = await server.createUser();

    await client.delete('/auth/session');

    expect((await client.get('/me')).status).toBe(401);
  });

  it("keeps another phone's session after sign-out", async () => {
    const firstPhone = await server.createUser({email});
    const secondPhone = await server.createUser({email});

    await firstPhone.client.delete('/auth/session');

    expect((await secondPhone.client.get('/me')).status).toBe(200);
  });

  it('expires a session that is unused for a year', async () => {
    const {client} = await server.createUser();

    server.advanceTime(366 * DAY_S);

    expect((await client.get('/me')).status).toBe(401);
  });

  it('extends a session that is in use', async () => {
    const {client} = await server.createUser();
    server.advanceTime(300 * DAY_S);
    await client.get('/me');

    server.advanceTime(300 * DAY_S);

    expect((await client.get('/me')).status).toBe(200);
  });
});

describe('account deletion', () => {
  it("ends another phone's session", async () => {
    const firstPhone = await server.createUser({email});
    const secondPhone = await server.createUser({email});

    await firstPhone.client.delete('/me').expect(204);

    expect((await secondPhone.client.get('/me')).status).toBe(401);
  });

  it('cascades to every table that has an account_id', async () => {
    const {rows} = await server.dependencies.database.query(
      `SELECT table_name FROM information_schema.columns
       WHERE table_schema = 'public' AND column_name = 'account_id' AND NOT EXISTS (
         SELECT FROM pg_constraint
         WHERE conrelid = to_regclass(table_name) AND ordinal_position = ANY (conkey) AND confdeltype = 'c'
       )`,
    );

    expect(rows).toEqual([]);
  });
});

describe('with an SMTP server that is down', () => {
  const isolatedServer = setUpTestServer();

  it('reports that no code was sent', async () => {
    await isolatedServer.standIns.inbox.stopServer();

    const {body} = await isolatedServer.client
      .post('/auth/request')
      .send({email});

    expect(body.error.code).toBe('mailFailed');
  });
});
