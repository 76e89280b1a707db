import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {createBatch, createShare} from '../../__tests__/support/liveShares';
import {deleteExpiredRows, EXPIRING_TABLES} from './deleteExpiredRows';

const server = setUpTestServer();

it.each([
  [1, 23],
  [0, 24],
])(
  'keeps %i points of a live share after %i hours',
  async (expectedCount, ageH) => {
    const share = await createShare(server);
    await share.postBatch(createBatch([1000]));
    server.advanceTime(ageH * 3600);

    await deleteExpiredRows(server.dependencies);

    const {rowCount} =
      await server.dependencies.database.query('TABLE live_points');
    expect(rowCount).toBe(expectedCount);
  },
);

it('covers every table with an expiry except subscriptions', async () => {
  const {rows} = await server.dependencies.database.query(
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'expires_at' AND table_name <> ALL ($1)`,
    [EXPIRING_TABLES],
  );

  expect(rows).toEqual([{name: 'subscriptions'}]);
});
