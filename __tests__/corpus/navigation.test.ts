import {convertGpxToRoute} from '../../src/domain/formats/gpx/convertGpxToRoute';
import {readGpx} from '../../src/domain/formats/gpx/readGpx';
import {completeTask} from '../../src/domain/task';
import {
  applyGuidanceFixes,
  createTrackFixes,
  listStatusChanges,
} from '../support/guidanceFixtures';
import {EXPECTED, readCorpusFile} from './corpusFiles';

const CONTINUOUS_FILE_NAMES = Object.keys(EXPECTED.gpx).filter(
  name => !['none', 'disjoint-tracks'].includes(EXPECTED.gpx[name].shape),
);

describe.each(CONTINUOUS_FILE_NAMES)('%s', fileName => {
  const gpx = completeTask(readGpx(readCorpusFile(`gpx/${fileName}`)));
  const route = completeTask(convertGpxToRoute(gpx, fileName));

  describe.each([4, 10])('at %d m/s with 5 m of noise', speedMs => {
    let steps;

    beforeAll(() => {
      const fixes = createTrackFixes(route.points, {speedMs, noiseM: 5});
      steps = applyGuidanceFixes(route, fixes);
    });

    it('arrives without a warning', () => {
      expect(listStatusChanges(steps)).toEqual(['onRoute', 'arrived']);
    });

    it('keeps the progress within 150 m of the distance ridden', () => {
      const errorsM = steps.map(({progressM}, t) => progressM - t * speedMs);

      expect(errorsM.filter(errorM => Math.abs(errorM) > 150)).toEqual([]);
    });
  });
});
