import type {Fix} from '../../recording/fix';
import {getCurrentFix} from '../../recording/gpsOdometer';
import {OUTDOOR_SPORTS} from '../../sport';
import {SECONDS_PER_HOUR} from '../../units';
import {divideValues} from '../arithmetic';
import {getCurrentHeadingDeg} from '../currentValues';
import {defineFamily} from '../metric';
import type {MetricContext} from '../metricContext';
import {getDrainPctPerHour} from '../phoneBattery';

function getFix({recording}: MetricContext): Fix | undefined {
  return getCurrentFix(recording.odometer, recording.sample.t);
}

export const DEVICE_METRICS = [
  ...defineFamily({family: 'device'}, [
    {
      key: 'phoneBattery',
      quantity: 'percent',
      getValue: ({phoneBattery}) => phoneBattery?.latest.levelPct,
    },
    {
      key: 'phoneBatteryDrain',
      quantity: 'percent',
      getValue: ({phoneBattery}) =>
        phoneBattery && getDrainPctPerHour(phoneBattery),
    },
    {
      key: 'phoneBatteryTimeLeft',
      quantity: 'duration',
      getValue: ({phoneBattery}) =>
        phoneBattery &&
        divideValues(
          phoneBattery.latest.levelPct * SECONDS_PER_HOUR,
          getDrainPctPerHour(phoneBattery),
        ),
    },
  ]),
  ...defineFamily({family: 'device', sports: OUTDOOR_SPORTS}, [
    {
      key: 'gpsAccuracy',
      quantity: 'shortDistance',
      getValue: context => getFix(context)?.accuracyM,
    },
    {
      key: 'heading',
      quantity: 'compassPoint',
      getValue: ({recording}) => getCurrentHeadingDeg(recording),
    },
    {
      key: 'latitude',
      quantity: 'coordinate',
      getValue: context => getFix(context)?.lat,
    },
    {
      key: 'longitude',
      quantity: 'coordinate',
      getValue: context => getFix(context)?.lon,
    },
  ]),
];
