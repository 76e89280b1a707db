import {OUTDOOR_SPORTS} from '../../sport';
import {getPercentage} from '../arithmetic';
import {getCurrentGradePct} from '../currentValues';
import {defineFamily, definePerScope} from '../metric';
import type {MetricContext} from '../metricContext';

function getElevationM({
  recording: {status, sample, stream},
}: MetricContext): number | undefined {
  return status === 'recording' && sample.ele !== undefined
    ? stream.elevation?.smoothedEleM
    : sample.ele;
}

function getVerticalSpeedMs({
  recording,
  analysis,
}: MetricContext): number | undefined {
  return recording.status === 'recording' && recording.sample.ele !== undefined
    ? analysis?.terrain?.verticalSpeedMs
    : undefined;
}

export const ELEVATION_METRICS = defineFamily(
  {family: 'elevation', sports: OUTDOOR_SPORTS},
  [
    {key: 'elevation', quantity: 'elevation', getValue: getElevationM},
    {
      key: 'elevationProfile',
      quantity: 'elevation',
      graphic: 'profile',
      getValue: getElevationM,
    },
    {
      key: 'grade',
      quantity: 'grade',
      getValue: ({recording}) => getCurrentGradePct(recording),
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
    {
      key: 'verticalSpeed',
      quantity: 'verticalSpeed',
      getValue: getVerticalSpeedMs,
    },
    ...definePerScope({
      key: 'avgAscentRate',
      quantity: 'verticalSpeed',
      getValue: ({eleM, ascentM, movingS}) => eleM && ascentM / movingS,
    }),
    ...definePerScope({
      key: 'avgGrade',
      quantity: 'grade',
      getValue: ({gradePct, ascentM, descentM, distanceM}) =>
        gradePct && getPercentage(ascentM - descentM, distanceM),
    }),
    ...definePerScope({
      key: 'maxGrade',
      quantity: 'grade',
      getValue: ({gradePct}) => gradePct?.max,
    }),
    ...definePerScope({
      key: 'minGrade',
      quantity: 'grade',
      getValue: ({gradePct}) => gradePct?.min,
    }),
    ...definePerScope({
      key: 'maxElevation',
      quantity: 'elevation',
      getValue: ({eleM}) => eleM?.max,
    }),
    ...definePerScope({
      key: 'minElevation',
      quantity: 'elevation',
      getValue: ({eleM}) => eleM?.min,
    }),
    {
      key: 'uphillTime',
      quantity: 'duration',
      getValue: ({analysis}) => analysis?.terrain?.uphill.durationS,
    },
    {
      key: 'downhillTime',
      quantity: 'duration',
      getValue: ({analysis}) => analysis?.terrain?.downhill.durationS,
    },
  ],
);
