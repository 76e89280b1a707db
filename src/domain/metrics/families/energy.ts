import {defineFamily, definePerScope} from '../metric';

export const ENERGY_METRICS = defineFamily(
  {family: 'energy'},
  definePerScope({
    key: 'calories',
    quantity: 'calories',
    getValue: statistics => statistics.calories,
  }),
);
