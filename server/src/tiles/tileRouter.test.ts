import {setUpDemoRegionServer} from '../../../__tests__/support/setUpDemoRegionServer';
import {MAP_THEMES, type MapTheme, getTilePath} from '../../../contract/tiles';
import type {GeoPoint} from '../../../src/domain/geo/point';
import {PARIS, getJunction} from '../../__tests__/support/demoPositions';
import {
  listPngColors,
  locateTile,
  readPngSize,
} from '../../__tests__/support/tileImages';
import {PALETTES} from './style/palettes';

const server = setUpDemoRegionServer();
const LAKE_CENTER = {lat: 46.491, lon: 10.448};

function getTile(point: GeoPoint, zoom: number, theme: MapTheme = 'light') {
  return server.client.get(getTilePath({theme, ...locateTile(point, zoom)}));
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
