import type {SegmentDraft} from '../../contract/segments';
import {measurePath} from '../../src/domain/routes/routePath';
import {cutSegment} from '../../src/domain/segments/cutSegment';
import {completeTask} from '../../src/domain/task';
import {
  createLakeLoop,
  createPassClimb,
  createTownRun,
  type DemoTrack,
} from './demoTracks';

type Line = Pick<SegmentDraft, 'polyline' | 'elevationsM'>;

function cutTrack({points}: DemoTrack, startM: number, endM: number): Line {
  const {distancesM} = completeTask(measurePath(points));
  const samples = points
    .map((point, t) => ({...point, t, distanceM: distancesM[t]}))
    .filter(({distanceM}) => distanceM >= startM && distanceM <= endM);
  return completeTask(cutSegment(samples));
}

/** The first two overlap, shortly after the start of the simulated rider's loop. */
export function listPublicSegments(): SegmentDraft[] {
  const [lake, pass] = [createLakeLoop(), createPassClimb()];
  const ride = {sport: 'ride', visibility: 'public'} as const;
  return [
    {...ride, name: 'Lido sprint', ...cutTrack(lake, 900, 1900)},
    {...ride, name: 'North shore time trial', ...cutTrack(lake, 1300, 6500)},
    {...ride, name: 'Corvo Pass', ...cutTrack(pass, 1500, Infinity)},
    {...ride, name: 'Corvo upper hairpins', ...cutTrack(pass, 8500, Infinity)},
    {
      ...ride,
      name: 'Riverside kilometer',
      sport: 'run',
      ...cutTrack(createTownRun(), 2400, 3420),
    },
  ];
}

/** Returns what the local fitness service answers at its `segmentsUrl`. */
export function listServiceSegments(): object[] {
  const lake = createLakeLoop();
  return [
    {
      id: '4101',
      name: 'Belvedere',
      ...cutTrack(lake, 11_500, 14_000),
      pbS: 388,
      recentS: 431,
    },
    {
      id: '4102',
      name: 'South shore',
      polyline: cutTrack(lake, 8000, 10_500).polyline,
      pbS: 262,
      recentS: 280,
    },
  ];
}
