import {getWindowAverage} from '../../activity/rollingWindow';
import {getAverageSpeedMs} from '../../activity/statistics';
import type {Recording} from '../../recording/recording';
import {convertSpeedToPace} from '../../units';
import {defineFamily, definePerScope} from '../metric';

/** The longest average that still shows a change of pace within 15 s. */
const PACE_WINDOW_S = 15;

function getSmoothedPace(
  {status, sample, stream}: Recording,
  durationS: number,
): number | undefined {
  // The window does not advance during a pause.
  return convertSpeedToPace(
    status === 'recording'
      ? getWindowAverage(stream.speedWindow, durationS)
      : sample.speedMs,
  );
}

export const PACE_METRICS = defineFamily({family: 'pace', sports: ['run']}, [
  {
    key: 'pace',
    quantity: 'pace',
    getValue: ({recording}) => getSmoothedPace(recording, PACE_WINDOW_S),
  },
  {
    key: 'pace30s',
    quantity: 'pace',
    getValue: ({recording}) => getSmoothedPace(recording, 30),
  },
  ...definePerScope({
    key: 'avgPace',
    quantity: 'pace',
    getValue: statistics => convertSpeedToPace(getAverageSpeedMs(statistics)),
  }),
  ...definePerScope({
    key: 'bestPace',
    quantity: 'pace',
    getValue: statistics => convertSpeedToPace(statistics.speedMs?.max),
  }),
]);
