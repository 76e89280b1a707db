import {suppliesRole} from '../../sensors/sensorValues';
import {getTargetValue, type TrainerMode} from '../../sensors/trainer';
import {defineFamily} from '../metric';
import type {MetricContext} from '../metricContext';

function getTarget(
  {sensors}: MetricContext,
  mode: TrainerMode,
): number | undefined {
  const target = sensors?.trainer?.target;
  return target?.mode === mode ? getTargetValue(target) : undefined;
}

export const TRAINER_METRICS = defineFamily(
  {family: 'trainer', sports: ['indoorRide']},
  [
    {
      key: 'trainerPower',
      quantity: 'power',
      getValue: ({sensors}) =>
        sensors?.devices.find(
          ({type, values}) =>
            type === 'trainer' && suppliesRole(values, 'power'),
        )?.values.powerW,
    },
    {
      key: 'trainerTargetPower',
      quantity: 'power',
      getValue: context => getTarget(context, 'power'),
    },
    {
      key: 'trainerResistance',
      quantity: 'percent',
      getValue: context => getTarget(context, 'resistance'),
    },
    {
      key: 'trainerGrade',
      quantity: 'grade',
      getValue: context => getTarget(context, 'grade'),
    },
  ],
);
