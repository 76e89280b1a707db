import {type FieldValues, hasPrefix, readBits, readFields} from '../bytes';
import type {Protocol} from '../protocol';

const PREFIX = [0x00, 0x01];
const INDEX_OFFSET = 2;
const FIELDS_OFFSET = 8;

const FIELDS = [
  {name: 'tirePressurePa', type: 'uint32'},
  {name: 'tireTemperatureC', type: 'int32', resolution: 0.01},
  {name: 'batteryPct', type: 'uint8'},
  {name: 'alarmCode', type: 'uint8'},
] as const;

interface TpmsData extends FieldValues<typeof FIELDS> {
  sensorIndex: number;
}

export function decodeLongTpms(bytes: Uint8Array): TpmsData | undefined {
  const fields = readFields(bytes.subarray(FIELDS_OFFSET), FIELDS);
  return fields && hasPrefix(bytes, PREFIX)
    ? {...fields, sensorIndex: readBits(bytes[INDEX_OFFSET], 0, 7)}
    : undefined;
}

/** Generic valve-cap sensors that broadcast 18 bytes. */
export const TPMS_LONG: Protocol = {
  id: 'tpmsLong',
  identifyType: ({name, manufacturerData}) =>
    name.startsWith('TPMS') && hasPrefix(manufacturerData, PREFIX) && 'tire',
  readMeasurement({bytes}) {
    const data = decodeLongTpms(bytes);
    if (data === undefined) {
      return undefined;
    }
    const {tirePressurePa, tireTemperatureC, batteryPct} = data;
    return {values: {tirePressurePa, tireTemperatureC, batteryPct}};
  },
};
