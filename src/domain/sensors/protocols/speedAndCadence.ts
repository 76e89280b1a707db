import {hasBit, readFields} from '../bytes';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';
import {createRevolutionEvent} from '../revolutionRate';

const SERVICE_UUID = '1816';
const TICKS_PER_S = 1024;
/** By their bit in the feature characteristic. */
const ROLES = ['speed', 'cadence'] as const;
/** Before a connection, only the name can tell the two kinds of sensor apart. */
const CADENCE_NAME_PATTERN = /cad/i;

const FIELDS = [
  {name: 'flags', type: 'uint8'},
  {bit: 0, name: 'wheelRevolutions', type: 'uint32'},
  {bit: 0, name: 'wheelEventTime', type: 'uint16'},
  {bit: 1, name: 'crankRevolutions', type: 'uint16'},
  {bit: 1, name: 'crankEventTime', type: 'uint16'},
] as const;

export const SPEED_AND_CADENCE: Protocol = {
  id: 'speedAndCadence',
  identifyType: advertisement =>
    advertisesService(advertisement, SERVICE_UUID) &&
    (CADENCE_NAME_PATTERN.test(advertisement.name) ? 'cadence' : 'speed'),
  characteristic: defineCharacteristic(SERVICE_UUID, '2a5b'),
  features: {
    characteristic: defineCharacteristic(SERVICE_UUID, '2a5c'),
    listRoles: bytes => ROLES.filter((_, bit) => hasBit(bytes[0], bit)),
  },
  readMeasurement({bytes}) {
    const data = readFields(bytes, FIELDS, bytes[0]);
    return (
      data && {
        values: {},
        wheelEvent: createRevolutionEvent(
          data.wheelRevolutions,
          data.wheelEventTime,
          TICKS_PER_S,
        ),
        crankEvent: createRevolutionEvent(
          data.crankRevolutions,
          data.crankEventTime,
          TICKS_PER_S,
        ),
      }
    );
  },
};
