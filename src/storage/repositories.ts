import type {Database} from '../device/database';
import {ActivityDataRepository} from './activityDataRepository';
import {ActivityRepository} from './activityRepository';
import {AnalysisRepository} from './analysisRepository';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import {OfflineAreaRepository} from './offlineAreaRepository';
import {OutgoingItemRepository} from './outgoingItemRepository';
import {PlanRepository} from './planRepository';
import {RecordingRepository} from './recordingRepository';
import {RouteRepository} from './routeRepository';
import {UploadRepository} from './uploadRepository';
import {WeatherRepository} from './weatherRepository';
import {WorkoutRepository} from './workoutRepository';

export interface Repositories {
  activities: ActivityRepository;
  activityData: ActivityDataRepository;
  analyses: AnalysisRepository;
  outgoingItems: OutgoingItemRepository;
  plans: PlanRepository;
  offlineAreas: OfflineAreaRepository;
  recordings: RecordingRepository;
  routes: RouteRepository;
  uploads: UploadRepository;
  weather: WeatherRepository;
  workouts: WorkoutRepository;
}

export async function openRepositories(
  database: Database,
): Promise<Repositories> {
  await migrateDatabase(database, MIGRATIONS);
  return {
    activities: new ActivityRepository(database),
    activityData: new ActivityDataRepository(database),
    analyses: new AnalysisRepository(database),
    outgoingItems: new OutgoingItemRepository(database),
    plans: new PlanRepository(database),
    offlineAreas: new OfflineAreaRepository(database),
    recordings: new RecordingRepository(database),
    routes: new RouteRepository(database),
    uploads: new UploadRepository(database),
    weather: new WeatherRepository(database),
    workouts: new WorkoutRepository(database),
  };
}
