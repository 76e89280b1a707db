/**
 * Long work that can be suspended. It yields its progress from 0 to 1 every few
 * milliseconds; `runTask` in `device/` uses those points to keep the app responsive.
 */
export type Task<Result> = Generator<number, Result, void>;

/** Runs `task` without suspending it. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
