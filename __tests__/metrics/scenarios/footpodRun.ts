import {launchWithSensors} from '../../support/sensorFixtures';
import {
  collectSnapshots,
  getVariation,
  PRO_ATHLETE,
  type Scenario,
} from '../scenario';

/** Longer than 5 km, with one stop. */
export const FOOTPOD_RUN: Scenario = {
  async recordSnapshots() {
    const phone = await launchWithSensors(['footpod'], {
      ...PRO_ATHLETE,
      sport: 'run',
    });
    return collectSnapshots(phone, {
      durationS: 1250,
      intervalS: 23,
      prepareSecond(t) {
        const isStopped = t > 600 && t < 620;
        phone.rider.speedMs = isStopped ? 0 : 4.4 + getVariation(t);
        phone.sensors.effort.cadence = Math.round(
          90 + 5 * getVariation(t) - t / 200,
        );
      },
    });
  },
};
