import fc from 'fast-check';
import times from 'lodash/times';
import seedrandom from 'seedrandom';
import {setUpDemoRegionServer} from '../../../__tests__/support/setUpDemoRegionServer';
import {GEO_PATHS, type TrackCuesResponse} from '../../../contract/geo';
import {createPassClimb, createTownRun} from '../../../dev/region/demoTracks';
import {ROADS} from '../../../dev/region/roads';
import {type GeoPoint, movePoint} from '../../../src/domain/geo/point';
import {encodePolyline} from '../../../src/domain/geo/polyline';
import {PARIS, listRoadPoints} from '../../__tests__/support/demoPositions';

const server = setUpDemoRegionServer();
const THREE_HAIRPINS = listRoadPoints(ROADS.passDescent);
const HAIRPINS_AND_JUNCTION = [
  ...THREE_HAIRPINS,
  ...listRoadPoints(ROADS.upperMuraun).slice(1),
];
const LAKE_CROSSING = times(20, index =>
  movePoint({lat: 46.492, lon: 10.44}, 50 * index, 270),
);

function postTrack(points: GeoPoint[]) {
  return server.client
    .post(GEO_PATHS.trackCues)
    .send({profile: 'road', polyline: encodePolyline(points)});
}

async function matchTrack(points: GeoPoint[]): Promise<TrackCuesResponse> {
  return (await postTrack(points).expect(200)).body;
}

it('gives one turn for three hairpins followed by a T-junction', async () => {
  const {cues} = await matchTrack(HAIRPINS_AND_JUNCTION);

  expect(cues).toMatchObject([
    {index: THREE_HAIRPINS.length - 1, turn: 'left', streetName: 'Müraun Road'},
    {index: HAIRPINS_AND_JUNCTION.length - 1, turn: 'arrive'},
  ]);
});

it('gives the same turns with 5 m of GPS noise', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string(), async seed => {
      const getRandom = seedrandom(seed);

      const {cues} = await matchTrack(
        HAIRPINS_AND_JUNCTION.map(point =>
          movePoint(point, 5, 360 * getRandom()),
        ),
      );

      expect(cues.map(cue => cue.turn)).toEqual(['left', 'arrive']);
    }),
    {numRuns: 20},
  );
});

it('repeats a turn on each lap of a loop', async () => {
  const lap = createTownRun().points.slice(0, -1);
  const turnIndex = listRoadPoints(ROADS.marketStreet).length - 1;

  const {cues} = await matchTrack(times(25, () => lap).flat());

  expect(
    cues.filter(cue => cue.streetName === 'Mill Lane').map(cue => cue.index),
  ).toEqual(times(25, lapIndex => lapIndex * lap.length + turnIndex));
});

it('has one U-turn wherever an out-and-back reverses', async () => {
  const climb = createPassClimb().points;

  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: 130, max: climb.length - 1}),
      async turnIndex => {
        const outward = climb.slice(0, turnIndex);

        const {cues} = await matchTrack([
          ...outward,
          climb[turnIndex],
          ...outward.toReversed(),
        ]);

        expect(cues.filter(cue => cue.turn === 'uTurn')).toHaveLength(1);
      },
    ),
    {numRuns: 30},
  );
});

it('keeps the cues after a section that follows no way', async () => {
  const shore = [
    ...listRoadPoints(ROADS.northShoreWest),
    ...listRoadPoints(ROADS.southShoreWest),
  ];

  const {cues} = await matchTrack([
    ...listRoadPoints(ROADS.lidoRoad),
    ...LAKE_CROSSING,
    ...shore,
  ]);

  expect(cues.at(-2)).toMatchObject({
    turn: 'left',
    streetName: 'South Shore Road',
  });
});

it('reports no matched range for a track that follows no way', async () => {
  const {matchedRanges} = await matchTrack(LAKE_CROSSING);

  expect(matchedRanges).toEqual([]);
});

it('matches the part of a track that lies in the region', async () => {
  const {matchedRanges} = await matchTrack([...THREE_HAIRPINS, PARIS]);

  expect(matchedRanges).toEqual([
    {startIndex: 0, endIndex: THREE_HAIRPINS.length - 1},
  ]);
});

it.each([
  ['outsideRegion', [PARIS, movePoint(PARIS, 500, 0)]],
  ['routeTooLong', times(50_001, () => THREE_HAIRPINS[0])],
  ['routeTooLong', [THREE_HAIRPINS[0], {lat: 20, lon: 10.5}]],
])('refuses a track with %s', async (code, points) => {
  const {body} = await postTrack(points).expect(422);

  expect(body.error.code).toBe(code);
});

it('answers any text in place of a polyline without a server error', async () => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^[?-~]{0,40}$/), async text => {
      const polyline = encodePolyline(THREE_HAIRPINS.slice(0, 5)) + text;

      const {status} = await server.client
        .post(GEO_PATHS.trackCues)
        .send({profile: 'road', polyline});

      expect(status).toBeLessThan(500);
    }),
  );
});
