import chunk from 'lodash/chunk';
import mean from 'lodash/mean';
import type {ChartValues} from '../../../components/charts/createAreaPaths';
import type {Sample} from '../../../domain/activity/activity';
import type {ChartReadings} from '../../../domain/analysis/chartSeries';

const POINT_COUNT = 240;
const PROFILE_COUNT = 2;

/** In order of preference. Elevation shows the climbs, and speed a stop or a drive. */
const SOURCES = [
  {field: 'eleM', sampleField: 'ele'},
  {field: 'speedMs', sampleField: 'speedMs'},
  {field: 'powerW', sampleField: 'powerW'},
  {field: 'hr', sampleField: 'hr'},
] as const;

interface Profile {
  field: keyof ChartReadings;
  values: ChartValues;
}

/** Returns the charts that help most to locate a position in `samples`, spaced by sample index. */
export function listProfiles(samples: readonly Sample[]): Profile[] {
  const groups = chunk(samples, Math.ceil(samples.length / POINT_COUNT));
  return SOURCES.filter(({sampleField}) =>
    samples.some(sample => sample[sampleField] !== undefined),
  )
    .slice(0, PROFILE_COUNT)
    .map(({field, sampleField}) => ({
      field,
      values: groups.map(group => {
        const readings = group.flatMap(sample => sample[sampleField] ?? []);
        return readings.length > 0 ? mean(readings) : null;
      }),
    }));
}
