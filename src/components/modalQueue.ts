import pull from 'lodash/pull';

/** The previous modal may still be closing. */
const OPEN_DELAY_MS = 60;

const queue: (() => void)[] = [];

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
    queue.at(0)?.();
  };
}
