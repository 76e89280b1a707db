import clamp from 'lodash/clamp';
import {getWindCoefficientKgPerM} from '../../estimatedPower';
import {encodeInteger, hasBit, readFields, readInteger} from '../bytes';
import {type CommandResponse, decodeResultCode} from '../commandResponse';
import {type Characteristic, defineCharacteristic} from '../gatt';
import {
  type SupportedRange,
  TRAINER_MODES,
  type TrainerMode,
  type TrainerTarget,
} from '../trainer';
import type {
  TrainerProtocol,
  TrainerRequest,
  TrainerSetup,
} from '../trainerProtocol';

export const FITNESS_MACHINE_SERVICE_UUID = '1826';

const RESPONSE_OPCODE = 0x80;
const RESISTANCE_RESOLUTION = 0.1;
const MAX_UINT8_RESISTANCE = 25.5;
const TARGET_FEATURE_BITS = {resistance: 2, power: 3, grade: 13};
const STATUS_OPCODES = {
  reset: 0x01,
  simulationChanged: 0x12,
  controlLost: 0xff,
};

const SIMULATION_FIELDS = [
  {name: 'windSpeedMs', type: 'int16', resolution: 0.001},
  {name: 'gradePct', type: 'int16', resolution: 0.01},
  {name: 'crr', type: 'uint8', resolution: 0.0001},
  {name: 'windCoefficientKgPerM', type: 'uint8', resolution: 0.01},
] as const;

type Simulation = Record<(typeof SIMULATION_FIELDS)[number]['name'], number>;

type Command =
  | {command: 'requestControl' | 'start' | 'pause'}
  | {command: 'setTargetPower'; powerW: number}
  | {command: 'setResistance'; level: number; format: 'sint16' | 'uint8'}
  | ({command: 'setSimulation'} & Simulation);

interface Features {
  hasCadence: boolean;
  hasPower: boolean;
  modes: TrainerMode[];
}

type MachineStatus =
  {status: 'controlLost'} | ({status: 'simulationChanged'} & Simulation);

export function encodeMachineCommand(input: Command): Uint8Array {
  switch (input.command) {
    case 'requestControl':
      return Uint8Array.of(0x00);
    case 'setResistance': {
      const type = input.format === 'uint8' ? 'uint8' : 'int16';
      const count = input.level / RESISTANCE_RESOLUTION;
      return Uint8Array.of(0x04, ...encodeInteger(count, type));
    }
    case 'setTargetPower':
      return Uint8Array.of(0x05, ...encodeInteger(input.powerW, 'int16'));
    case 'start':
      return Uint8Array.of(0x07);
    case 'pause':
      return Uint8Array.of(0x08, 0x02);
    case 'setSimulation':
      return Uint8Array.of(
        0x11,
        ...SIMULATION_FIELDS.flatMap(({name, type, resolution}) =>
          encodeInteger(input[name] / resolution, type),
        ),
      );
  }
}

export function decodeMachineFeatures(bytes: Uint8Array): Features | undefined {
  const targets = readInteger(bytes, 4, 'uint32');
  const measurements = readInteger(bytes, 0, 'uint32');
  if (measurements === undefined || targets === undefined) {
    return undefined;
  }
  return {
    hasCadence: hasBit(measurements, 1),
    hasPower: hasBit(measurements, 14),
    modes: TRAINER_MODES.filter(mode =>
      hasBit(targets, TARGET_FEATURE_BITS[mode]),
    ),
  };
}

/** Returns nothing for an empty range, which a trainer without that mode reports. */
function decodeRange(
  bytes: Uint8Array,
  resolution: number,
): SupportedRange | undefined {
  const range = readFields(bytes, [
    {name: 'min', type: 'int16', resolution},
    {name: 'max', type: 'int16', resolution},
    {name: 'increment', type: 'uint16', resolution},
  ]);
  return range && range.max > range.min
    ? {...range, increment: range.increment || resolution}
    : undefined;
}

function decodeResponse(bytes: Uint8Array): CommandResponse | undefined {
  return bytes.length >= 3 && bytes[0] === RESPONSE_OPCODE
    ? {requestOpcode: bytes[1], result: decodeResultCode(bytes[2])}
    : undefined;
}

export function decodeMachineStatus(
  bytes: Uint8Array,
): MachineStatus | undefined {
  switch (bytes[0]) {
    case STATUS_OPCODES.reset:
    case STATUS_OPCODES.controlLost:
      return {status: 'controlLost'};
    case STATUS_OPCODES.simulationChanged: {
      const simulation = readFields(bytes.subarray(1), SIMULATION_FIELDS);
      return simulation && {status: 'simulationChanged', ...simulation};
    }
    default:
      return undefined;
  }
}

/** Returns the nearest value that is within the range and on one of its increments. */
function fitToRange(
  value: number,
  {min, max, increment}: SupportedRange,
): number {
  const stepCount = Math.round((value - min) / increment);
  return clamp(min + stepCount * increment, min, max);
}

/** FTMS 1.0 specifies 8 bits, but most trainers expect 16. */
function createResistanceRequest(
  levelPct: number,
  range: SupportedRange,
): TrainerRequest {
  const {min, max} = range;
  const level = fitToRange(min + ((max - min) * levelPct) / 100, range);
  const command = 'setResistance';
  return {
    bytes: encodeMachineCommand({command, level, format: 'sint16'}),
    fallbackBytes:
      level <= MAX_UINT8_RESISTANCE
        ? encodeMachineCommand({command, level, format: 'uint8'})
        : undefined,
  };
}

function createTargetRequest(
  target: TrainerTarget,
  {bike, capabilities: {powerRangeW, resistanceRange}}: TrainerSetup,
): TrainerRequest {
  if (target.mode === 'resistance') {
    return createResistanceRequest(target.levelPct, resistanceRange);
  }
  const command: Command =
    target.mode === 'power'
      ? {
          command: 'setTargetPower',
          powerW: fitToRange(target.powerW, powerRangeW),
        }
      : {
          command: 'setSimulation',
          windSpeedMs: 0,
          gradePct: target.gradePct,
          crr: bike.crr,
          windCoefficientKgPerM: getWindCoefficientKgPerM(bike.cda),
        };
  return {bytes: encodeMachineCommand(command)};
}

function defineMachineCharacteristic(uuid: string): Characteristic {
  return defineCharacteristic(FITNESS_MACHINE_SERVICE_UUID, uuid);
}

export const FITNESS_MACHINE_CONTROL: TrainerProtocol = {
  controlPoint: defineMachineCharacteristic('2ad9'),
  capabilitySources: [
    {
      characteristic: defineMachineCharacteristic('2acc'),
      readCapabilities: bytes => ({modes: decodeMachineFeatures(bytes)?.modes}),
    },
    {
      characteristic: defineMachineCharacteristic('2ad6'),
      readCapabilities: bytes => ({
        resistanceRange: decodeRange(bytes, RESISTANCE_RESOLUTION),
      }),
    },
    {
      characteristic: defineMachineCharacteristic('2ad8'),
      readCapabilities: bytes => ({powerRangeW: decodeRange(bytes, 1)}),
    },
  ],
  status: {
    characteristic: defineMachineCharacteristic('2ada'),
    isControlLost: bytes =>
      decodeMachineStatus(bytes)?.status === 'controlLost',
  },
  decodeResponse,
  listStartRequests: () => [
    {bytes: encodeMachineCommand({command: 'requestControl'})},
    {bytes: encodeMachineCommand({command: 'start'}), isOptional: true},
  ],
  listTargetRequests: (target, setup) => [createTargetRequest(target, setup)],
};
