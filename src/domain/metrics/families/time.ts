import {divideValues, getPercentage} from '../arithmetic';
import {defineFamily, definePerScope} from '../metric';

export const TIME_METRICS = defineFamily({family: 'time'}, [
  ...definePerScope({
    key: 'movingTime',
    quantity: 'duration',
    getValue: statistics => statistics.movingS,
  }),
  {
    key: 'elapsedTime',
    quantity: 'duration',
    getValue: ({recording}) => recording.sample.t,
  },
  {
    key: 'elapsedTimeLap',
    quantity: 'duration',
    getValue: ({recording}) => recording.sample.t - recording.lapStartT,
  },
  {
    key: 'pausedTime',
    quantity: 'duration',
    getValue: ({recording}) =>
      recording.sample.t - recording.activityStatistics.movingS,
  },
  {
    key: 'movingShare',
    quantity: 'percent',
    getValue: ({recording}) =>
      getPercentage(recording.activityStatistics.movingS, recording.sample.t),
  },
  {
    key: 'avgLapTime',
    quantity: 'duration',
    getValue: ({recording: {activityStatistics, lapStatistics, lapCount}}) =>
      divideValues(
        activityStatistics.movingS - lapStatistics.movingS,
        lapCount,
      ),
  },
  {
    key: 'lapNumber',
    quantity: 'count',
    getValue: ({recording}) => recording.lapCount + 1,
  },
  {key: 'timeOfDay', quantity: 'timeOfDay', getValue: ({timeMs}) => timeMs},
  {
    key: 'startTime',
    quantity: 'timeOfDay',
    getValue: ({activity}) => Date.parse(activity.startedAt),
  },
]);
