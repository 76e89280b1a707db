/** @import {ViewerUpdate} from '../../../contract/live' */

const MIN_RECONNECT_DELAY_MS = 2000;
/** The server sends an update at least every 20 s. */
const IDLE_TIMEOUT_MS = 25_000;

/**
 * Keeps the event stream open until the share ends. EventSource alone stops
 * retrying after an error status, and never detects a dead connection.
 *
 * @param {string} url
 * @param {{onUpdate(update: ViewerUpdate): void, onDisconnect(): void, onEnd(): void}} handlers
 */
export function subscribeToShare(url, handlers) {
  const source = new EventSource(url);
  let idleTimer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);

  function closeStream() {
    clearTimeout(idleTimer);
    source.close();
  }

  function scheduleReconnect() {
    closeStream();
    handlers.onDisconnect();
    // The jitter spreads the viewers of a server that has restarted.
    const delayMs = MIN_RECONNECT_DELAY_MS * (1 + Math.random());
    setTimeout(() => subscribeToShare(url, handlers), delayMs);
  }

  source.addEventListener('update', ({data}) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
    handlers.onUpdate(JSON.parse(data));
  });
  source.addEventListener('ended', () => {
    closeStream();
    handlers.onEnd();
  });
  source.addEventListener('error', scheduleReconnect);
}
