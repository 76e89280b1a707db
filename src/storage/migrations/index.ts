import {CREATE_ACTIVITY_TABLES} from './activities';
import {CREATE_OFFLINE_AREA_TABLES} from './offlineAreas';
import {CREATE_OUTGOING_ITEM_TABLE} from './outgoingItems';
import {CREATE_ROUTE_TABLES} from './routes';
import {CREATE_SEGMENT_TABLES} from './segments';
import {CREATE_TRAINING_TABLES} from './training';
import {CREATE_UPLOAD_TABLES} from './uploads';
import {CREATE_WEATHER_TABLE} from './weather';

/**
 * The schema version is the number of migrations applied. Append new ones; never
 * edit or reorder one that has been released.
 */
export const MIGRATIONS: readonly string[][] = [
  CREATE_ACTIVITY_TABLES,
  CREATE_ROUTE_TABLES,
  CREATE_TRAINING_TABLES,
  CREATE_OFFLINE_AREA_TABLES,
  CREATE_OUTGOING_ITEM_TABLE,
  CREATE_UPLOAD_TABLES,
  CREATE_WEATHER_TABLE,
  CREATE_SEGMENT_TABLES,
];
