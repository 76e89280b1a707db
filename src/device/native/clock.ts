import {type Clock, TIME_SLICE_MS} from '../clock';

export const nativeClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getUtcOffsetMin: (timeMs = Date.now()) =>
    -new Date(timeMs).getTimezoneOffset(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
  async requestTimeSlice() {
    await new Promise(resolve => setTimeout(resolve, 0));
    const endMs = performance.now() + TIME_SLICE_MS;
    return {isExpired: () => performance.now() >= endMs};
  },
};
