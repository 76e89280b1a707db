import workerpool from 'workerpool';
import {matchTrack} from './matchTrack';
import {planRoute} from './planRoute';

const TASKS = {
  matchTrack,
  /** Text crosses the process boundary faster than thousands of points. */
  async planRouteAsJson(
    ...parameters: Parameters<typeof planRoute>
  ): Promise<string> {
    return JSON.stringify(await planRoute(...parameters));
  },
};

export type RoutingTasks = typeof TASKS;

workerpool.worker(TASKS);
