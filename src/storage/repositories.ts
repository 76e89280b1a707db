import type {Database} from '../device/database';
import {ActivityDataRepository} from './activityDataRepository';
import {ActivityRepository} from './activityRepository';
import {AnalysisRepository} from './analysisRepository';
import {EffortRepository} from './effortRepository';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import {OfflineAreaRepository} from './offlineAreaRepository';
import {OutgoingItemRepository} from './outgoingItemRepository';
import {PlanRepository} from './planRepository';
import {RecordingRepository} from './recordingRepository';
import {RouteRepository} from './routeRepository';
import {SegmentRepository} from './segmentRepository';
import {UploadRepository} from './uploadRepository';
import {WeatherRepository} from './weatherRepository';
import {WorkoutRepository} from './workoutRepository';

export interface Repositories {
  activities: ActivityRepository;
  activityData: ActivityDataRepository;
  analyses: AnalysisRepository;
  efforts: EffortRepository;
  outgoingItems: OutgoingItemRepository;
  plans: PlanRepository;
  offlineAreas: OfflineAreaRepository;
  recordings: RecordingRepository;
  routes: RouteRepository;
  uploads: UploadRepository;
  segments: SegmentRepository;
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
    efforts: new EffortRepository(database),
    outgoingItems: new OutgoingItemRepository(database),
    plans: new PlanRepository(database),
    offlineAreas: new OfflineAreaRepository(database),
    recordings: new RecordingRepository(database),
    routes: new RouteRepository(database),
    uploads: new UploadRepository(database),
    segments: new SegmentRepository(database),
    weather: new WeatherRepository(database),
    workouts: new WorkoutRepository(database),
  };
}
