import {ImportError} from '../importError';
import type {FrameDefect} from './fitFrame';
import type {RawMessage} from './splitMessages';

const SESSION_MESSAGE_NUMBER = 18;
const RECORD_MESSAGE_NUMBER = 20;

function findLastMessageIndex(
  messages: RawMessage[],
  messageNumber: number,
): number {
  return messages.findLastIndex(
    ({definition}) => definition.messageNumber === messageNumber,
  );
}

/**
 * Tolerates `defect` where a second copy of the file would have no more records.
 * Importing part of a better copy would make that copy a duplicate. Throws `ImportError`.
 */
export function assertWholeRecording(
  messages: RawMessage[],
  defect: FrameDefect,
): void {
  const sessionIndex = findLastMessageIndex(messages, SESSION_MESSAGE_NUMBER);
  const recordIndex = findLastMessageIndex(messages, RECORD_MESSAGE_NUMBER);
  const isWholeByDefect: Record<FrameDefect, boolean> = {
    // The missing bytes follow the session that ends the recording.
    truncated: sessionIndex > recordIndex,
    // A device that loses power writes neither a session nor a checksum.
    damaged: sessionIndex === -1,
  };
  if (recordIndex === -1 || !isWholeByDefect[defect]) {
    throw new ImportError(defect);
  }
}
