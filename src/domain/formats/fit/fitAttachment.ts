import {fit_messages, type FitWriter} from '@markw65/fit-file-writer';
import {readFitMessages} from 'fit-file-parser';
import sumBy from 'lodash/sumBy';
import type {Task} from '../../task';
import {ImportError} from '../importError';

/** The first manufacturer-specific message number. Other readers skip such messages. */
const MESSAGE_NUMBER = 0xff00;
const MAX_FIELD_BYTE_COUNT = 255;
const BYTE_ARRAY_FIELD = fit_messages.developer_data_id.fields.developer_id;
const MESSAGES = {
  attachment: {
    value: MESSAGE_NUMBER,
    fields: {content: {...BYTE_ARRAY_FIELD, name: 'content', array: true}},
  },
} as const;

/** Embeds arbitrary bytes in a FIT file. */
export function* writeAttachment(
  writer: FitWriter,
  chunks: readonly Uint8Array[],
): Task<void> {
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += MAX_FIELD_BYTE_COUNT) {
      const content = Array.from(
        chunk.subarray(start, start + MAX_FIELD_BYTE_COUNT),
      );
      writer.writeCustomMessage(MESSAGES, 'attachment', {content});
      yield 1;
    }
  }
}

function listChunks(bytes: Uint8Array): Uint8Array[] {
  try {
    const {messages} = readFitMessages(bytes, {
      messageNumbers: [MESSAGE_NUMBER],
    });
    return messages.map(({fields}) => fields[0].bytes);
  } catch {
    throw new ImportError('damaged');
  }
}

/** Empty if the file has no attachment. Throws `ImportError`. */
export function readAttachment(bytes: Uint8Array): Uint8Array {
  const chunks = listChunks(bytes);
  const attachment = new Uint8Array(sumBy(chunks, 'length'));
  let offset = 0;
  for (const chunk of chunks) {
    attachment.set(chunk, offset);
    offset += chunk.length;
  }
  return attachment;
}
