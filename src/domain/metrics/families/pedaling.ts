import {getAverage} from '../../activity/aggregate';
import {getTorqueNm} from '../../sensors/sensorStatistics';
import {CYCLING_SPORTS} from '../../sport';
import {definePerSensorScope} from '../definePerSensorScope';
import {defineFamily} from '../metric';
import type {MetricContext} from '../metricContext';

function getLegPowerW(
  {sensors}: MetricContext,
  side: 'left' | 'right',
): number | undefined {
  const {powerW, leftBalancePct} = sensors?.sources.power ?? {};
  if (powerW === undefined || leftBalancePct === undefined) {
    return undefined;
  }
  const leftPowerW = (powerW * leftBalancePct) / 100;
  return side === 'left' ? leftPowerW : powerW - leftPowerW;
}

export const PEDALING_METRICS = defineFamily(
  {family: 'pedaling', sports: CYCLING_SPORTS},
  [
    {
      key: 'leftBalance',
      quantity: 'percent',
      getValue: ({sensors}) => sensors?.sources.power?.leftBalancePct,
    },
    ...definePerSensorScope({
      key: 'avgLeftBalance',
      quantity: 'percent',
      getValue: ({leftBalancePct}) => getAverage(leftBalancePct),
    }),
    {
      key: 'leftPower',
      quantity: 'power',
      getValue: context => getLegPowerW(context, 'left'),
    },
    {
      key: 'rightPower',
      quantity: 'power',
      getValue: context => getLegPowerW(context, 'right'),
    },
    {
      key: 'torque',
      quantity: 'torque',
      getValue: ({recording}) => getTorqueNm(recording.sample),
    },
    ...definePerSensorScope({
      key: 'avgTorque',
      quantity: 'torque',
      getValue: ({torqueNm}) => getAverage(torqueNm),
    }),
    {
      key: 'maxTorque',
      quantity: 'torque',
      getValue: ({sensors}) => sensors?.totals.activityStatistics.torqueNm?.max,
    },
    {
      key: 'peakForce',
      quantity: 'force',
      getValue: ({sensors}) => sensors?.sources.power?.peakForceN,
    },
    {
      key: 'peakAngle',
      quantity: 'angle',
      getValue: ({sensors}) => sensors?.sources.power?.peakAngleDeg,
    },
    {
      key: 'topDeadSpot',
      quantity: 'angle',
      getValue: ({sensors}) => sensors?.sources.power?.topDeadSpotDeg,
    },
    {
      key: 'bottomDeadSpot',
      quantity: 'angle',
      getValue: ({sensors}) => sensors?.sources.power?.bottomDeadSpotDeg,
    },
  ],
);
