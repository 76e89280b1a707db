import {CREATE_ACTIVITY_TABLES} from './activities';
import {CREATE_OFFLINE_AREA_TABLES} from './offlineAreas';
import {CREATE_ROUTE_TABLES} from './routes';
import {CREATE_TRAINING_TABLES} from './training';

/**
 * The schema version is the number of migrations applied. Append new ones; never
 * edit or reorder one that has been released.
 */
export const MIGRATIONS: readonly string[][] = [
  CREATE_ACTIVITY_TABLES,
  CREATE_ROUTE_TABLES,
  CREATE_TRAINING_TABLES,
  CREATE_OFFLINE_AREA_TABLES,
];
