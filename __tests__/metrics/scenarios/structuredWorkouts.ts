import {
  createPaceStep,
  createPowerStep,
  launchWorkout,
} from '../../support/workoutFixtures';
import {collectSnapshots, getVariation, type Scenario} from '../scenario';

const REST = createPowerStep(20, 70, {role: 'rest', target: 'hr'});

async function recordWorkout(sport, effort, sensors = []) {
  const phone = await launchWorkout([{repeat: 3, steps: [effort, REST]}], {
    sport,
    sensors: ['heartRate', ...sensors],
  });
  return collectSnapshots(phone, {
    durationS: 80,
    prepareSecond(t) {
      phone.rider.speedMs = 4 + getVariation(t);
      phone.sensors.effort.powerW = Math.round(200 + 40 * getVariation(t));
      phone.sensors.effort.hr = Math.round(138 + 10 * getVariation(t));
    },
  });
}

/** Rides by measured and estimated power and a run by distance, all with rests by heart rate. */
export const STRUCTURED_WORKOUTS: Scenario = {
  recordSnapshots: async () => [
    ...(await recordWorkout('ride', createPowerStep(30, 100), ['powerMeter'])),
    ...(await recordWorkout('ride', createPowerStep(30, 100))),
    ...(await recordWorkout('run', createPaceStep(100))),
  ],
};
