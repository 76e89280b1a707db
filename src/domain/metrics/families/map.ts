import {OUTDOOR_SPORTS} from '../../sport';
import {defineFamily} from '../metric';

export const MAP_METRICS = defineFamily(
  {family: 'navigation', sports: OUTDOOR_SPORTS},
  [
    {
      key: 'map',
      graphic: 'map',
      quantity: 'distance',
      getValue: ({recording}) => recording.activityStatistics.distanceM,
    },
  ],
);
