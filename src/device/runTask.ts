import type {Task} from '../domain/task';
import type {Clock} from './clock';

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export class CancellationError extends Error {}

/** Runs `task` in slices. Rejects with `CancellationError` once `signal` is aborted. */
export async function runTask<Result>(
  task: Task<Result>,
  clock: Clock,
  {signal, onProgress}: TaskOptions = {},
): Promise<Result> {
  let slice = await clock.requestTimeSlice();
  let step = task.next();
  while (!step.done) {
    if (slice.isExpired()) {
      onProgress?.(step.value);
      slice = await clock.requestTimeSlice();
    }
    if (signal?.aborted) {
      throw new CancellationError('The task was canceled through signal');
    }
    step = task.next();
  }
  return step.value;
}
