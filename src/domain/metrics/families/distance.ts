import {defineFamily, definePerScope} from '../metric';

export const DISTANCE_METRICS = defineFamily(
  {family: 'distance'},
  definePerScope({
    key: 'distance',
    quantity: 'distance',
    getValue: statistics => statistics.distanceM,
  }),
);
