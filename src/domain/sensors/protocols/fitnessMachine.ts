import {KMH_PER_MS} from '../../units';
import {
  type FieldValues,
  hasBit,
  omitSentinel,
  readFields,
  readInteger,
} from '../bytes';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';
import {
  FITNESS_MACHINE_CONTROL,
  FITNESS_MACHINE_SERVICE_UUID,
} from './fitnessMachineControl';

const FIELDS = [
  {name: 'flags', type: 'uint16'},
  {bit: 0, name: 'speedKmh', type: 'uint16', resolution: 0.01},
  {bit: 1, name: 'avgSpeedKmh', type: 'uint16', resolution: 0.01},
  {bit: 2, name: 'cadence', type: 'uint16', resolution: 0.5},
  {bit: 3, name: 'avgCadence', type: 'uint16', resolution: 0.5},
  {bit: 4, name: 'distanceM', type: 'uint24'},
  {bit: 5, name: 'resistanceLevel', type: 'int16'},
  {bit: 6, name: 'powerW', type: 'int16'},
  {bit: 7, name: 'avgPowerW', type: 'int16'},
  {bit: 8, name: 'energyKcal', type: 'uint16'},
  {bit: 8, name: 'energyPerHourKcal', type: 'uint16'},
  {bit: 8, name: 'energyPerMinuteKcal', type: 'uint8'},
  {bit: 9, name: 'hr', type: 'uint8'},
  {bit: 10, name: 'metabolicEquivalent', type: 'uint8', resolution: 0.1},
  {bit: 11, name: 'elapsedS', type: 'uint16'},
  {bit: 12, name: 'remainingS', type: 'uint16'},
] as const;

export function decodeIndoorBikeData(
  bytes: Uint8Array,
): FieldValues<typeof FIELDS> | undefined {
  const flags = readInteger(bytes, 0, 'uint16') ?? 0;
  // Bit 0 is inverted: speed is present when it is clear.
  const presenceFlags = hasBit(flags, 0) ? flags - 1 : flags + 1;
  const fields = readFields(bytes, FIELDS, presenceFlags);
  return (
    fields && {
      ...fields,
      energyKcal: omitSentinel(fields.energyKcal, 0xffff),
      energyPerHourKcal: omitSentinel(fields.energyPerHourKcal, 0xffff),
      energyPerMinuteKcal: omitSentinel(fields.energyPerMinuteKcal, 0xff),
    }
  );
}

/** The Fitness Machine Service (FTMS), for indoor bikes and trainers. */
export const FITNESS_MACHINE: Protocol = {
  id: 'fitnessMachine',
  identifyType: advertisement =>
    advertisesService(advertisement, FITNESS_MACHINE_SERVICE_UUID) && 'trainer',
  characteristic: defineCharacteristic(FITNESS_MACHINE_SERVICE_UUID, '2ad2'),
  role: 'trainer',
  trainer: FITNESS_MACHINE_CONTROL,
  readMeasurement({bytes}) {
    const data = decodeIndoorBikeData(bytes);
    return (
      data && {
        values: {
          trainerSpeedMs: data.speedKmh && data.speedKmh / KMH_PER_MS,
          cadence: data.cadence,
          powerW: data.powerW && Math.max(0, data.powerW),
          hr: omitSentinel(data.hr, 0),
        },
      }
    );
  },
};
