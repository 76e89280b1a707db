import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 15_000;

/** Repeats `assertion` in real time until it passes, for work that waits on a socket. */
export async function waitUntil(assertion: () => unknown) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      return await assertion();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}
