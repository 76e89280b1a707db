import {PASCALS_PER_PSI} from '../../units';
import {type FieldValues, readFields} from '../bytes';
import {advertisesService} from '../gatt';
import type {Protocol} from '../protocol';

const ATMOSPHERIC_PRESSURE_PSI = 14.5;

const FIELDS = [
  {name: 'status', type: 'uint8'},
  {name: 'batteryV', type: 'uint8', resolution: 0.1},
  {name: 'tireTemperatureC', type: 'int8'},
  // The pressure is big-endian, in 0.1 psi absolute.
  {name: 'pressureHighByte', type: 'uint8'},
  {name: 'pressureLowByte', type: 'uint8'},
  {name: 'checksum', type: 'uint16'},
] as const;

interface TpmsData extends FieldValues<typeof FIELDS> {
  pressurePsi: number;
}

export function decodeShortTpms(bytes: Uint8Array): TpmsData | undefined {
  const fields = readFields(bytes, FIELDS);
  if (fields === undefined) {
    return undefined;
  }
  const absolutePsi =
    (256 * fields.pressureHighByte + fields.pressureLowByte) / 10;
  return {
    ...fields,
    pressurePsi: Math.max(0, absolutePsi - ATMOSPHERIC_PRESSURE_PSI),
  };
}

/** Generic valve-cap sensors that broadcast 7 bytes. */
export const TPMS_SHORT: Protocol = {
  id: 'tpmsShort',
  identifyType: advertisement =>
    advertisement.name.startsWith('BR') &&
    advertisesService(advertisement, '27a5') &&
    'tire',
  readMeasurement({bytes}) {
    const data = decodeShortTpms(bytes);
    return (
      data && {
        values: {
          tirePressurePa: data.pressurePsi * PASCALS_PER_PSI,
          tireTemperatureC: data.tireTemperatureC,
        },
      }
    );
  },
};
