import pull from 'lodash/pull';
import {Emitter} from '../device/emitter';

/** The previous modal may still be closing. */
const OPEN_DELAY_MS = 60;

const queue: (() => void)[] = [];

export const modalClosures = new Emitter<void>();

/**
 * Calls `openModal` once every earlier modal has closed, because iOS never shows
 * one that opens beside another. Call the returned function when the modal closes.
 */
export function enqueueModal(openModal: () => void): () => void {
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function startTimer(): void {
    timerId ??= setTimeout(openModal, OPEN_DELAY_MS);
  }

  queue.push(startTimer);
  queue[0]();
  return () => {
    clearTimeout(timerId);
    pull(queue, startTimer);
    modalClosures.emit();
    queue.at(0)?.();
  };
}
