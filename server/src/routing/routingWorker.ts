import workerpool from 'workerpool';
import {matchTrack} from './matchTrack';
import {planRoute} from './planRoute';

const TASKS = {matchTrack, planRoute};

export type RoutingTasks = typeof TASKS;

workerpool.worker(TASKS);
