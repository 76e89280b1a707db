import FitParser, {type ParsedFit} from 'fit-file-parser';
import uniq from 'lodash/uniq';
import {scaleProgress, type Task, visitItems} from '../../task';
import {concatenateBytes} from '../concatenateBytes';
import {ImportError} from '../importError';
import {assertWholeRecording} from './assertWholeRecording';
import {readFrame, writeFrame} from './fitFrame';
import {type RawMessage, splitMessages} from './splitMessages';

/** Decoding this many messages blocks for about half a frame. */
const MESSAGES_PER_BATCH = 200;
const FIELD_DESCRIPTION_MESSAGE_NUMBER = 206;

/**
 * Each batch can be decoded alone: it repeats the earlier descriptions of developer
 * fields, and continues with a full timestamp. Repeats are at most half of a batch.
 */
function* createBatches(messages: RawMessage[]): Task<RawMessage[][]> {
  const fieldDescriptions: RawMessage[] = [];
  let batch: RawMessage[] = [];
  const batches = [batch];
  yield* visitItems(messages, message => {
    const isFull =
      batch.length >= MESSAGES_PER_BATCH + 2 * fieldDescriptions.length;
    if (isFull && message.hasFullTimestamp) {
      batch = [...fieldDescriptions];
      batches.push(batch);
    }
    batch.push(message);
    if (message.definition.messageNumber === FIELD_DESCRIPTION_MESSAGE_NUMBER) {
      fieldDescriptions.push(message);
    }
  });
  return batches;
}

function decodeBatch(header: Uint8Array, batch: RawMessage[]): ParsedFit {
  // `uniq` keeps each definition only before its first message.
  const data = concatenateBytes(
    uniq(batch.flatMap(({definition, bytes}) => [definition.bytes, bytes])),
  );
  let result: ParsedFit | undefined;
  try {
    // `force` skips the checksum, which a batch does not have.
    new FitParser({force: true}).parse(
      writeFrame({header, data}),
      (_error, fit) => (result = fit),
    );
  } catch {
    throw new ImportError('damaged');
  }
  if (result === undefined) {
    throw new ImportError('damaged');
  }
  return result;
}

function* decodeBatches(
  header: Uint8Array,
  batches: RawMessage[][],
): Task<ParsedFit[]> {
  const results: ParsedFit[] = [];
  for (const batch of batches) {
    yield results.length / batches.length;
    results.push(decodeBatch(header, batch));
  }
  return results;
}

/**
 * Returns the messages of a file as consecutive batches. The library decodes its
 * whole input in one call, so it is given one batch at a time. Throws `ImportError`.
 */
export function* decodeFit(bytes: Uint8Array): Task<ParsedFit[]> {
  const {header, data, defect} = yield* scaleProgress(
    readFrame(bytes),
    0,
    0.05,
  );
  const messages = yield* scaleProgress(splitMessages(data), 0.05, 0.1);
  if (defect) {
    assertWholeRecording(messages, defect);
  }
  const batches = yield* scaleProgress(createBatches(messages), 0.1, 0.15);
  return yield* scaleProgress(decodeBatches(header, batches), 0.15, 1);
}
