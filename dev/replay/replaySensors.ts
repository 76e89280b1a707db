import type {Sport} from '../../src/domain/sport';
import {pairSensor} from '../simulators/sensors/pairSensor';
import type {Effort} from '../simulators/sensors/sensorSimulator';
import type {SensorName} from '../simulators/sensors/simulatedSensors';
import type {SimulatedPhone} from '../simulators/simulatedPhone';
import type {ReplayRow} from './parseReplayRows';

/** Each column has its own sensor, so that an empty cell is a missing packet. */
type Channels = Partial<Record<keyof Effort, SensorName>>;

const CHANNELS_BY_SPORT: Record<Sport, Channels> = {
  ride: {hr: 'heartRate', powerW: 'powerMeter', cadence: 'cadence'},
  run: {hr: 'heartRate', cadence: 'footpod'},
  indoorRide: {
    hr: 'heartRate',
    powerW: 'powerMeter',
    cadence: 'cadence',
    speedMs: 'trainer',
  },
};

/** Pairs the sensors of `sport`. Returns a function that sends a row as their packets. */
export async function pairReplaySensors(
  phone: SimulatedPhone,
  {sport, hasPowerMeter}: {sport: Sport; hasPowerMeter: boolean},
): Promise<(row: ReplayRow) => void> {
  const channels = Object.entries(CHANNELS_BY_SPORT[sport]).filter(
    ([, name]) => hasPowerMeter || name !== 'powerMeter',
  );
  // The sensors send nothing by themselves.
  phone.sensors.effort = {speedMs: undefined};
  for (const [, name] of channels) {
    await pairSensor(phone, name);
  }
  return row => {
    for (const [column, name] of channels) {
      const effort = {[column]: row[column as keyof Effort]};
      phone.sensors.devices[name].advanceSecond?.(effort);
    }
  };
}
