import {rm} from 'node:fs/promises';
import {setUpDemoRegionServer} from '../../../__tests__/support/setUpDemoRegionServer';
import {MAP_THEMES, type MapTheme, getTilePath} from '../../../contract/tiles';
import type {GeoPoint} from '../../../src/domain/geo/point';
import {getTileAt} from '../../../src/domain/map/tile';
import {PARIS, getJunction} from '../../__tests__/support/demoPositions';
import {listPngColors, readPngSize} from '../../__tests__/support/tileImages';
import {getRegion} from '../region/regionRepository';
import {PALETTES} from './style/palettes';
import {getCachedTilePath} from './tileFiles';

const server = setUpDemoRegionServer();
const LAKE_CENTER = {lat: 46.491, lon: 10.448};

function getTile(point: GeoPoint, zoom: number, theme: MapTheme = 'light') {
  return server.client.get(getTilePath({theme, ...getTileAt(point, zoom)}));
}

it.each([6, 12, 17])('serves a PNG of 512 pixels at zoom %i', async zoom => {
  const {body} = await getTile(getJunction('westGate'), zoom).expect(
    'Content-Type',
    'image/png',
  );

  expect(readPngSize(body)).toEqual([512, 512]);
});

it.each(MAP_THEMES)(
  'shows only %s water in the middle of the lake',
  async theme => {
    const {body} = await getTile(LAKE_CENTER, 16, theme);

    expect(listPngColors(body)).toEqual([PALETTES[theme].water]);
  },
);

it('lets the phone cache a tile for a day', async () => {
  const {headers} = await getTile(LAKE_CENTER, 10);

  expect(headers['cache-control']).toBe('public, max-age=86400');
});

it('answers 404 outside the region', async () => {
  const {body} = await getTile(PARIS, 12).expect(404);

  expect(body.error.code).toBe('outsideRegion');
});

it.each([
  'sepia/12/2167/1448',
  'light/18/1/1',
  'light/12/-1/1448',
  'light/12/2167.5/1448',
])('refuses the address %s', async address => {
  const {body} = await server.client.get(`/tiles/${address}.png`).expect(400);

  expect(body.error.code).toBe('invalidRequest');
});

describe('rate limits', () => {
  const point = getJunction('southEnd');

  async function deleteCachedTile() {
    const region = await getRegion(server.dependencies.database);
    await rm(
      getCachedTilePath(region, {theme: 'light', ...getTileAt(point, 17)}),
      {force: true},
    );
  }

  async function setRequestCount(requestCount: number) {
    await server.dependencies.database.query(
      'UPDATE rate_limits SET request_count = $1',
      [requestCount],
    );
  }

  beforeEach(async () => {
    await setRequestCount(0);
    await deleteCachedTile();
    await getTile(point, 17).expect(200);
  });

  it('refuses to render a tile after 1,500 renders', async () => {
    await setRequestCount(1500);
    await deleteCachedTile();

    expect((await getTile(point, 17)).status).toBe(429);
  });

  it('serves a cached tile after 1,500 renders', async () => {
    await setRequestCount(1500);

    expect((await getTile(point, 17)).status).toBe(200);
  });

  it('refuses a cached tile after 15,000 requests', async () => {
    await setRequestCount(15_000);

    expect((await getTile(point, 17)).status).toBe(429);
  });
});
