import {getGradePct} from '../../activity/grade';
import {OUTDOOR_SPORTS} from '../../sport';
import {defineFamily, definePerScope} from '../metric';

export const ELEVATION_METRICS = defineFamily(
  {family: 'elevation', sports: OUTDOOR_SPORTS},
  [
    {
      key: 'elevation',
      quantity: 'elevation',
      getValue: ({recording: {status, sample, stream}}) =>
        status === 'recording' && sample.ele !== undefined
          ? stream.elevation?.smoothedEleM
          : sample.ele,
    },
    {
      key: 'grade',
      quantity: 'grade',
      getValue: ({recording: {sample, stream}}) =>
        sample.ele === undefined ? undefined : getGradePct(stream.gradeWindow),
    },
    ...definePerScope({
      key: 'ascent',
      quantity: 'elevation',
      getValue: ({eleM, ascentM}) => eleM && ascentM,
    }),
    ...definePerScope({
      key: 'descent',
      quantity: 'elevation',
      getValue: ({eleM, descentM}) => eleM && descentM,
    }),
    ...definePerScope({
      key: 'avgAscentRate',
      quantity: 'verticalSpeed',
      getValue: ({eleM, ascentM, movingS}) => eleM && ascentM / movingS,
    }),
    ...definePerScope({
      key: 'maxGrade',
      quantity: 'grade',
      getValue: ({gradePct}) => gradePct?.max,
    }),
    {
      key: 'maxElevation',
      quantity: 'elevation',
      getValue: ({recording}) => recording.activityStatistics.eleM?.max,
    },
    {
      key: 'minElevation',
      quantity: 'elevation',
      getValue: ({recording}) => recording.activityStatistics.eleM?.min,
    },
  ],
);
