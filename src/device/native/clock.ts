import type {Clock} from '../clock';

export const nativeClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
