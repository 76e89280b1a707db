import {
  listTrackTimes,
  openViewer,
  waitForTrackTimes,
} from '../../../__tests__/support/openViewer';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {LIVE_FIELDS} from '../../../contract/live';
import {createBatch, createShare} from '../../__tests__/support/liveShares';

// The first two points of the example in Google's description of the format.
const ENCODED_ROUTE = '_p~iF~ps|U_ulLnnqC';
const VALUES = {
  distanceM: 1001.5,
  movingS: 1002.5,
  speedMs: 1003.5,
  ascentM: 1004.5,
  hr: 1005.5,
  powerW: 1006.5,
  cadence: 1007.5,
};
const PATTERNS_BY_FIELD = {
  position: /47\.5|8\.25/,
  route: /-120\.2|_p~iF/,
  distance: /1001\.5/,
  movingTime: /1002\.5/,
  speed: /1003\.5/,
  ascent: /1004\.5/,
  heartRate: /1005\.5/,
  power: /1006\.5/,
  cadence: /1007\.5/,
};

const server = setUpTestServer();

async function createFilledShare(fields) {
  const share = await createShare(server, fields);
  await share.patchSettings({route: [ENCODED_ROUTE]}).expect(204);
  await share.postBatch(createBatch([1000], VALUES)).expect(204);
  return share;
}

/** Returns the fields whose values occur in the page or in its event stream. */
async function listExposedFields({token, url}) {
  const page = await server.client.get(`/l/${token}`);
  const text = page.text + JSON.stringify((await openViewer(url)).updates);
  return LIVE_FIELDS.filter(field => PATTERNS_BY_FIELD[field].test(text));
}

describe('shared fields', () => {
  it.each(LIVE_FIELDS)('unshared %s appears in no response', async field => {
    const otherFields = LIVE_FIELDS.filter(candidate => candidate !== field);

    const share = await createFilledShare(otherFields);

    expect(await listExposedFields(share)).toEqual(otherFields);
  });

  it('withdraws values that were posted while their field was shared', async () => {
    const share = await createFilledShare(LIVE_FIELDS);

    await share.patchSettings({fields: ['speed']});

    expect(await listExposedFields(share)).toEqual(['speed']);
  });

  it('exposes nothing while sharing is off', async () => {
    const share = await createFilledShare(LIVE_FIELDS);

    await share.patchSettings({isActive: false});

    expect(await listExposedFields(share)).toEqual([]);
  });

  it('exposes no value from before trackStartMs', async () => {
    const share = await createFilledShare(['position', 'distance']);

    await share.patchSettings({trackStartMs: 1001});

    expect(await listExposedFields(share)).toEqual([]);
  });

  it('clears the track of an open viewer when the position is withdrawn', async () => {
    const share = await createFilledShare(['position']);
    const viewer = await openViewer(share.url);
    expect(listTrackTimes(viewer)).toEqual([1000]);

    await share.patchSettings({fields: []});

    await waitForTrackTimes(viewer, []);
  });
});

describe('the event stream', () => {
  it('sends only new positions after the snapshot', async () => {
    const share = await createFilledShare(['position']);
    const viewer = await openViewer(share.url);

    await share.postBatch(createBatch([2000]));

    await waitUntil(() =>
      expect(viewer.updates.at(-1).track).toEqual([[2000, 47.5, 8.25]]),
    );
  });

  it('includes the wait on the phone in the age of a point', async () => {
    const share = await createShare(server);
    await share.postBatch({...createBatch([1000]), ageMs: 600_000});

    server.advanceTime(300);

    const {latestPoint} = await openViewer(share.url);
    expect(Math.floor(latestPoint.ageMs / 60_000)).toBe(15);
  });

  it('continues under the same link after a server restart', async () => {
    const share = await createFilledShare(['position']);
    const viewer = await openViewer(share.url);

    await server.stopServer();
    await server.startServer();
    await share.postBatch(createBatch([2000]));

    await waitForTrackTimes(viewer, [1000, 2000]);
  });
});

describe('the page', () => {
  it.each([
    ['cache-control', 'no-store'],
    ['x-robots-tag', 'noindex'],
    ['referrer-policy', 'no-referrer'],
    ['content-security-policy', "default-src 'self';"],
  ])('has the header %s: %s', async (name, expectedValue) => {
    const {token} = await createShare(server);

    const {headers} = await server.client.get(`/l/${token}`);

    expect(headers[name]).toContain(expectedValue);
  });

  it('opens in the ended state for an unknown token', async () => {
    const {text} = await server.client.get('/l/unknown');

    expect(text).toContain('data-state="ended"');
  });

  it('keeps the token out of the log', async () => {
    const {token} = await createFilledShare(['position']);

    await server.client.get(`/l/${token}`);

    expect(server.logLines.join()).not.toContain(token);
  });
});
