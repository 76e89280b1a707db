import {formatGears} from '../../sensors/gears';
import {CYCLING_SPORTS} from '../../sport';
import {defineFamily} from '../metric';

export const SHIFTING_METRICS = defineFamily(
  {family: 'shifting', sports: CYCLING_SPORTS},
  [
    {
      key: 'gear',
      quantity: 'ratio',
      getValue: ({sensors}) =>
        sensors?.gears?.rearTeeth ?? sensors?.gears?.rearGear,
      getText: ({sensors}) => sensors?.gears && formatGears(sensors.gears),
    },
    {
      key: 'gearDiagram',
      quantity: 'count',
      graphic: 'gears',
      getValue: ({sensors}) => sensors?.gears?.rearGear,
    },
    {
      key: 'frontGear',
      quantity: 'count',
      getValue: ({sensors}) => sensors?.gears?.frontGear,
    },
    {
      key: 'rearGear',
      quantity: 'count',
      getValue: ({sensors}) => sensors?.gears?.rearGear,
    },
    {
      key: 'gearRatio',
      quantity: 'ratio',
      getValue: ({sensors}) => sensors?.gears?.ratio,
    },
    {
      key: 'gearDevelopment',
      quantity: 'strideLength',
      getValue: ({sensors}) => sensors?.gears?.developmentM,
    },
    {
      key: 'frontShiftCount',
      quantity: 'count',
      getValue: ({sensors}) =>
        sensors?.totals.activityStatistics.frontShiftCount,
    },
    {
      key: 'rearShiftCount',
      quantity: 'count',
      getValue: ({sensors}) =>
        sensors?.totals.activityStatistics.rearShiftCount,
    },
  ],
);
