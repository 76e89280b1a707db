export {FOOTPOD_RUN} from './footpodRun';
export {POWER_RIDE} from './powerRide';
export {STRUCTURED_WORKOUTS} from './structuredWorkouts';
export {WINDY_RIDE} from './windyRide';
