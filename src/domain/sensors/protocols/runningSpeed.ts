import {type FieldValues, hasBit, readFields} from '../bytes';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';

const SERVICE_UUID = '1814';
const RUNNING_BIT = 2;
/** Most footpods count strides, some count steps. No one sustains a higher stride rate. */
const MAX_STRIDES_PER_MINUTE = 125;

const FIELDS = [
  {name: 'flags', type: 'uint8'},
  {name: 'speedMs', type: 'uint16', resolution: 1 / 256},
  {name: 'cadencePerMinute', type: 'uint8'},
  {bit: 0, name: 'strideLengthM', type: 'uint16', resolution: 0.01},
  {bit: 1, name: 'distanceM', type: 'uint32', resolution: 0.1},
] as const;

interface RunningData extends FieldValues<typeof FIELDS> {
  isRunning: boolean;
}

export function decodeRunningSpeed(bytes: Uint8Array): RunningData | undefined {
  const fields = readFields(bytes, FIELDS, bytes[0]);
  return fields && {...fields, isRunning: hasBit(fields.flags, RUNNING_BIT)};
}

export const RUNNING_SPEED: Protocol = {
  id: 'runningSpeed',
  identifyType: advertisement =>
    advertisesService(advertisement, SERVICE_UUID) && 'footpod',
  characteristic: defineCharacteristic(SERVICE_UUID, '2a53'),
  role: 'footpod',
  readMeasurement({bytes}) {
    const data = decodeRunningSpeed(bytes);
    if (data === undefined) {
      return undefined;
    }
    const {speedMs, cadencePerMinute, strideLengthM} = data;
    // The speed field is mandatory, so a sensor that only counts steps sends 0.
    const hasSpeed = speedMs > 0 || cadencePerMinute === 0;
    const countsSteps = cadencePerMinute > MAX_STRIDES_PER_MINUTE;
    return {
      values: {
        footpodSpeedMs: hasSpeed ? speedMs : undefined,
        stepRate: countsSteps ? cadencePerMinute : 2 * cadencePerMinute,
        strideLengthM,
      },
    };
  },
};
