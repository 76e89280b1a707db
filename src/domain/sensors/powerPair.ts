import type {Sensor} from './sensor';
import type {SensorValues} from './sensorValues';
import type {LiveSensor} from './sources';

type PowerValues = Pick<SensorValues, 'powerW' | 'leftBalancePct'>;

/** True for the left and the right unit of a power meter that appears as two sensors. */
export function isPowerPair(sensor: Sensor, other: Sensor): boolean {
  const sides = [sensor.powerSide, other.powerSide];
  return (
    sides.includes('left') &&
    sides.includes('right') &&
    sensor.manufacturer === other.manufacturer
  );
}

function addSides(left: SensorValues, right: SensorValues): PowerValues {
  // A unit that is linked to the other one already reports the total.
  const linked = [left, right].find(values => values.measuresBothLegs);
  if (linked) {
    return {powerW: linked.powerW, leftBalancePct: linked.leftBalancePct};
  }
  const {powerW: leftW = 0} = left;
  const {powerW: rightW = 0} = right;
  const powerW = leftW + rightW;
  return {
    powerW,
    leftBalancePct: powerW > 0 ? (100 * leftW) / powerW : undefined,
  };
}

/** False if `sensor` could be the single-sided meter of another bike, which doubles its own leg. */
function hasOwnCounterpart(
  sensor: Sensor,
  sensors: readonly Sensor[],
): boolean {
  const listCounterparts = (unit: Sensor): Sensor[] =>
    sensors.filter(other => isPowerPair(unit, other));
  const counterparts = listCounterparts(sensor);
  return counterparts.some(
    other => listCounterparts(other).length <= counterparts.length,
  );
}

function calculateTotal(
  sensor: LiveSensor,
  sensors: readonly LiveSensor[],
): PowerValues | undefined {
  const {powerSide, values} = sensor;
  if (powerSide === undefined || values.powerW === undefined) {
    return undefined;
  }
  const counterpart = sensors.find(
    other => isPowerPair(sensor, other) && other.values.powerW !== undefined,
  );
  if (counterpart) {
    return powerSide === 'left'
      ? addSides(values, counterpart.values)
      : addSides(counterpart.values, values);
  }
  return hasOwnCounterpart(sensor, sensors) && !values.measuresBothLegs
    ? {powerW: 2 * values.powerW, leftBalancePct: undefined}
    : undefined;
}

/** Gives each unit of a pair the power of both legs. While one is silent, the other counts twice. */
export function mergePowerPairs(sensors: readonly LiveSensor[]): LiveSensor[] {
  return sensors.map(sensor => {
    const total = calculateTotal(sensor, sensors);
    return total ? {...sensor, values: {...sensor.values, ...total}} : sensor;
  });
}
