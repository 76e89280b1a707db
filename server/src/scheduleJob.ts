import type {ServerDependencies} from './dependencies';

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
