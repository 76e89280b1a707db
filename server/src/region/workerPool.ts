import workerpool, {type Pool} from 'workerpool';
import {GEO_ERROR_STATUSES} from '../../../contract/geo';
import {createGeoError} from './geoError';

const MAX_QUEUED_TASK_COUNT = 500;

type WorkerTasks = Record<string, (...parameters: never[]) => unknown>;

interface WorkerPoolOptions {
  scriptPath: string;
  maxWorkerCount: number;
  /** A task that runs longer is rejected, and its process is replaced. */
  timeoutMs?: number;
  /** Ends the processes once their current tasks finish. */
  shutdownSignal: AbortSignal;
}

/**
 * Runs a native engine in child processes, where it can neither block nor
 * crash the server. A process starts when a task needs it.
 */
export class WorkerPool<Tasks extends WorkerTasks> {
  private readonly pool: Pool;

  constructor(private readonly options: WorkerPoolOptions) {
    this.pool = workerpool.pool(options.scriptPath, {
      workerType: 'process',
      maxWorkers: options.maxWorkerCount,
      forkOpts: {execArgv: ['--require', require.resolve('tsx/cjs')]},
    });
    options.shutdownSignal.addEventListener('abort', () =>
      this.pool.terminate(),
    );
  }

  async runTask<Name extends keyof Tasks & string>(
    name: Name,
    ...parameters: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const {shutdownSignal, timeoutMs} = this.options;
    if (shutdownSignal.aborted) {
      throw createGeoError('mapUnavailable', 'The server is shutting down');
    }
    if (this.pool.stats().pendingTasks >= MAX_QUEUED_TASK_COUNT) {
      throw createGeoError(
        'mapUnavailable',
        `${MAX_QUEUED_TASK_COUNT} tasks are already queued`,
      );
    }
    const task = this.pool.exec(name, parameters);
    return Promise.resolve(timeoutMs ? task.timeout(timeoutMs) : task).catch(
      error => {
        // An error loses its class on the way from the worker.
        throw error.code in GEO_ERROR_STATUSES
          ? createGeoError(error.code, error.message)
          : error;
      },
    );
  }
}
