import {en} from '../../i18n/en';
import {METRIC_CATALOG, resolveMetric} from './catalog';

it('has exactly one text entry per metric', () => {
  expect(METRIC_CATALOG.map(({key}) => key).sort()).toEqual(
    Object.keys(en.metrics).sort(),
  );
});

it('shows pace in a speed tile on a run', () => {
  expect(resolveMetric('avgSpeedLap', 'run').key).toBe('avgPaceLap');
});

it('leaves elevation out of an indoor ride', () => {
  expect(resolveMetric('elevation', 'indoorRide')).toBeUndefined();
});

it('gives every metric its own label', () => {
  const labels = Object.values(en.metrics).map(({label}) => label);

  expect(
    labels.filter((label, index) => labels.indexOf(label) < index),
  ).toEqual([]);
});

it('resolves every runKey to a metric for runs', () => {
  expect(
    METRIC_CATALOG.filter(
      ({key, runKey}) => runKey && !resolveMetric(key, 'run'),
    ),
  ).toEqual([]);
});
