import {advertisesService, defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';

const UUID_SUFFIX = '-5348-494d-414e-4f5f424c4500';
const SERVICE_UUID = `000018ef${UUID_SUFFIX}`;
const ADVERTISED_SERVICE_UUIDS = [SERVICE_UUID, `000018ff${UUID_SUFFIX}`];
const GEAR_MESSAGE_TYPE = 0x00;
const MIN_GEAR_MESSAGE_SIZE = 17;
const MAX_GEAR_COUNT = 14;

/** An absent derailleur reads 0xFF. */
function decodeGear(byte: number): number | undefined {
  return byte >= 1 && byte <= MAX_GEAR_COUNT ? byte : undefined;
}

export const SHIMANO_DI2: Protocol = {
  id: 'shimanoDi2',
  identifyType: advertisement =>
    ADVERTISED_SERVICE_UUIDS.some(uuid =>
      advertisesService(advertisement, uuid),
    ) && 'shifting',
  characteristic: defineCharacteristic(SERVICE_UUID, `00002ac1${UUID_SUFFIX}`),
  role: 'shifting',
  readMeasurement({bytes}) {
    if (
      bytes[0] !== GEAR_MESSAGE_TYPE ||
      bytes.length < MIN_GEAR_MESSAGE_SIZE
    ) {
      return undefined;
    }
    const gears = {
      frontGear: decodeGear(bytes[3]),
      frontGearCount: decodeGear(bytes[4]),
      rearGear: decodeGear(bytes[5]),
      rearGearCount: decodeGear(bytes[6]),
    };
    return {values: {gears}};
  },
};
