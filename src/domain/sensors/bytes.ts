import clamp from 'lodash/clamp';

const INTEGER_TYPES = {
  uint8: {size: 1, isSigned: false},
  int8: {size: 1, isSigned: true},
  uint16: {size: 2, isSigned: false},
  int16: {size: 2, isSigned: true},
  uint24: {size: 3, isSigned: false},
  uint32: {size: 4, isSigned: false},
  int32: {size: 4, isSigned: true},
};

type IntegerType = keyof typeof INTEGER_TYPES;

/** A little-endian integer in a packet. */
export interface Field<Name extends string = string> {
  name: Name;
  type: IntegerType;
  /** The value of one count. The default is 1. */
  resolution?: number;
  /** If set, the field is present only when this bit of the flags is set. */
  bit?: number;
}

export type FieldValues<Fields extends readonly Field[]> = {
  [Entry in Fields[number] as Entry['name']]: Entry extends {bit: number}
    ? number | undefined
    : number;
};

/** Returns `bitCount` bits of `value`, counted from the least significant one. */
export function readBits(
  value: number,
  firstBit: number,
  bitCount: number,
): number {
  return Math.floor(value / 2 ** firstBit) % 2 ** bitCount;
}

export function hasBit(value: number, bit: number): boolean {
  return readBits(value, bit, 1) === 1;
}

/** Reads a little-endian integer. Returns nothing if `bytes` ends before it does. */
export function readInteger(
  bytes: Uint8Array,
  offset: number,
  type: IntegerType,
): number | undefined {
  const {size, isSigned} = INTEGER_TYPES[type];
  if (offset + size > bytes.length) {
    return undefined;
  }
  let value = 0;
  for (let index = size - 1; index >= 0; index--) {
    value = value * 256 + bytes[offset + index];
  }
  return isSigned && hasBit(value, 8 * size - 1) ? value - 256 ** size : value;
}

/**
 * Reads consecutive `fields`, skipping those whose bit is clear in `flags`.
 * Returns nothing for a truncated packet, and ignores trailing bytes.
 */
export function readFields<const Fields extends readonly Field[]>(
  bytes: Uint8Array,
  fields: Fields,
  flags = 0,
): FieldValues<Fields> | undefined {
  const values: Record<string, number> = {};
  let offset = 0;
  for (const {name, type, resolution = 1, bit} of fields) {
    if (bit === undefined || hasBit(flags, bit)) {
      const count = readInteger(bytes, offset, type);
      if (count === undefined) {
        return undefined;
      }
      values[name] = count * resolution;
      offset += INTEGER_TYPES[type].size;
    }
  }
  return values as FieldValues<Fields>;
}

/** Returns the little-endian bytes of `value`, rounded and limited to the range of `type`. */
export function encodeInteger(value: number, type: IntegerType): number[] {
  const {size, isSigned} = INTEGER_TYPES[type];
  const modulus = 256 ** size;
  const min = isSigned ? -modulus / 2 : 0;
  const count = clamp(Math.round(value), min, min + modulus - 1);
  return Array.from({length: size}, (_, index) =>
    readBits(count + modulus, 8 * index, 8),
  );
}

export function hasPrefix(bytes: Uint8Array, prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Returns nothing if `value` is the protocol's marker for "not available". */
export function omitSentinel(
  value: number | undefined,
  sentinel: number,
): number | undefined {
  return value === sentinel ? undefined : value;
}
