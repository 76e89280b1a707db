export {ACCESSORY_RIDE} from './accessoryRide';
export {FOOTPOD_RUN} from './footpodRun';
export {NAVIGATED_RIDE} from './navigatedRide';
export {POWER_RIDE} from './powerRide';
export {SEGMENT_RIDE} from './segmentRide';
export {STRUCTURED_WORKOUTS} from './structuredWorkouts';
export {TRAINER_RIDE} from './trainerRide';
export {WINDY_RIDE} from './windyRide';
