import range from 'lodash/range';
import {
  RIDE_SENSOR_NAMES,
  startGuidedRide,
} from '../../../dev/simulators/startGuidedRide';
import {
  createPoint,
  createPoints,
  createRouteDraft,
} from '../../support/routeFixtures';
import {createSegment} from '../../support/segmentFixtures';
import {
  createPowerStep,
  createWorkout,
  SUBSCRIBER,
} from '../../support/workoutFixtures';
import {launchConnectedPhone} from '../support/faults';

const SEGMENT_COUNT = 10;
const WORKOUT_STEP_COUNT = 60;
const LEG_LENGTH_M = 2000;

/** 360 km that alternate between north and east, and between up and down. */
const ROAD = range(181).map(index =>
  createPoint(
    Math.floor(index / 2) * LEG_LENGTH_M,
    Math.ceil(index / 2) * LEG_LENGTH_M,
    500 + 40 * (index % 2),
  ),
);

/** The middle kilometer of every eighth leg that heads north. */
const SEGMENTS = range(SEGMENT_COUNT).map(index => {
  const offsetM = 8 * index * LEG_LENGTH_M;
  return createSegment(
    createPoints([offsetM, offsetM + 500], [offsetM, offsetM + 1500]),
    {name: `Sprint ${index + 1}`},
  );
});

/** Starts a ride with a route, a workout, segments, sensors and live tracking. */
export async function launchLongRide() {
  const phone = await launchConnectedPhone(RIDE_SENSOR_NAMES, SUBSCRIBER);
  const steps = [createPowerStep(600, 90), createPowerStep(600, 70)];
  phone.backend.segments = SEGMENTS;
  await startGuidedRide(
    phone,
    createRouteDraft('Long ride', ROAD),
    createWorkout([{repeat: WORKOUT_STEP_COUNT / 2, steps}]),
  );
  phone.device.appState.setInForeground(false);
  return phone;
}
