import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {openViewer} from '../../../__tests__/support/openViewer';
import {
  createTemporaryDatabase,
  dropDatabase,
  runSql,
} from '../../../dev/server/databases';
import {TestServer} from '../../../dev/server/testServer';
import {decryptText} from '../services/encryption';

const DUMP_PATH = path.join(
  __dirname,
  '../../__tests__/fixtures/database-1.0.0.sql',
);
const DUMP_TIME_MS = Date.parse('2027-01-08T06:01:03.380Z');
/** The dump holds the hashes of these tokens. */
const SESSION_TOKEN = 'EmfovhOkHYMw4zeHlf0uRIweJnjlaP0SX7i1qqgNnZs';
const SHARE_TOKEN = 'nvwuG_tRQjQ_60zaG1Tdn5Y1_rmVdgstM9EM0npeY0s';

describe('a database written by release 1.0.0', () => {
  let server: TestServer;

  beforeAll(async () => {
    const url = await createTemporaryDatabase();
    await runSql(url, await readFile(DUMP_PATH, 'utf8'));
    server = new TestServer({environment: {DATABASE_URL: url}});
    server.advanceTime((DUMP_TIME_MS - Date.now()) / 1000);
    await server.setUp();
  });

  afterAll(async () => {
    await server.tearDown();
    await dropDatabase(server.databaseUrl);
  });

  function getResource(url: string) {
    return server.client.get(url).auth(SESSION_TOKEN, {type: 'bearer'});
  }

  it.each([
    ['/me', {email: 'rider@example.com', tier: 'tier1'}],
    ['/activities', {files: [{activityId: 'ride-1', name: 'Lake loop'}]}],
    ['/segments', {segments: [{name: 'Lido sprint', elevationsM: [400, 410]}]}],
    ['/services', {services: [{id: 'trailbook', isConnected: true}]}],
  ])('answers GET %s for a stored session', async (url, expected) => {
    expect((await getResource(url)).body).toMatchObject(expected);
  });

  it('keeps the content of a file', async () => {
    const {body} = await getResource('/activities/ride-1/file').responseType(
      'blob',
    );

    expect(String(body)).toBe('<gpx/>');
  });

  it("keeps an operator's grant", async () => {
    const {account} = await server.createUser({email: 'coach@example.com'});

    expect(account.tier).toBe('tier2');
  });

  it('keeps the track of a live link', async () => {
    const {track} = await openViewer(`${server.url}/l/${SHARE_TOKEN}`);

    expect(track).toEqual([[1000, 47.5, 8.25]]);
  });

  it("keeps a service's tokens decryptable", async () => {
    const {configuration, database} = server.dependencies;
    const {rows} = await database.query('TABLE service_connections');

    const json = decryptText(configuration, rows[0].encrypted_tokens);

    expect(JSON.parse(json)).toHaveProperty('accessToken');
  });
});
