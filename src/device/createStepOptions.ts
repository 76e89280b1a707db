import {interpolateValue} from '../domain/interpolateValue';
import type {TaskOptions} from './runTask';

/** Returns the options for a step that covers the progress from `start` to `end`. */
export function createStepOptions(
  {signal, onProgress}: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: fraction =>
      onProgress?.(interpolateValue(start, end, fraction)),
  };
}

/** Returns the options for one of `itemCount` equal steps. */
export function createItemOptions(
  options: TaskOptions,
  index: number,
  itemCount: number,
): TaskOptions {
  return createStepOptions(options, index / itemCount, (index + 1) / itemCount);
}
