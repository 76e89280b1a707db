import {nativeClock} from './clock';

jest.useFakeTimers();

it.each([
  ['setTimeout', 1],
  ['setInterval', 2],
])('runs the callback of %s %i times in two periods', (method, expected) => {
  const callback = jest.fn();
  nativeClock[method](callback, 1000);

  jest.advanceTimersByTime(2000);

  expect(callback).toHaveBeenCalledTimes(expected);
});

it.each(['setTimeout', 'setInterval'])('cancels the timer of %s', method => {
  const callback = jest.fn();
  const cancelTimer = nativeClock[method](callback, 1000);

  cancelTimer();
  jest.advanceTimersByTime(2000);

  expect(callback).not.toHaveBeenCalled();
});

it('keeps the monotonic time when the wall clock is set back', () => {
  const startMs = nativeClock.getMonotonicMs();

  jest.setSystemTime(0);

  expect(nativeClock.getMonotonicMs()).toBe(startMs);
});

it('reports a time zone east of Greenwich as a positive offset', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);

  expect(nativeClock.getUtcOffsetMin()).toBe(120);
});

it.each([
  [15, false],
  [16, true],
])(
  'reports a time slice after %i ms as expired: %s',
  async (elapsedMs, expected) => {
    const request = nativeClock.requestTimeSlice();
    jest.advanceTimersByTime(0);
    const slice = await request;

    jest.advanceTimersByTime(elapsedMs);

    expect(slice.isExpired()).toBe(expected);
  },
);
