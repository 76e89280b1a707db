import {launchWithSensors} from '../../support/sensorFixtures';
import {collectSnapshots, PRO_ATHLETE, type Scenario} from '../scenario';

const TARGETS_BY_SECOND = {
  5: {mode: 'power', powerW: 230},
  20: {mode: 'resistance', levelPct: 40},
  35: {mode: 'grade', gradePct: 4},
};

export const TRAINER_RIDE: Scenario = {
  async recordSnapshots() {
    const phone = await launchWithSensors(['trainer'], {
      ...PRO_ATHLETE,
      sport: 'indoorRide',
    });
    phone.rider.speedMs = 8;
    return collectSnapshots(phone, {
      durationS: 50,
      prepareSecond(t) {
        if (t in TARGETS_BY_SECOND) {
          phone.runtime.trainer.setTarget(TARGETS_BY_SECOND[t]);
        }
      },
    });
  },
};
