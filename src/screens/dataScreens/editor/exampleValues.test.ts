import {METRIC_CATALOG} from '../../../domain/metrics/catalog';
import {formatExampleValue} from './exampleValues';

it('has an example for every metric', () => {
  expect(
    METRIC_CATALOG.filter(
      metric => formatExampleValue(metric, 'metric') === '--',
    ),
  ).toEqual([]);
});
