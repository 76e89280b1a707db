import type {Database} from '../device/database';
import {ActivityDataRepository} from './activityDataRepository';
import {ActivityRepository} from './activityRepository';
import {AnalysisRepository} from './analysisRepository';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import {PlanRepository} from './planRepository';
import {OfflineAreaRepository} from './offlineAreaRepository';
import {RecordingRepository} from './recordingRepository';
import {RouteRepository} from './routeRepository';
import {WorkoutRepository} from './workoutRepository';

export interface Repositories {
  activities: ActivityRepository;
  activityData: ActivityDataRepository;
  analyses: AnalysisRepository;
  plans: PlanRepository;
  offlineAreas: OfflineAreaRepository;
  recordings: RecordingRepository;
  routes: RouteRepository;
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
    plans: new PlanRepository(database),
    offlineAreas: new OfflineAreaRepository(database),
    recordings: new RecordingRepository(database),
    routes: new RouteRepository(database),
    workouts: new WorkoutRepository(database),
  };
}
