import fc from 'fast-check';
import range from 'lodash/range';
import {
  openViewer,
  waitForEnd,
  waitForTrackTimes,
} from '../../../__tests__/support/openViewer';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {createBatch, createShare} from '../../__tests__/support/liveShares';
import {hashToken} from '../secrets';

const HOUR_S = 3600;

const server = setUpTestServer();
let share;

beforeEach(async () => {
  share = await createShare(server);
});

describe('creating a share', () => {
  it('returns the address of the viewer page', () => {
    expect(share.url).toBe(`${server.url}/l/${share.token}`);
  });

  it('refuses a free account', async () => {
    const {client} = await server.createUser();

    const response = await client
      .post('/live')
      .send({activityId: 'ride-1', fields: []});

    expect(response.status).toBe(403);
  });

  it('names the valid fields when one is unknown', async () => {
    const {body} = await share.owner.client
      .post('/live')
      .send({activityId: 'ride-1', fields: ['weight']});

    expect(body.error.message).toContain('position, route');
  });
});

describe.each([
  ['post', '/points', createBatch([1000])],
  ['patch', '', {fields: ['heartRate']}],
  ['delete', '', undefined],
])('%s /live/:token%s', (method, suffix, body) => {
  const sendRequest = client => client[method](share.path + suffix).send(body);

  it('answers 401 to a viewer who knows the link', async () => {
    expect((await sendRequest(server.client)).status).toBe(401);
  });

  it('changes nothing for another account', async () => {
    const {client} = await server.createUser({tier: 'tier2'});

    await sendRequest(client).expect(404);

    expect((await openViewer(share.url)).updates[0]).toMatchObject({
      fields: ['position'],
      track: [],
    });
  });

  it('works after the subscription has lapsed', async () => {
    const {email} = share.owner.account;
    const {client} = await server.createUser({email, tier: 'free'});

    expect((await sendRequest(client)).status).toBe(204);
  });
});

describe('posting points', () => {
  it('gives viewers each point once in time order, however batches overlap', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(fc.nat(20), {minLength: 1}), {maxLength: 5}),
        async batches => {
          const {url, postBatch} = await createShare(server);
          const viewer = await openViewer(url);

          await Promise.all(
            batches.map(timesMs => postBatch(createBatch(timesMs)).expect(204)),
          );

          await waitForTrackTimes(
            viewer,
            range(21).filter(timeMs => batches.flat().includes(timeMs)),
          );
        },
      ),
      {numRuns: 12},
    ));

  it('keeps the newest point as the latest when an older one arrives late', async () => {
    await share.postBatch(createBatch([2000]));

    await share.postBatch(createBatch([1000]));

    expect((await openViewer(share.url)).latestPoint.timeMs).toBe(2000);
  });

  it.each([
    [createBatch([1000], {lat: 91}), 'points[0].lat'],
    [createBatch([1.5]), 'points[0].timeMs'],
    [createBatch([]), 'at least 1'],
    [createBatch(range(601)), 'at most 600'],
    [{points: 'none'}, 'points'],
  ])('refuses invalid batch %# with its cause', async (batch, expectedText) => {
    const {body} = await share.postBatch(batch).expect(400);

    expect(body.error.message).toContain(expectedText);
  });

  it('refuses points past 100,000', async () => {
    await server.dependencies.database.query(
      'UPDATE live_shares SET point_count = 100000 WHERE token_hash = $1',
      [hashToken(share.token)],
    );

    const {body} = await share.postBatch(createBatch([1000]));

    expect(body.error.code).toBe('quotaExceeded');
  });
});

describe('ending a share', () => {
  it('notifies an open viewer of a revocation', async () => {
    const viewer = await openViewer(share.url);

    await share.owner.client.delete(share.path);

    await waitForEnd(viewer);
  });

  it('notifies an open viewer when the account is deleted', async () => {
    const viewer = await openViewer(share.url);

    await share.owner.client.delete('/me');

    await waitForEnd(viewer);
  });

  it('deletes the points on revocation', async () => {
    await share.postBatch(createBatch([1000])).expect(204);

    await share.owner.client.delete(share.path);

    const {rowCount} = await server.dependencies.database.query(
      'SELECT FROM live_points WHERE token_hash = $1',
      [hashToken(share.token)],
    );
    expect(rowCount).toBe(0);
  });

  it.each([
    [23.9, false],
    [24.1, true],
  ])('%f h after the last point, hasEnded is %s', async (hours, expected) => {
    server.advanceTime(10 * HOUR_S);
    await share.postBatch(createBatch([1000]));

    server.advanceTime(hours * HOUR_S);

    expect((await openViewer(share.url)).hasEnded).toBe(expected);
  });
});
