import {randomBytes} from 'node:crypto';
import fc from 'fast-check';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import type {TestUser} from '../../../dev/server/testServer';

const MEBIBYTE = 1024 * 1024;
const PATH = '/activities/ride-1/file';
const GPX = Buffer.from('<gpx/>');

const server = setUpTestServer();
let owner: TestUser;

beforeEach(async () => {
  owner = await server.createUser();
});

function uploadFile({client}: TestUser, content = GPX, path = PATH) {
  return client.put(path).type('application/gpx+xml').send(content);
}

async function downloadFile({client}: TestUser) {
  return (await client.get(PATH).responseType('blob')).body;
}

async function listFiles({client}: TestUser) {
  return (await client.get('/activities')).body.files;
}

it.each([1, MEBIBYTE, 2 * MEBIBYTE + 1])(
  'returns an upload of %i bytes unchanged',
  async sizeBytes => {
    const content = randomBytes(sizeBytes);

    await uploadFile(owner, content);

    expect(content.equals(await downloadFile(owner))).toBe(true);
  },
);

it('replaces the earlier file of an activity', async () => {
  await uploadFile(owner, Buffer.from('earlier'));

  await uploadFile(owner, GPX);

  expect(await downloadFile(owner)).toEqual(GPX);
});

it('lists a file under any name', async () => {
  const names = fc.string({unit: 'grapheme', minLength: 1, maxLength: 20});
  await fc.assert(
    fc.asyncProperty(names, async name => {
      await uploadFile(owner).query({name});

      expect(await listFiles(owner)).toMatchObject([
        {activityId: 'ride-1', name, sizeBytes: 6},
      ]);
    }),
    {numRuns: 20},
  );
});

it('deletes a file', async () => {
  await uploadFile(owner);

  await owner.client.delete(PATH).expect(204);

  expect(await listFiles(owner)).toEqual([]);
});

it('deletes the files of a deleted account', async () => {
  await uploadFile(owner);

  await owner.client.delete('/me');

  const {rowCount} = await server.dependencies.database.query(
    'SELECT FROM activity_files WHERE account_id = $1',
    [owner.account.id],
  );
  expect(rowCount).toBe(0);
});

it('serves an upload of another type as plain bytes', async () => {
  await owner.client.put(PATH).type('text/html').send('<p>Hello</p>');

  expect((await owner.client.get(PATH)).type).toBe('application/octet-stream');
});

it.each([
  ['an empty file', Buffer.alloc(0), PATH],
  ['an id with a slash', GPX, '/activities/a%2Fb/file'],
  ['a malformed escape', GPX, '/activities/%E0/file'],
  ['a name with a null character', GPX, `${PATH}?name=%00`],
])('rejects %s', async (_name, content, path) => {
  expect((await uploadFile(owner, content, path)).status).toBe(400);
});

it.each(['get', 'put', 'delete'])(
  'answers %s without a token with 401',
  async method => {
    expect((await server.client[method](PATH)).status).toBe(401);
  },
);

describe('another account', () => {
  let otherUser: TestUser;

  beforeEach(async () => {
    otherUser = await server.createUser();
    await uploadFile(owner);
  });

  it('cannot read the file', async () => {
    expect((await otherUser.client.get(PATH)).status).toBe(404);
  });

  it('cannot list the file', async () => {
    expect(await listFiles(otherUser)).toEqual([]);
  });

  it('cannot overwrite the file', async () => {
    await uploadFile(otherUser, Buffer.from('other'));

    expect(await downloadFile(owner)).toEqual(GPX);
  });

  it('cannot delete the file', async () => {
    await otherUser.client.delete(PATH);

    expect(await downloadFile(owner)).toEqual(GPX);
  });
});

describe('limits', () => {
  async function fillQuota(freeByteCount: number) {
    await uploadFile(owner, GPX, '/activities/large/file');
    await server.dependencies.database.query(
      `UPDATE activity_files SET size_bytes = $2 WHERE account_id = $1 AND activity_id = 'large'`,
      [owner.account.id, 2048 * MEBIBYTE - freeByteCount],
    );
  }

  it('names the limit to a file above 50 MB', async () => {
    const {body} = await uploadFile(owner, Buffer.alloc(50 * MEBIBYTE + 1));

    expect(body.error).toEqual({
      code: 'payloadTooLarge',
      message: 'The body must be at most 52428800 bytes',
    });
  });

  it('keeps concurrent uploads within the quota', async () => {
    await fillQuota(GPX.length);

    const responses = await Promise.all(
      ['a', 'b', 'c'].map(id =>
        uploadFile(owner, GPX, `/activities/${id}/file`),
      ),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 413, 413]);
  });

  it('keeps a file whose replacement exceeds the quota', async () => {
    await fillQuota(GPX.length);
    await uploadFile(owner, GPX);

    await uploadFile(owner, Buffer.alloc(100)).expect(413);

    expect(await downloadFile(owner)).toEqual(GPX);
  });
});
