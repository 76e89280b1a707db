import {fit_messages, type FitWriter} from '@markw65/fit-file-writer';
import {scaleProgress, type Task} from '../../task';
import {concatenateBytes} from '../concatenateBytes';
import {ImportError} from '../importError';
import {readFrame} from './fitFrame';
import {splitMessages} from './splitMessages';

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

/** Empty if the file has no attachment. Throws `ImportError`. */
export function* readAttachment(bytes: Uint8Array): Task<Uint8Array> {
  const {data, defect} = yield* scaleProgress(readFrame(bytes), 0, 0.5);
  if (defect) {
    throw new ImportError(defect);
  }
  const messages = yield* scaleProgress(splitMessages(data), 0.5, 1);
  return concatenateBytes(
    messages
      .filter(({definition}) => definition.messageNumber === MESSAGE_NUMBER)
      .map(message => message.bytes.subarray(1)),
  );
}
