import {
  type FieldValues,
  hasBit,
  omitSentinel,
  readBits,
  readFields,
  readInteger,
} from '../bytes';
import {type CommandResponse, decodeResultCode} from '../commandResponse';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Measurement, Packet, Protocol} from '../protocol';
import {createRevolutionEvent} from '../revolutionRate';
import type {PowerSide} from '../sensor';

const SERVICE_UUID = '1818';
const WHEEL_TICKS_PER_S = 2048;
const CRANK_TICKS_PER_S = 1024;
const LEFT_REFERENCE_BIT = 1;
const CALIBRATION_REQUIRED_BIT = 12;
const ZERO_OFFSET_FEATURE_BIT = 9;
const RESPONSE_OPCODE = 0x20;
const DISTRIBUTED_SUPPORT_BIT = 20;
const DISTRIBUTED_SUPPORT_CODES = {unspecified: 0, distributed: 2};

/** By the value of the Sensor Location characteristic. */
const CRANK_SIDES: Partial<Record<number, PowerSide>> = {5: 'left', 6: 'right'};
const PEDAL_SIDES: Partial<Record<number, PowerSide>> = {7: 'left', 8: 'right'};

export const POWER_LOCATION = defineCharacteristic(SERVICE_UUID, '2a5d');
export const POWER_FEATURE = defineCharacteristic(SERVICE_UUID, '2a65');
export const POWER_CONTROL_POINT = defineCharacteristic(SERVICE_UUID, '2a66');
export const ZERO_OFFSET_COMMAND = Uint8Array.of(0x0c);

const FIELDS = [
  {name: 'flags', type: 'uint16'},
  {name: 'powerW', type: 'int16'},
  {bit: 0, name: 'balancePct', type: 'uint8', resolution: 0.5},
  {bit: 2, name: 'accumulatedTorqueNm', type: 'uint16', resolution: 1 / 32},
  {bit: 4, name: 'wheelRevolutions', type: 'uint32'},
  {bit: 4, name: 'wheelEventTime', type: 'uint16'},
  {bit: 5, name: 'crankRevolutions', type: 'uint16'},
  {bit: 5, name: 'crankEventTime', type: 'uint16'},
  {bit: 6, name: 'maxForceN', type: 'int16'},
  {bit: 6, name: 'minForceN', type: 'int16'},
  {bit: 7, name: 'maxTorqueNm', type: 'int16', resolution: 1 / 32},
  {bit: 7, name: 'minTorqueNm', type: 'int16', resolution: 1 / 32},
  {bit: 8, name: 'packedAngles', type: 'uint24'},
  {bit: 9, name: 'topDeadSpotDeg', type: 'uint16'},
  {bit: 10, name: 'bottomDeadSpotDeg', type: 'uint16'},
  {bit: 11, name: 'energyKj', type: 'uint16'},
] as const;

interface CyclingPowerData extends FieldValues<typeof FIELDS> {
  balanceReference: 'left' | 'unknown';
  maxAngleDeg?: number;
  minAngleDeg?: number;
  needsCalibration: boolean;
}

interface ZeroOffsetResponse extends CommandResponse {
  /** In newtons or 1/32 Nm, depending on the meter. Makers quote it without a unit. */
  offset?: number;
}

export function decodeCyclingPower(
  bytes: Uint8Array,
): CyclingPowerData | undefined {
  const fields = readFields(bytes, FIELDS, readInteger(bytes, 0, 'uint16'));
  if (fields === undefined) {
    return undefined;
  }
  const {flags, packedAngles} = fields;
  return {
    ...fields,
    balanceReference: hasBit(flags, LEFT_REFERENCE_BIT) ? 'left' : 'unknown',
    maxAngleDeg: packedAngles && readBits(packedAngles, 0, 12),
    minAngleDeg: packedAngles && readBits(packedAngles, 12, 12),
    needsCalibration: hasBit(flags, CALIBRATION_REQUIRED_BIT),
  };
}

export function supportsZeroOffset(featureBytes: Uint8Array): boolean {
  const features = readInteger(featureBytes, 0, 'uint32') ?? 0;
  return hasBit(features, ZERO_OFFSET_FEATURE_BIT);
}

/** Returns nothing for a meter that cannot be one unit of a left and right pair. */
export function decodePowerSide(
  featureBytes: Uint8Array,
  [location]: Uint8Array,
): PowerSide | undefined {
  const features = readInteger(featureBytes, 0, 'uint32') ?? 0;
  switch (readBits(features, DISTRIBUTED_SUPPORT_BIT, 2)) {
    case DISTRIBUTED_SUPPORT_CODES.distributed:
      return PEDAL_SIDES[location] ?? CRANK_SIDES[location];
    case DISTRIBUTED_SUPPORT_CODES.unspecified:
      // A legacy meter on either crank usually reports the whole bike.
      return PEDAL_SIDES[location];
    default:
      return undefined;
  }
}

export function decodeZeroOffsetResponse(
  bytes: Uint8Array,
): ZeroOffsetResponse | undefined {
  if (bytes.length < 3 || bytes[0] !== RESPONSE_OPCODE) {
    return undefined;
  }
  return {
    requestOpcode: bytes[1],
    result: decodeResultCode(bytes[2]),
    offset: omitSentinel(readInteger(bytes, 3, 'int16'), -1),
  };
}

function hasBalance({balancePct = 0}: CyclingPowerData): boolean {
  return balancePct > 0 && balancePct < 100;
}

function readMeasurement({bytes}: Packet): Measurement | undefined {
  const data = decodeCyclingPower(bytes);
  return (
    data && {
      values: {
        // Backpedaling reads as negative power.
        powerW: Math.max(0, data.powerW),
        leftBalancePct:
          data.balanceReference === 'left' ? data.balancePct : undefined,
        measuresBothLegs: hasBalance(data) || undefined,
        peakForceN: data.maxForceN,
        peakAngleDeg: data.maxAngleDeg,
        topDeadSpotDeg: data.topDeadSpotDeg,
        bottomDeadSpotDeg: data.bottomDeadSpotDeg,
        needsCalibration: data.needsCalibration,
      },
      wheelEvent: createRevolutionEvent(
        data.wheelRevolutions,
        data.wheelEventTime,
        WHEEL_TICKS_PER_S,
      ),
      crankEvent: createRevolutionEvent(
        data.crankRevolutions,
        data.crankEventTime,
        CRANK_TICKS_PER_S,
      ),
    }
  );
}

export const CYCLING_POWER: Protocol = {
  id: 'cyclingPower',
  identifyType: advertisement =>
    advertisesService(advertisement, SERVICE_UUID) && 'power',
  characteristic: defineCharacteristic(SERVICE_UUID, '2a63'),
  role: 'power',
  readMeasurement,
};
