import {
  encodeInteger,
  type FieldValues,
  hasPrefix,
  omitSentinel,
  readBits,
  readFields,
} from '../bytes';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';
import type {TrainerTarget} from '../trainer';
import type {TrainerSetup} from '../trainerProtocol';

const UUID_SUFFIX = '-b5a3-f393-e0a9-e50e24dcca9e';
const SERVICE_UUID = `6e40fec1${UUID_SUFFIX}`;
const RECEIVED_HEADER = [0xa4, 0x09, 0x4e, 0x05];
const SENT_HEADER = [0xa4, 0x09, 0x4f, 0x05];
const PAYLOAD_SIZE = 7;
const CHECKSUM_OFFSET = 12;

const PAGES = {
  general: 0x10,
  trainer: 0x19,
  resistance: 0x30,
  power: 0x31,
  track: 0x33,
  user: 0x37,
} as const;

const GENERAL_FIELDS = [
  {name: 'equipmentType', type: 'uint8'},
  {name: 'elapsedS', type: 'uint8', resolution: 0.25},
  {name: 'distanceM', type: 'uint8'},
  {name: 'speedMmPerS', type: 'uint16'},
  {name: 'hr', type: 'uint8'},
] as const;

const TRAINER_FIELDS = [
  {name: 'eventCount', type: 'uint8'},
  {name: 'cadence', type: 'uint8'},
  {name: 'accumulatedPowerW', type: 'uint16'},
  {name: 'powerAndStatus', type: 'uint16'},
] as const;

type ReceivedPage = Partial<
  FieldValues<typeof GENERAL_FIELDS> & FieldValues<typeof TRAINER_FIELDS>
> & {page: number; speedMs?: number; powerW?: number};

type SentPage =
  | {page: typeof PAGES.resistance; resistancePct: number}
  | {page: typeof PAGES.power; powerW: number}
  | {page: typeof PAGES.track; gradePct: number; crr: number}
  | {
      page: typeof PAGES.user;
      riderMassKg: number;
      bikeMassKg: number;
      wheelDiameterM: number;
    };

export function calculateFecChecksum(bytes: Iterable<number>): number {
  // eslint-disable-next-line no-bitwise -- The checksum is the XOR of the bytes.
  return [...bytes].reduce((checksum, byte) => checksum ^ byte, 0);
}

function decodeGeneralPage(payload: Uint8Array): ReceivedPage | undefined {
  const fields = readFields(payload, GENERAL_FIELDS);
  const speedMmPerS = omitSentinel(fields?.speedMmPerS, 0xffff);
  return (
    fields && {
      ...fields,
      page: PAGES.general,
      speedMs: speedMmPerS && speedMmPerS / 1000,
      hr: omitSentinel(fields.hr, 0xff),
    }
  );
}

function decodeTrainerPage(payload: Uint8Array): ReceivedPage | undefined {
  const fields = readFields(payload, TRAINER_FIELDS);
  return (
    fields && {
      ...fields,
      page: PAGES.trainer,
      cadence: omitSentinel(fields.cadence, 0xff),
      powerW: omitSentinel(readBits(fields.powerAndStatus, 0, 12), 0xfff),
    }
  );
}

export function decodeFecFrame(bytes: Uint8Array): ReceivedPage | undefined {
  const content = bytes.subarray(0, CHECKSUM_OFFSET);
  if (
    !hasPrefix(bytes, RECEIVED_HEADER) ||
    bytes[CHECKSUM_OFFSET] !== calculateFecChecksum(content)
  ) {
    return undefined;
  }
  const page = content[RECEIVED_HEADER.length];
  const payload = content.subarray(-PAYLOAD_SIZE);
  if (page === PAGES.general) {
    return decodeGeneralPage(payload);
  }
  return page === PAGES.trainer ? decodeTrainerPage(payload) : undefined;
}

/** Returns the last bytes of the page. The bytes before them are unused. */
function encodeParameters(input: SentPage): number[] {
  switch (input.page) {
    case PAGES.resistance:
      return encodeInteger(input.resistancePct / 0.5, 'uint8');
    case PAGES.power:
      return encodeInteger(input.powerW / 0.25, 'uint16');
    case PAGES.track:
      return [
        ...encodeInteger((input.gradePct + 200) / 0.01, 'uint16'),
        // 0xFF would select the trainer's default.
        ...encodeInteger(Math.min(input.crr / 0.00005, 0xfe), 'uint8'),
      ];
    case PAGES.user: {
      // The bike's mass is in the upper 12 bits.
      const packedMass = Math.round(input.bikeMassKg / 0.05) * 16 + 0x0f;
      return [
        ...encodeInteger(input.riderMassKg / 0.01, 'uint16'),
        0xff,
        ...encodeInteger(packedMass, 'uint16'),
        ...encodeInteger(input.wheelDiameterM / 0.01, 'uint8'),
        0x00,
      ];
    }
  }
}

export function encodeFecFrame(input: SentPage): Uint8Array {
  const parameters = encodeParameters(input);
  const padding = Array<number>(PAYLOAD_SIZE - parameters.length).fill(0xff);
  const content = [...SENT_HEADER, input.page, ...padding, ...parameters];
  return Uint8Array.of(...content, calculateFecChecksum(content));
}

function createUserPage({bike, weightKg}: TrainerSetup): SentPage {
  return {
    page: PAGES.user,
    riderMassKg: weightKg,
    bikeMassKg: bike.massKg,
    wheelDiameterM: bike.wheelCircumferenceM / Math.PI,
  };
}

function createTargetPage(target: TrainerTarget, crr: number): SentPage {
  switch (target.mode) {
    case 'power':
      return {page: PAGES.power, powerW: target.powerW};
    case 'resistance':
      return {page: PAGES.resistance, resistancePct: target.levelPct};
    case 'grade':
      return {page: PAGES.track, gradePct: target.gradePct, crr};
  }
}

/** ANT+ FE-C pages, carried over Bluetooth. */
export const TACX_FEC: Protocol = {
  id: 'tacxFec',
  identifyType: advertisement =>
    advertisesService(advertisement, SERVICE_UUID) && 'trainer',
  characteristic: defineCharacteristic(SERVICE_UUID, `6e40fec2${UUID_SUFFIX}`),
  role: 'trainer',
  readMeasurement({bytes}) {
    const data = decodeFecFrame(bytes);
    return (
      data && {
        values: {
          trainerSpeedMs: data.speedMs,
          hr: omitSentinel(data.hr, 0),
          cadence: data.cadence,
          powerW: data.powerW,
        },
      }
    );
  },
  trainer: {
    controlPoint: defineCharacteristic(SERVICE_UUID, `6e40fec3${UUID_SUFFIX}`),
    listStartRequests: setup => [
      {bytes: encodeFecFrame(createUserPage(setup))},
    ],
    listTargetRequests: (target, {bike}) => [
      {bytes: encodeFecFrame(createTargetPage(target, bike.crr))},
    ],
  },
};
