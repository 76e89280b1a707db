import type {FigureProps} from '../../components/Figure';
import type {Statistic} from '../../components/StatisticGrid';
import {formatGears} from '../../domain/sensors/gears';
import type {Sensor, SensorType} from '../../domain/sensors/sensor';
import type {SensorValues} from '../../domain/sensors/sensorValues';
import {
  convertSpeedToPace,
  type Quantity,
  type UnitSystem,
} from '../../domain/units';
import type {en} from '../../i18n/en';
import {
  formatValue,
  getUnitLabel,
  MISSING_VALUE_TEXT,
} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';

interface Readout {
  name: keyof typeof en.sensors.readouts;
  quantity: Quantity;
  value: number | undefined;
}

/** The first readout of a role is its main one. */
function listReadouts(role: SensorType, values: SensorValues): Readout[] {
  const {gears, radarTargets} = values;
  const speedMs = values.trainerSpeedMs ?? values.wheelSpeedMs;
  const pace = convertSpeedToPace(values.footpodSpeedMs);
  const readoutsByRole: Record<SensorType, Readout[]> = {
    trainer: [],
    hr: [{name: 'hr', quantity: 'heartRate', value: values.hr}],
    footpod: [
      {name: 'stepRate', quantity: 'stepRate', value: values.stepRate},
      {name: 'pace', quantity: 'pace', value: pace},
    ],
    power: [{name: 'power', quantity: 'power', value: values.powerW}],
    speed: [{name: 'speed', quantity: 'speed', value: speedMs}],
    cadence: [{name: 'cadence', quantity: 'cadence', value: values.cadence}],
    radar: [{name: 'cars', quantity: 'count', value: radarTargets?.length}],
    shifting: [
      {name: 'frontGear', quantity: 'count', value: gears?.frontGear},
      {name: 'rearGear', quantity: 'count', value: gears?.rearGear},
    ],
    tire: [
      {name: 'pressure', quantity: 'pressure', value: values.tirePressurePa},
      {
        name: 'temperature',
        quantity: 'temperature',
        value: values.tireTemperatureC,
      },
    ],
    glasses: [],
  };
  return readoutsByRole[role];
}

export function listSensorStatistics(
  {roles}: Sensor,
  values: SensorValues,
): Statistic[] {
  const readouts = roles.flatMap(role => listReadouts(role, values));
  const {leftBalancePct} = values;
  if (leftBalancePct !== undefined) {
    readouts.push({
      name: 'balance',
      quantity: 'percent',
      value: leftBalancePct,
    });
  }
  return readouts.map(({name, quantity, value}) => ({
    label: i18n.t(`sensors:readouts.${name}`),
    quantity,
    value,
  }));
}

/** Returns the one value that stands for the sensor. Glasses have none. */
export function getSensorFigure(
  {type}: Sensor,
  values: SensorValues,
  units: UnitSystem,
): FigureProps | undefined {
  if (type === 'shifting') {
    const text = values.gears && formatGears(values.gears);
    return {text: text ?? MISSING_VALUE_TEXT};
  }
  const [readout] = listReadouts(type === 'trainer' ? 'power' : type, values);
  return (
    readout && {
      text: formatValue(readout.quantity, readout.value, units),
      unit:
        type === 'radar'
          ? i18n.t('sensors:radar.carUnit', {count: readout.value ?? 0})
          : getUnitLabel(readout.quantity, units),
    }
  );
}
