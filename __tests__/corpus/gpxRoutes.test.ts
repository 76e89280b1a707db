import {
  convertGpxToRoute,
  hasDistantTracks,
} from '../../src/domain/formats/gpx/convertGpxToRoute';
import {readGpx} from '../../src/domain/formats/gpx/readGpx';
import {measureDistanceM} from '../../src/domain/geo/point';
import {completeTask} from '../../src/domain/task';
import {EXPECTED, readCorpusFile} from './corpusFiles';

const FILES = Object.entries(EXPECTED.gpx).map(([fileName, expected]) => ({
  fileName,
  ...expected,
}));
const ROUTE_FILES = FILES.filter(({shape}) => shape !== 'none');

function readDocument(fileName: string) {
  return completeTask(readGpx(readCorpusFile(`gpx/${fileName}`)));
}

function importRoute(fileName: string) {
  return completeTask(convertGpxToRoute(readDocument(fileName), fileName));
}

describe.each(ROUTE_FILES)('$fileName', expected => {
  const gpx = readDocument(expected.fileName);
  const route = completeTask(convertGpxToRoute(gpx, expected.fileName));

  it('has its name', () => {
    expect(route.name).toBe(expected.name ?? expected.fileName);
  });

  it('has the geodesic distance within 0.1%', () => {
    const expectedM =
      expected.trackLengthGapsJoinedM ??
      expected.routeLengthWithExtensionsM ??
      expected.routeLengthM;

    expect(Math.abs(route.distanceM / expectedM - 1)).toBeLessThan(0.001);
  });

  it('has every point', () => {
    expect(route.points).toHaveLength(
      expected.trackPointCount ||
        expected.routePointCount + expected.routeExtensionPointCount,
    );
  });

  it('offers a choice only if its tracks are disjoint', () => {
    expect(hasDistantTracks(gpx)).toBe(expected.shape === 'disjoint-tracks');
  });

  it('takes cues from the file only if it has instructions', () => {
    expect(route.cueSource).toBe(
      expected.instructionCount > 0 ? 'file' : 'geometry',
    );
  });

  it('is rejected as truncated when cut in half', () => {
    const bytes = readCorpusFile(`gpx/${expected.fileName}`);

    expect(() =>
      completeTask(readGpx(bytes.subarray(0, bytes.length / 2))),
    ).toThrow('truncated');
  });
});

it.each(FILES.filter(({turnInstructionCount}) => turnInstructionCount > 0))(
  'has a cue at each turn instruction of $fileName, in order',
  ({fileName, instructions}) => {
    const expectedTurns = instructions.filter(({text}) =>
      /\b(left|right)\b/.test(text),
    );

    const {cues, points} = importRoute(fileName);

    const errorsM = cues
      .filter(({turn}) => /left|right/i.test(turn))
      .map((cue, index) =>
        measureDistanceM(points[cue.index], expectedTurns[index]),
      );
    expect(errorsM).toHaveLength(expectedTurns.length);
    expect(Math.max(...errorsM)).toBeLessThan(2);
  },
);

it.each(FILES.filter(({shape}) => shape === 'none'))(
  'finds no track in $fileName',
  ({fileName}) => {
    expect(() => readDocument(fileName)).toThrow('noTrack');
  },
);

it('is within 5% of the ascent that a barometric device recorded', () => {
  const {deviceTotals} = EXPECTED.activities['edge1000_hilly_ride_power.fit'];

  const {ascentM} = importRoute('strava_ride_figure_of_eight.gpx');

  expect(Math.abs(ascentM / deviceTotals.ascentM - 1)).toBeLessThan(0.05);
});
