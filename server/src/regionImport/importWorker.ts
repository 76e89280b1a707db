import workerpool from 'workerpool';
import {importElevation} from './importElevation';
import {importFeatures} from './importFeatures';

const TASKS = {importElevation, importFeatures};

export type ImportTasks = typeof TASKS;

workerpool.worker(TASKS);
