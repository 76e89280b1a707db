import {
  setUpPartServer,
  TILE_SIZE_BYTES,
} from '../../../__tests__/support/setUpPartServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {selectOfflineAreas} from '../../core/slices/offlineAreas.slice';

const FIRST_PART_PATH = '/offline/parts/light/16/800-801/400-401.tar';
const LAST_PART_PATH = '/offline/parts/light/16/810-811/400-401.tar';
const LAST_TILE = {theme: 'light', zoom: 16, x: 811, y: 401};

const server = setUpPartServer();
let phone;

beforeEach(async () => {
  phone = await launchPhone({serverUrl: server.url, tier: 'tier1'});
});

const listAreas = () => selectOfflineAreas(phone.runtime.store.getState());

const waitForStates = (...states) =>
  waitUntil(() => expect(listAreas().map(area => area.state)).toEqual(states));

const addArea = () =>
  phone.runtime.offlineMaps.addArea({name: 'Pass'}, server.manifest);

const deleteFirstArea = () =>
  phone.runtime.offlineMaps.deleteArea(listAreas()[0].id);

async function downloadArea(expectedState = 'ready') {
  await addArea();
  await waitForStates(expectedState);
  return listAreas()[0];
}

/** Stores the first four parts, and leaves the request for the last one unanswered. */
async function startStalledDownload() {
  server.handlers[LAST_PART_PATH] = () => {};
  await addArea();
  await waitUntil(() =>
    expect(server.requestedPaths).toContain(LAST_PART_PATH),
  );
  server.handlers = {};
}

async function failDownload(handler) {
  server.handlers[LAST_PART_PATH] = handler;
  const area = await downloadArea('failed');
  server.handlers = {};
  return area;
}

const sendServerError = response =>
  response.status(503).json({error: {code: 'mapUnavailable'}});

describe('downloading', () => {
  it('stores each tile in the directory of its area', async () => {
    const {id} = await downloadArea();

    const bytes = await phone.device.fileSystem.readFile(
      `documents/tiles/${id}/light/16/811/401.png`,
    );

    expect(Buffer.from(bytes).toString()).toMatch(/^light\/16\/811\/401/);
  });

  it('reports the size of the stored tiles', async () => {
    const area = await downloadArea();

    expect(area.sizeMb).toBe((24 * TILE_SIZE_BYTES) / 1024 ** 2);
  });

  it('reports progress in tiles', async () => {
    await startStalledDownload();

    expect(listAreas()).toMatchObject([
      {state: 'downloading', storedTileCount: 16, tileCount: 24},
    ]);
  });

  it('queues a second area', async () => {
    await startStalledDownload();

    await addArea();

    expect(listAreas()[1].state).toBe('queued');
  });
});

describe('a failure', () => {
  it('names a server error', async () => {
    const area = await failDownload(sendServerError);

    expect(area.failure).toBe('server');
  });

  it('names a dropped connection', async () => {
    const area = await failDownload(response => response.destroy());

    expect(area.failure).toBe('connection');
  });

  it('results from a login page in place of a part', async () => {
    phone.device.logger.areErrorsExpected = true;

    const area = await failDownload(response =>
      response.send('<html>Hotel Wi-Fi</html>'),
    );

    expect(area.failure).toBe('server');
  });

  it('results from less than 100 MB of free space', async () => {
    phone.device.fileSystem.freeSpaceBytes = 99 * 1024 ** 2;

    const area = await downloadArea('failed');

    expect(area.failure).toBe('storage');
  });

  it('results from passing 500 MB despite the estimate', async () => {
    await startStalledDownload();
    await phone.runtime.repositories.offlineAreas.updateArea({
      ...listAreas()[0],
      sizeMb: 499.999,
    });

    await phone.restartApp();

    await waitUntil(() => expect(listAreas()[0].failure).toBe('tooLarge'));
  });

  it('is cleared by a retry', async () => {
    const area = await failDownload(sendServerError);

    phone.runtime.offlineMaps.retryArea(area.id);

    await waitForStates('ready');
  });

  it('is cleared when the connection returns', async () => {
    phone.device.connectivity.setOnline(false);
    await downloadArea('failed');

    phone.device.connectivity.setOnline(true);

    await waitForStates('ready');
  });
});

describe('after a restart', () => {
  it('resumes without requesting stored parts again', async () => {
    await startStalledDownload();
    server.requestedPaths = [];

    await phone.restartApp();
    await waitForStates('ready');

    expect(server.requestedPaths).not.toContain(FIRST_PART_PATH);
  });

  it('finds the tiles of a ready area', async () => {
    await downloadArea();

    await phone.restartApp();

    await waitUntil(() =>
      expect(
        phone.runtime.offlineMaps.tiles.findTileUri(LAST_TILE),
      ).toBeDefined(),
    );
  });

  it('completes an interrupted deletion', async () => {
    const area = await downloadArea();
    await phone.runtime.repositories.offlineAreas.deleteArea(area.id);

    await phone.restartApp();

    await waitUntil(() => expect(phone.device.fileSystem.files.size).toBe(0));
  });
});

describe('deleting', () => {
  it('leaves no files of a canceled download', async () => {
    await startStalledDownload();

    await deleteFirstArea();

    expect(phone.device.fileSystem.files.size).toBe(0);
  });

  it('starts the next area in the queue', async () => {
    await startStalledDownload();
    await addArea();

    await deleteFirstArea();

    await waitForStates('ready');
  });

  it('stops offering the tiles', async () => {
    await downloadArea();

    await deleteFirstArea();

    expect(
      phone.runtime.offlineMaps.tiles.findTileUri(LAST_TILE),
    ).toBeUndefined();
  });

  it.each([0, 1])(
    'area %i keeps the tiles of an overlapping area',
    async index => {
      await downloadArea();
      await addArea();
      await waitForStates('ready', 'ready');
      const {offlineMaps} = phone.runtime;
      // The fake's URI holds the content of the file.
      const expectedUri = offlineMaps.tiles.findTileUri(LAST_TILE);

      await offlineMaps.deleteArea(listAreas()[index].id);

      expect(offlineMaps.tiles.findTileUri(LAST_TILE)).toBe(expectedUri);
    },
  );
});
