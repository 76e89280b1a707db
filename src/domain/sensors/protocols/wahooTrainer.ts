import {getWindCoefficientKgPerM} from '../../estimatedPower';
import {encodeInteger} from '../bytes';
import type {CommandResponse} from '../commandResponse';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';
import type {TrainerTarget} from '../trainer';
import type {TrainerSetup} from '../trainerProtocol';

const CONTROL_POINT = defineCharacteristic(
  '1818',
  'a026e005-0a7d-4ab3-97fa-f1500f9feb8b',
);
const SUCCESS_CODE = 0x01;

type Command =
  | {command: 'unlock'}
  | {command: 'setResistance'; fraction: number}
  | {command: 'setTargetPower'; powerW: number}
  | {command: 'setGrade'; gradePct: number}
  | {command: 'setWheelCircumference'; circumferenceM: number}
  | {
      command: 'setSimulation';
      totalMassKg: number;
      crr: number;
      windCoefficientKgPerM: number;
    };

function encodeFrame(opcode: number, parameters: number[]): Uint8Array {
  return Uint8Array.of(
    opcode,
    ...parameters.flatMap(value => encodeInteger(value, 'uint16')),
  );
}

export function encodeWahooCommand(input: Command): Uint8Array {
  switch (input.command) {
    case 'unlock':
      return Uint8Array.of(0x20, 0xee, 0xfc);
    case 'setResistance':
      return encodeFrame(0x40, [(1 - input.fraction) * 16_383]);
    case 'setTargetPower':
      return encodeFrame(0x42, [input.powerW]);
    case 'setSimulation':
      return encodeFrame(0x43, [
        input.totalMassKg * 100,
        input.crr * 10_000,
        input.windCoefficientKgPerM * 1000,
      ]);
    case 'setGrade':
      return encodeFrame(0x46, [(1 + input.gradePct / 100) * 32_768]);
    case 'setWheelCircumference':
      return encodeFrame(0x48, [input.circumferenceM * 10_000]);
  }
}

function decodeResponse(bytes: Uint8Array): CommandResponse | undefined {
  const result = bytes[0] === SUCCESS_CODE ? 'success' : 'failed';
  return bytes.length < 2 ? undefined : {requestOpcode: bytes[1], result};
}

function listTargetCommands(
  target: TrainerTarget,
  {bike, weightKg, currentMode}: TrainerSetup,
): Command[] {
  switch (target.mode) {
    case 'power':
      return [{command: 'setTargetPower', powerW: target.powerW}];
    case 'resistance':
      return [{command: 'setResistance', fraction: target.levelPct / 100}];
    case 'grade': {
      const simulation: Command = {
        command: 'setSimulation',
        totalMassKg: weightKg + bike.massKg,
        crr: bike.crr,
        windCoefficientKgPerM: getWindCoefficientKgPerM(bike.cda),
      };
      const grade: Command = {command: 'setGrade', gradePct: target.gradePct};
      return currentMode === 'grade' ? [grade] : [simulation, grade];
    }
  }
}

/** Wahoo trainers from before FTMS. They advertise and measure as power meters. */
export const WAHOO_TRAINER: Protocol = {
  id: 'wahooTrainer',
  identifyType: advertisement =>
    advertisesService(advertisement, CONTROL_POINT.serviceUuid) &&
    advertisement.name.includes('KICKR') &&
    'trainer',
  characteristic: CONTROL_POINT,
  role: 'trainer',
  trainer: {
    controlPoint: CONTROL_POINT,
    decodeResponse,
    listStartRequests: ({bike}) => [
      {bytes: encodeWahooCommand({command: 'unlock'})},
      {
        bytes: encodeWahooCommand({
          command: 'setWheelCircumference',
          circumferenceM: bike.wheelCircumferenceM,
        }),
        isOptional: true,
      },
    ],
    listTargetRequests: (target, setup) =>
      listTargetCommands(target, setup).map(command => ({
        bytes: encodeWahooCommand(command),
      })),
  },
};
