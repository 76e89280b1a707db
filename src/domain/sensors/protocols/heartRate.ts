import {hasBit, readFields, readInteger} from '../bytes';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';

const SERVICE_UUID = '180d';
const RR_TICKS_PER_S = 1024;
const FLAG_BITS = {
  wideValue: 0,
  contact: 1,
  contactSupported: 2,
  energy: 3,
  rrIntervals: 4,
};

interface HeartRateData {
  hr: number;
  /** Absent if the sensor cannot detect skin contact. */
  hasContact?: boolean;
  energyKj?: number;
  rrIntervalsMs: number[];
}

function readRrIntervalsMs(bytes: Uint8Array): number[] {
  const ticks = readInteger(bytes, 0, 'uint16');
  return ticks === undefined
    ? []
    : [(1000 * ticks) / RR_TICKS_PER_S, ...readRrIntervalsMs(bytes.slice(2))];
}

export function decodeHeartRate(bytes: Uint8Array): HeartRateData | undefined {
  const flags = bytes[0];
  const isWide = hasBit(flags, FLAG_BITS.wideValue);
  const fields = readFields(
    bytes.subarray(1),
    [
      {name: 'hr', type: isWide ? 'uint16' : 'uint8'},
      {name: 'energyKj', type: 'uint16', bit: FLAG_BITS.energy},
    ],
    flags,
  );
  const rrOffset = (isWide ? 3 : 2) + (hasBit(flags, FLAG_BITS.energy) ? 2 : 0);
  return (
    fields && {
      ...fields,
      hasContact: hasBit(flags, FLAG_BITS.contactSupported)
        ? hasBit(flags, FLAG_BITS.contact)
        : undefined,
      rrIntervalsMs: hasBit(flags, FLAG_BITS.rrIntervals)
        ? readRrIntervalsMs(bytes.subarray(rrOffset))
        : [],
    }
  );
}

export const HEART_RATE: Protocol = {
  id: 'heartRate',
  identifyType: advertisement =>
    advertisesService(advertisement, SERVICE_UUID) && 'hr',
  characteristic: defineCharacteristic(SERVICE_UUID, '2a37'),
  role: 'hr',
  readMeasurement({bytes}) {
    const data = decodeHeartRate(bytes);
    const isMeasured = data && data.hr > 0 && data.hasContact !== false;
    return isMeasured ? {values: {hr: data.hr}} : undefined;
  },
};
