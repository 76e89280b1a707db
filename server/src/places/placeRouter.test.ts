import fc from 'fast-check';
import {setUpDemoRegionServer} from '../../../__tests__/support/setUpDemoRegionServer';
import {GEO_PATHS, type Place} from '../../../contract/geo';
import {type GeoPoint, movePoint} from '../../../src/domain/geo/point';
import {getJunction} from '../../__tests__/support/demoPositions';

const server = setUpDemoRegionServer();

async function searchPlaces(
  query: string,
  position?: GeoPoint,
): Promise<Place[]> {
  const {body} = await server.client
    .get(GEO_PATHS.places)
    .query({query, ...position})
    .expect(200);
  return body.places;
}

it.each([
  ['a prefix', 'sar', 'Sarnau'],
  ['missing accents', 'cafe velo', 'Café Vélo'],
  ['decomposed accents', 'Castu\u0308ra', 'Castüra'],
  ['capitals with padding', '  LAKE   MIRAL ', 'Lake Miral'],
  ['a missing letter', 'Sorela', 'Sorella'],
  ['a wrong letter', 'Korvo Pass', 'Corvo Pass'],
  ['swapped letters', 'Sranau', 'Sarnau'],
  ['a later word', 'hospice', 'Corvo Hospice'],
])('finds a place from %s', async (_description, query, expectedName) => {
  const [place] = await searchPlaces(query);

  expect(place.name).toBe(expectedName);
});

it.each([
  ['brunnEast', 'Brunn'],
  ['muraunSouth', 'Müraun'],
] as const)(
  'ranks equal names by their distance from %s',
  async (junction, settlementName) => {
    const [place] = await searchPlaces('Chapel Lane', getJunction(junction));

    expect(place).toMatchObject({
      name: 'Chapel Lane',
      kind: 'street',
      settlementName,
    });
  },
);

it.each(['Chapel Lane, Castüra', 'chapel lane castura'])(
  'ranks equal names by the settlement in %j',
  async query => {
    const [place] = await searchPlaces(query);

    expect(place).toMatchObject({
      name: 'Chapel Lane',
      settlementName: 'Castüra',
    });
  },
);

it('lists a street of several ways once', async () => {
  const places = await searchPlaces('Market Street');

  expect(places.filter(place => place.name === 'Market Street')).toHaveLength(
    1,
  );
});

it('gives the distance from the position of the request', async () => {
  const [place] = await searchPlaces(
    'Corvo Pass',
    movePoint(getJunction('summit'), 2000, 0),
  );

  expect(place.distanceM).toBeCloseTo(2000, -1);
});

it.each(['Timbuktu', '%%', "'; --"])('finds nothing for %j', async query => {
  expect(await searchPlaces(query)).toEqual([]);
});

it('answers any text without a server error', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async query => {
      const {status} = await server.client.get(GEO_PATHS.places).query({query});

      expect([200, 400]).toContain(status);
    }),
    {numRuns: 40, examples: [['a\0b'], ['ﬃ'.repeat(100)]]},
  );
});
