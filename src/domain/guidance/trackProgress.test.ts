import fc from 'fast-check';
import {
  applyGuidanceFixes,
  createTrackFixes,
  listStatusChanges,
} from '../../../__tests__/support/guidanceFixtures';
import {
  createPoints,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';

/** Parses pairs of meters east and north, such as "0,0 0,500". */
function parsePoints(text: string) {
  return createPoints(
    ...text.split(' ').map(pair => pair.split(',').map(Number)),
  );
}

const STRAIGHT = '0,0 0,2000';
const LOOP = '0,0 0,1000 1000,1000 1000,0 0,0';
const OUT_AND_BACK = '0,0 0,5000 0,0';
/** Crosses itself at 0,500, after 500 m and after 4,500 m. */
const FIGURE_OF_EIGHT = '0,0 0,1500 1000,1500 1000,500 -500,500 -500,0 0,0';
/** Legs of 200 m that lie 15 m apart. */
const HAIRPINS = '0,0 200,0 200,15 0,15 0,30 200,30 200,45 0,45';

function rideTrack(route: string, track = route, options?) {
  return applyGuidanceFixes(
    createRouteDraft('', parsePoints(route)),
    createTrackFixes(parsePoints(track), options),
  );
}

describe.each([
  ['a loop', LOOP],
  ['two laps', `${LOOP} ${LOOP}`],
  ['an out-and-back', '0,0 0,1000 0,0'],
  ['a figure of eight', FIGURE_OF_EIGHT],
  ['hairpins', HAIRPINS],
])('%s with 5 m of noise', (_name, route) => {
  it('arrives without a warning', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.integer({min: 3, max: 15}),
        (seed, speedMs) => {
          const steps = rideTrack(route, route, {noiseM: 5, seed, speedMs});

          expect(listStatusChanges(steps)).toEqual(['onRoute', 'arrived']);
        },
      ),
      {numRuns: 5},
    );
  });

  it('keeps the progress within 80 m of the distance ridden', () => {
    const errorsM = rideTrack(route, route, {noiseM: 5}).map(({progressM}, t) =>
      Math.abs(progressM - 8 * t),
    );

    expect(Math.max(...errorsM)).toBeLessThan(80);
  });
});

describe('starting', () => {
  it('has all of a 20 km loop ahead when nearer to its end than to its start', () => {
    const [step] = rideTrack('0,0 0,5000 5000,5000 5000,0 11,0', '8,0 8,1');

    expect(step).toMatchObject({status: 'onRoute', progressM: 0});
  });

  it('joins partway along the route', () => {
    const steps = rideTrack(STRAIGHT, '500,1200 0,1200');

    expect(steps.at(-1).progressM).toBeCloseTo(1200, 0);
  });

  it('gives no warning on the way to the route', () => {
    const steps = rideTrack(STRAIGHT, '500,0 0,0');

    expect(listStatusChanges(steps)).toEqual(['approaching', 'onRoute']);
  });

  it.each([300, 900])(
    'starts a loop that is approached along its last %d m',
    eastM => {
      const steps = rideTrack(LOOP, `${eastM},0 0,0 0,400`);

      expect(steps.at(-1).progressM).toBeCloseTo(400, 0);
    },
  );

  it('finds the return leg from the direction of travel', () => {
    const steps = rideTrack(OUT_AND_BACK, '0,3000 0,2880');

    expect(steps.at(-1).progressM).toBeCloseTo(7120, 0);
  });
});

describe('leaving the route', () => {
  it.each([
    [39, ['onRoute']],
    [41, ['onRoute', 'offRoute']],
  ])('reports a parallel road %d m away as %j', (eastM, expected) => {
    const steps = rideTrack(STRAIGHT, `0,0 ${eastM},100 ${eastM},600`);

    expect(listStatusChanges(steps)).toEqual(expected);
  });

  it('waits 10 s from the first fix beyond 40 m', () => {
    const steps = rideTrack(STRAIGHT, '0,500 300,500', {speedMs: 9});

    expect(steps.findIndex(({status}) => status === 'offRoute')).toBe(5 + 10);
  });

  it('warns after a wrong turn onto a later part of the route', () => {
    const steps = rideTrack(FIGURE_OF_EIGHT, '0,0 0,500 -200,500');

    expect(listStatusChanges(steps)).toEqual(['onRoute', 'offRoute']);
  });

  it('skips to that later part once the rider keeps following it', () => {
    const steps = rideTrack(FIGURE_OF_EIGHT, '0,0 0,500 -400,500');

    expect(steps.at(-1).progressM).toBeCloseTo(4900, 0);
  });

  it('has 75 km of a 100 km loop left after a detour from km 20 to km 25', () => {
    const steps = rideTrack(
      '0,0 0,30000 20000,30000 20000,0 0,0',
      '0,19900 0,20000 800,22000 0,25000',
    );

    expect(steps.at(-1).progressM).toBeCloseTo(25_000, -1);
  });

  it('reports riding against the route', () => {
    const steps = rideTrack(STRAIGHT, '0,0 0,500 0,300 0,600');

    expect(listStatusChanges(steps)).toEqual([
      'onRoute',
      'wrongWay',
      'onRoute',
    ]);
  });

  it('continues on the return leg after turning early', () => {
    const steps = rideTrack(OUT_AND_BACK, '0,0 0,2000 0,1800');

    expect(steps.at(-1).progressM).toBeCloseTo(8200, 0);
  });
});

describe('after the finish', () => {
  it('starts again for a rider who returned to the start early', () => {
    const steps = rideTrack(OUT_AND_BACK, '0,0 0,1000 0,0 0,400');

    expect(steps.at(-1).progressM).toBeCloseTo(400, 0);
  });

  it('stays arrived for a rider who completed the loop', () => {
    const steps = rideTrack(LOOP, `${LOOP} 0,400`);

    expect(steps.at(-1).status).toBe('arrived');
  });
});

it('passes through 1 km of GPS drift in a recorded route', () => {
  const drift = '10,500 0,510 '.repeat(36);

  const steps = rideTrack(`0,0 ${drift}0,2000`, STRAIGHT);

  expect(listStatusChanges(steps)).toEqual(['onRoute', 'arrived']);
});
