import {getWindowAverage} from '../../activity/rollingWindow';
import {getAverageSpeedMs} from '../../activity/statistics';
import {CYCLING_SPORTS} from '../../sport';
import {defineFamily, definePerScope} from '../metric';

export const SPEED_METRICS = defineFamily(
  {family: 'speed', sports: CYCLING_SPORTS},
  [
    {
      key: 'speed',
      runKey: 'pace',
      quantity: 'speed',
      getValue: ({recording}) => recording.sample.speedMs,
    },
    {
      key: 'speed30s',
      runKey: 'pace30s',
      quantity: 'speed',
      getValue: ({recording}) =>
        getWindowAverage(recording.stream.speedWindow, 30),
    },
    ...definePerScope({
      key: 'avgSpeed',
      runKey: 'avgPace',
      quantity: 'speed',
      getValue: getAverageSpeedMs,
    }),
    ...definePerScope({
      key: 'maxSpeed',
      runKey: 'bestPace',
      quantity: 'speed',
      getValue: statistics => statistics.speedMs?.max,
    }),
  ],
);
