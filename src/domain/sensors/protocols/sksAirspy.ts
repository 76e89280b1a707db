import {defineCharacteristic} from '../gatt';
import type {Measurement, Packet, Protocol} from '../protocol';

const TYPE_OFFSET = 14;
const PRESSURE_TYPE = 0x2e;
const STATUS_TYPE = 0x0d;
const STATUS_MARKER_OFFSET = 6;
const STATUS_MARKER = 0x22;

function readFloat32(bytes: Uint8Array, offset: number): number | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const value = view.getFloat32(offset, true);
  return Number.isFinite(value) ? value : undefined;
}

function readMeasurement({bytes}: Packet): Measurement | undefined {
  if (bytes[TYPE_OFFSET] === PRESSURE_TYPE) {
    const pressureKpa = readFloat32(bytes, 8);
    return {
      values: {tirePressurePa: pressureKpa && Math.max(0, 1000 * pressureKpa)},
    };
  }
  if (
    bytes[TYPE_OFFSET] === STATUS_TYPE &&
    bytes[STATUS_MARKER_OFFSET] === STATUS_MARKER
  ) {
    const batteryPct = readFloat32(bytes, 7);
    return {
      values: {
        tireTemperatureC: readFloat32(bytes, 0),
        batteryPct: batteryPct && Math.max(0, Math.round(batteryPct)),
      },
    };
  }
  return undefined;
}

/** Many unrelated devices have service FFF0, so only a valid packet proves a tire sensor. */
export const SKS_AIRSPY: Protocol = {
  id: 'sksAirspy',
  identifyType: ({name}) => name.startsWith('AIRSPY-') && 'tire',
  characteristic: defineCharacteristic('fff0', 'fff4'),
  requiredType: 'tire',
  readMeasurement,
};
