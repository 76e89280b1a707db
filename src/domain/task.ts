/**
 * Long work that can be suspended. It yields its progress from 0 to 1 every few
 * milliseconds; `runTask` in `device/` uses those points to keep the app responsive.
 */
export type Task<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 250;

/** Calls `visitItem` for each of `items`. One call should take microseconds. */
export function* visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Task<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) {
      yield index / items.length;
    }
    visitItem(items[index]);
  }
}

/** Maps the progress of `task`, one step of a larger task, to the range from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` without suspending it. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
