import {REQUIRED_TIERS} from '../../../../contract/entitlements';
import {
  getCarSpeedMs,
  getTimeToPassS,
  type RadarCar,
} from '../../sensors/radar';
import {definePerSensorScope} from '../definePerSensorScope';
import {defineFamily} from '../metric';
import type {MetricContext} from '../metricContext';

function getNearestCar({sensors}: MetricContext): RadarCar | undefined {
  return sensors?.radar?.cars[0];
}

export const RADAR_METRICS = defineFamily(
  {family: 'radar', sports: ['ride'], tier: REQUIRED_TIERS.radar},
  [
    {
      key: 'carCount',
      quantity: 'count',
      tier: 'free',
      getValue: ({sensors}) => sensors?.radar?.cars.length,
    },
    {
      key: 'timeToPass',
      quantity: 'seconds',
      getValue: ({sensors}) => getTimeToPassS(sensors?.radar?.cars ?? []),
    },
    {
      key: 'carDistance',
      quantity: 'shortDistance',
      getValue: context => getNearestCar(context)?.distanceM,
    },
    {
      key: 'carSpeed',
      quantity: 'speed',
      getValue: context => {
        const car = getNearestCar(context);
        return car && getCarSpeedMs(car, context.recording.sample.speedMs);
      },
    },
    {
      key: 'carClosingSpeed',
      quantity: 'speed',
      getValue: context => getNearestCar(context)?.closingSpeedMs,
    },
    ...definePerSensorScope({
      key: 'passCount',
      quantity: 'count',
      getValue: ({passCount}) => passCount,
    }),
    {
      key: 'maxPassSpeed',
      quantity: 'speed',
      getValue: ({sensors}) =>
        sensors?.totals.activityStatistics.maxPassSpeedMs,
    },
  ],
);
