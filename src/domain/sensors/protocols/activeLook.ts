import deburr from 'lodash/deburr';
import {encodeInteger, hasPrefix} from '../bytes';
import {defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';

const UUID_PREFIX = '0783b03e-8535-b5a0-7140-a304d2495c';
const SERVICE_UUID = `${UUID_PREFIX}b7`;
const MANUFACTURER_DATA_SUFFIX = [0x08, 0xf2];
const FRAME_START = 0xff;
const FRAME_END = 0xaa;
/** Start, opcode, format, a one-byte length, and end. */
const FRAME_OVERHEAD = 5;
const LONG_LENGTH_FORMAT = 0x10;
const FLOW_CONTROL_CODES = {resume: 0x01, stop: 0x02};
/** The default fonts have only printable ASCII. */
const UNPRINTABLE_PATTERN = /[^ -~]/g;

export const GLASSES_COMMANDS = defineCharacteristic(
  SERVICE_UUID,
  `${UUID_PREFIX}ba`,
);
export const GLASSES_FLOW_CONTROL = defineCharacteristic(
  SERVICE_UUID,
  `${UUID_PREFIX}b9`,
);

export type GlassesCommand =
  | {command: 'clear' | 'hold' | 'flush' | 'resetHolds'}
  | {command: 'setLuminance'; level: number}
  | {command: 'setGestureDetection'; isEnabled: boolean}
  | {
      command: 'drawText';
      /** The origin is the wearer's bottom right. */
      x: number;
      y: number;
      rotation: number;
      font: number;
      grayLevel: number;
      text: string;
    };

function encodeBigEndian(value: number): number[] {
  return encodeInteger(value, 'int16').reverse();
}

function encodeText(text: string): number[] {
  const printableText = deburr(text).replace(UNPRINTABLE_PATTERN, '');
  return [...`${printableText}\0`].map(character => character.charCodeAt(0));
}

/** Returns the opcode, followed by the data. */
function encodeContent(input: GlassesCommand): number[] {
  switch (input.command) {
    case 'clear':
      return [0x01];
    case 'setLuminance':
      return [0x10, input.level];
    case 'setGestureDetection':
      return [0x21, Number(input.isEnabled)];
    case 'drawText':
      return [
        0x37,
        ...encodeBigEndian(input.x),
        ...encodeBigEndian(input.y),
        input.rotation,
        input.font,
        input.grayLevel,
        ...encodeText(input.text),
      ];
    case 'hold':
      return [0x39, 0x00];
    case 'flush':
      return [0x39, 0x01];
    case 'resetHolds':
      return [0x39, 0xff];
  }
}

/** The glasses repeat `queryId` in their response. */
export function encodeGlassesCommand(
  input: GlassesCommand,
  queryId: number[] = [],
): Uint8Array {
  const [opcode, ...data] = encodeContent(input);
  const length = FRAME_OVERHEAD + queryId.length + data.length;
  const isShortFrame = queryId.length === 0 && length <= 0xff;
  const header = isShortFrame
    ? [0x00, length]
    : [
        LONG_LENGTH_FORMAT + queryId.length,
        ...encodeBigEndian(length + 1),
        ...queryId,
      ];
  return Uint8Array.of(FRAME_START, opcode, ...header, ...data, FRAME_END);
}

/** Returns whether writing is allowed, or nothing for an error report. */
export function decodeFlowControl([code]: Uint8Array): boolean | undefined {
  return Object.values(FLOW_CONTROL_CODES).includes(code)
    ? code === FLOW_CONTROL_CODES.resume
    : undefined;
}

export const ACTIVE_LOOK: Protocol = {
  id: 'activeLook',
  identifyType: ({manufacturerData}) =>
    hasPrefix(manufacturerData.subarray(-2), MANUFACTURER_DATA_SUFFIX) &&
    'glasses',
  characteristic: GLASSES_COMMANDS,
  role: 'glasses',
};
