import {launchWithSensors} from '../../support/sensorFixtures';
import {
  collectSnapshots,
  getVariation,
  PRO_ATHLETE,
  type Scenario,
} from '../scenario';

/** Longer than the longest power window, through every zone, with some coasting. */
export const POWER_RIDE: Scenario = {
  async recordSnapshots() {
    const phone = await launchWithSensors(['heartRate', 'powerMeter'], {
      ...PRO_ATHLETE,
      sport: 'ride',
    });
    return collectSnapshots(phone, {
      durationS: 3700,
      intervalS: 23,
      prepareSecond(t) {
        const variation = getVariation(t);
        const isStopped = t % 900 > 860;
        const isPedaling = !isStopped && variation > -0.8;
        phone.rider.speedMs = isStopped ? 0 : 8 + 3 * variation;
        phone.sensors.effort = {
          hr: Math.round(130 + 40 * variation + t / 400),
          powerW: isPedaling ? Math.round(220 + 190 * variation) : 0,
          cadence: isPedaling ? Math.round(85 + 15 * variation + t / 900) : 0,
        };
        phone.device.deviceInfo.batteryPct = 90 - Math.floor(t / 400);
      },
    });
  },
};
