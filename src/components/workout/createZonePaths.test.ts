import {createTimeline} from '../../domain/workouts/timeline';
import {createZonePaths} from './createZonePaths';

it('draws 500 steps with one path per zone', () => {
  const steps = [100, 50].map(powerPct => ({
    durS: 30,
    target: 'power',
    low: powerPct,
    high: powerPct,
  }));
  const timeline = createTimeline({
    sport: 'ride',
    steps: [{repeat: 250, steps}],
  });

  const paths = createZonePaths(timeline, {width: 300, height: 50});

  expect([...paths.keys()]).toEqual([3, 0]);
});
