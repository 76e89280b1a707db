import {METRIC_CATALOG} from '../domain/metrics/catalog';
import {getMetricLabel} from './metricText';
import {searchMetrics} from './searchMetrics';

function searchKeys(query) {
  return searchMetrics(METRIC_CATALOG, query).map(({key}) => key);
}

it.each([
  ['hr', 'heartRate'],
  ['bpm', 'heartRate'],
  [' Pulse ', 'heartRate'],
  ['ＨＲ', 'heartRate'],
  ['watts', 'power'],
  ['watt', 'power'],
  ['rpm', 'cadence'],
  ['w/kg', 'powerPerMass'],
  ['3s power', 'power3s'],
  ['np', 'weightedPower'],
  ['tss', 'load'],
  ['altitude', 'elevation'],
  ['gradient', 'grade'],
  ['average hr', 'avgHeartRate'],
  ['lap watts', 'avgPowerLap'],
  ['tailwind', 'headwind'],
])('ranks the metric that "%s" means first', (query, expected) => {
  expect(searchKeys(query)[0]).toBe(expected);
});

it('does not find "hr" inside "threshold"', () => {
  expect(searchKeys('hr')).not.toContain('pacePctThreshold');
});

it.each(['xyzzy', '(.*', '心拍'])('finds nothing for "%s"', query => {
  expect(searchKeys(query)).toEqual([]);
});

it('finds every metric by its label', () => {
  expect(
    METRIC_CATALOG.filter(
      ({key}) => !searchKeys(getMetricLabel(key)).includes(key),
    ),
  ).toEqual([]);
});
