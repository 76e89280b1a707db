import {METRIC_CATALOG} from '../../domain/metrics/catalog';
import {getMetricLabel} from '../../i18n/metricText';
import {fitTileHeader} from './fitTileHeader';

/** One of 24 tiles on a 320 × 568 pt phone. */
const SMALLEST_TILE = {width: 100, height: 50};

it('keeps the unit where there is room', () => {
  expect(fitTileHeader('Speed', 'km/h', SMALLEST_TILE).showsDetail).toBe(true);
});

it('drops the unit before it abbreviates', () => {
  expect(fitTileHeader('Max cadence', 'rpm', SMALLEST_TILE)).toMatchObject({
    text: 'Max cadence',
    showsDetail: false,
  });
});

it('abbreviates no more than it must', () => {
  expect(fitTileHeader('Last lap max speed', 'km/h', SMALLEST_TILE).text).toBe(
    'Last max speed',
  );
});

it('fits every label into the smallest tile at 9 pt or more', () => {
  const labels = METRIC_CATALOG.map(({key}) => getMetricLabel(key));

  expect(
    labels.filter(
      label => fitTileHeader(label, '', SMALLEST_TILE).fontSize < 9,
    ),
  ).toEqual([]);
});
