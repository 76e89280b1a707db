import {CancellationError, runTask} from './runTask';

const CLOCK = {requestTimeSlice: async () => ({isExpired: () => true})};

function* createTask() {
  yield 0.25;
  yield 0.75;
  return 'result';
}

it('resolves with the result of the task', async () => {
  expect(await runTask(createTask(), CLOCK)).toBe('result');
});

it('reports progress at the end of each slice', async () => {
  const onProgress = jest.fn();

  await runTask(createTask(), CLOCK, {onProgress});

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

it('rejects after the signal is aborted', async () => {
  const controller = new AbortController();

  const result = runTask(createTask(), CLOCK, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow(CancellationError);
});
