// Stored data screens, favorites and plan days refer to built-in content by these ids.
import difference from 'lodash/difference';
import map from 'lodash/map';
import {METRIC_CATALOG} from '../../src/domain/metrics/catalog';
import {PLAN_CATALOG} from '../../src/domain/plans/planCatalog';
import {listBuiltInWorkouts} from '../../src/domain/workouts/library';
import {readReleasedFile} from './releasedData';

it.each([
  ['metricKeys.txt', map(METRIC_CATALOG, 'key')],
  ['workoutIds.txt', map(listBuiltInWorkouts(), 'id')],
  ['planIds.txt', map(PLAN_CATALOG, 'id')],
])('still has every id in %s', (fileName, currentIds) => {
  const releasedIds = String(readReleasedFile(fileName)).trim().split(/\s+/);

  expect(difference(releasedIds, currentIds)).toEqual([]);
});
