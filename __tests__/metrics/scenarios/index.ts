export {FOOTPOD_RUN} from './footpodRun';
export {POWER_RIDE} from './powerRide';
export {WINDY_RIDE} from './windyRide';
