import type {ServerDependencies} from './dependencies';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

interface Job {
  name: string;
  intervalMs: number;
  /** Every process runs it, so it must be idempotent. */
  runJob(): Promise<unknown>;
}

/** Repeats a job until shutdown. A failure is logged. */
export function scheduleJob(
  {logger, shutdownSignal}: ServerDependencies,
  {name, intervalMs, runJob}: Job,
): void {
  const timer = setInterval(() => {
    runJob().catch(error =>
      logger.error({err: error, job: name}, 'Job failed'),
    );
  }, intervalMs);
  shutdownSignal.addEventListener('abort', () => clearInterval(timer));
}

/** Periodically deletes the rows whose `expires_at` has passed. `table` must not be user input. */
export function scheduleCleanup(
  dependencies: ServerDependencies,
  table: string,
): void {
  const {clock, database} = dependencies;
  scheduleJob(dependencies, {
    name: `cleanup of ${table}`,
    intervalMs: CLEANUP_INTERVAL_MS,
    runJob: () =>
      database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [
        new Date(clock.getTimeMs()),
      ]),
  });
}
