import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {GEO_PATHS} from '../../../contract/geo';
import {getTilePath} from '../../../contract/tiles';
import {encodeOsmPbf} from '../../../dev/region/encodeOsmPbf';
import {createWay} from '../../../dev/region/osmFeature';
import {type Position, convertToGeoPoint} from '../../../dev/region/plane';
import {getTileAt} from '../../../src/domain/map/tile';
import {listPngColors} from '../../__tests__/support/tileImages';
import {PALETTES} from '../tiles/style/palettes';
import {importRegion} from './importRegion';
import type {RegionSource} from './regionSource';

const server = setUpTestServer();
const directory = mkdtempSync(path.join(tmpdir(), 'région import '));
const parentDirectory = path.join(directory, 'regions');
const ROAD: Position[] = [
  [0, 0],
  [1000, 0],
  [2000, 0],
];
const ISLAND_ROAD: Position[] = [
  [0, 4000],
  [2000, 4000],
];
const SEA = {
  type: 'Polygon',
  coordinates: [
    [
      [10, 46.51],
      [11, 46.51],
      [11, 46.53],
      [10, 46.53],
      [10, 46.51],
    ],
  ],
};
const steps: string[] = [];

function writeFile(fileName: string, content: string | Buffer) {
  writeFileSync(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

function createExtract(streetName: string) {
  return encodeOsmPbf([
    createWay(ROAD, {highway: 'residential', name: streetName}),
    createWay(ISLAND_ROAD, {highway: 'residential'}),
  ]);
}

function importSource(source: RegionSource, onStep = (_step: string) => {}) {
  return importRegion({
    database: server.dependencies.database,
    source,
    parentDirectory,
    onStep,
  });
}

function postRoute(positions: Position[]) {
  return server.client
    .post(GEO_PATHS.route)
    .send({profile: 'road', waypoints: positions.map(convertToGeoPoint)});
}

beforeAll(async () => {
  await importSource({
    extractPath: writeFile('inland.osm.pbf', createExtract('Old Quay')),
  });
  await importSource(
    {
      extractPath: writeFile(
        'north-coast-latest.osm.pbf',
        createExtract('The "New", Quay'),
      ),
      seaPath: writeFile('sea.geojson', JSON.stringify(SEA)),
    },
    step => steps.push(step),
  );
}, 180_000);

afterAll(() => rmSync(directory, {recursive: true}));

describe('a second import', () => {
  it('reports each step', () => {
    expect(steps).toEqual([
      'Reading map features and places',
      'Building the routing graph',
      'Rendering overview tiles',
      'Loading places',
    ]);
  });

  it('is served without a restart', async () => {
    const {body} = await server.client.get(GEO_PATHS.region);

    expect(body.name).toBe('North Coast');
  });

  it('replaces the places', async () => {
    const {body} = await server.client
      .get(GEO_PATHS.places)
      .query({query: 'Quay'});

    expect(body.places).toMatchObject([{name: 'The "New", Quay'}]);
  });

  it('removes the files of the first', () => {
    expect(readdirSync(parentDirectory)).toHaveLength(1);
  });
});

describe('a coastal region without elevation files', () => {
  it('draws the sea', async () => {
    const {body} = await server.client.get(
      getTilePath({
        theme: 'light',
        ...getTileAt({lat: 46.52, lon: 10.51}, 16),
      }),
    );

    expect(listPngColors(body)).toEqual([PALETTES.light.water]);
  });

  it('has routes without elevation', async () => {
    const {body} = await postRoute(ROAD);

    expect(body.points[0]).toEqual({lat: 46.5, lon: 10.5});
  });

  it('has no route to an island', async () => {
    const {body} = await postRoute([ROAD[0], [1000, 3990]]).expect(422);

    expect(body.error.code).toBe('noRoute');
  });
});

describe('a failed import', () => {
  const extract = createExtract('Lost Lane');
  const extractPath = writeFile('lost.osm.pbf', extract);

  it.each<[RegExp, RegionSource]>([
    [
      /no such file .*absent.osm.pbf/,
      {extractPath: path.join(directory, 'absent.osm.pbf')},
    ],
    [
      /not a supported format/,
      {extractPath: writeFile('page.osm.pbf', '<html>Not found</html>')},
    ],
    [
      /truncated/,
      {extractPath: writeFile('partial.osm.pbf', extract.subarray(0, -20))},
    ],
  ])('names the cause %s', async (expectedMessage, source) => {
    await expect(importSource(source)).rejects.toThrow(expectedMessage);
  });

  describe('in a later step', () => {
    beforeAll(() =>
      expect(
        importSource({extractPath, elevationDirectory: directory}),
      ).rejects.toThrow('has no .hgt or .hgt.gz file'),
    );

    it('leaves the previous region serving', async () => {
      const {body} = await server.client.get(GEO_PATHS.region);

      expect(body.name).toBe('North Coast');
    });

    it('leaves the previous routing graph', async () => {
      expect((await postRoute(ROAD)).status).toBe(200);
    });

    it('leaves no files behind', () => {
      expect(readdirSync(parentDirectory)).toHaveLength(1);
    });
  });
});
