// The layout of messages, from "Record format" in the FIT protocol description.
/* eslint-disable no-bitwise -- A message header is a bit field. */
import sumBy from 'lodash/sumBy';
import type {Task} from '../../task';
import {ImportError} from '../importError';

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const FIELD_COUNT_OFFSET = 5;
/** A field is defined by its number, size and type. */
const FIELD_DEFINITION_BYTES = 3;
const TIMESTAMP_FIELD_NUMBER = 253;
const MESSAGES_PER_STEP = 1000;

interface Field {
  number: number;
  sizeBytes: number;
}

/** Describes the data messages that follow it with the same local type. */
interface Definition {
  bytes: Uint8Array;
  messageNumber: number;
  fields: Field[];
  payloadSizeBytes: number;
  hasTimestamp: boolean;
}

/** A data message that has not been decoded. */
export interface RawMessage {
  definition: Definition;
  /** The header byte and the payload. */
  bytes: Uint8Array;
  /** A compressed timestamp counts from the previous message, and a full one does not. */
  hasFullTimestamp: boolean;
}

function readDefinition(data: Uint8Array, start: number): Definition {
  let offset = start + FIELD_COUNT_OFFSET;

  function readFields(): Field[] {
    return Array.from({length: data[offset++]}, () => {
      const field = {number: data[offset], sizeBytes: data[offset + 1]};
      offset += FIELD_DEFINITION_BYTES;
      return field;
    });
  }

  const [header, , isBigEndian, first, second] = data.subarray(start, offset);
  const fields = readFields();
  const developerFields = header & DEVELOPER_FIELDS_FLAG ? readFields() : [];
  return {
    bytes: data.subarray(start, offset),
    messageNumber: isBigEndian ? (first << 8) | second : (second << 8) | first,
    fields,
    payloadSizeBytes: sumBy([...fields, ...developerFields], 'sizeBytes'),
    hasTimestamp: fields.some(({number}) => number === TIMESTAMP_FIELD_NUMBER),
  };
}

/** Absent if `data` ends within the message. */
function readMessage(
  data: Uint8Array,
  start: number,
  definition: Definition | undefined,
): RawMessage | undefined {
  if (definition === undefined) {
    throw new ImportError('damaged');
  }
  const {fields, payloadSizeBytes, hasTimestamp} = definition;
  const isCompressed = (data[start] & COMPRESSED_TIMESTAMP_FLAG) !== 0;
  // A compressed timestamp in the header replaces a leading timestamp field.
  const omittedBytes =
    isCompressed && fields[0]?.number === TIMESTAMP_FIELD_NUMBER
      ? fields[0].sizeBytes
      : 0;
  const end = start + 1 + payloadSizeBytes - omittedBytes;
  if (end > data.length) {
    return undefined;
  }
  return {
    definition,
    bytes: data.subarray(start, end),
    hasFullTimestamp: hasTimestamp && !isCompressed,
  };
}

/** Finds the complete messages in the data section of a FIT file. Throws `ImportError`. */
export function* splitMessages(data: Uint8Array): Task<RawMessage[]> {
  const definitionsByLocalType: Definition[] = [];
  const messages: RawMessage[] = [];
  for (let offset = 0, index = 0; offset < data.length; index++) {
    if (index % MESSAGES_PER_STEP === 0) {
      yield offset / data.length;
    }
    const header = data[offset];
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (!isCompressed && header & DEFINITION_FLAG) {
      const definition = readDefinition(data, offset);
      definitionsByLocalType[localType] = definition;
      offset += definition.bytes.length;
    } else {
      const definition = definitionsByLocalType[localType];
      const message = readMessage(data, offset, definition);
      if (message === undefined) {
        break;
      }
      messages.push(message);
      offset += message.bytes.length;
    }
  }
  return messages;
}
