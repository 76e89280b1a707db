import {convertSpeedToPace} from '../../units';
import {defineFamily} from '../metric';

export const FOOTPOD_METRICS = defineFamily({family: 'pace', sports: ['run']}, [
  {
    key: 'footpodPace',
    quantity: 'pace',
    getValue: ({sensors}) =>
      convertSpeedToPace(sensors?.sources.footpod?.footpodSpeedMs),
  },
  {
    key: 'footpodStrideLength',
    quantity: 'strideLength',
    getValue: ({sensors}) => sensors?.sources.footpod?.strideLengthM,
  },
]);
