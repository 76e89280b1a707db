import type {Database} from '../device/database';
import {ActivityRepository} from './activityRepository';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import {RecordingRepository} from './recordingRepository';
import {RouteRepository} from './routeRepository';

export interface Repositories {
  activities: ActivityRepository;
  recordings: RecordingRepository;
  routes: RouteRepository;
}

export async function openRepositories(
  database: Database,
): Promise<Repositories> {
  await migrateDatabase(database, MIGRATIONS);
  return {
    activities: new ActivityRepository(database),
    recordings: new RecordingRepository(database),
    routes: new RouteRepository(database),
  };
}
