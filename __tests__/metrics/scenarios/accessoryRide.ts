import {saveBike, selectActiveBike} from '../../../src/core/slices/bikes.slice';
import {launchWithSensors} from '../../support/sensorFixtures';
import {collectSnapshots, PRO_ATHLETE, type Scenario} from '../scenario';

const DRIVETRAIN = {
  chainringTeeth: [34, 50],
  sprocketTeeth: [34, 30, 27, 24, 21, 19, 17, 15, 14, 13, 12, 11],
};

export const ACCESSORY_RIDE: Scenario = {
  async recordSnapshots() {
    const phone = await launchWithSensors(
      [
        'powerMeter',
        'radar',
        'shifting',
        'tire',
        'longTpms',
        'shortTpms',
        'glasses',
      ],
      {...PRO_ATHLETE, sport: 'ride'},
    );
    const {store} = phone.runtime;
    const {radar, tire} = phone.sensors.devices;
    store.dispatch(
      saveBike({...selectActiveBike(store.getState()), ...DRIVETRAIN}),
    );
    phone.sensors.isEffortVarying = true;
    phone.rider.speedMs = 8;
    return collectSnapshots(phone, {
      durationS: 200,
      prepareSecond(t) {
        // The other front sensor also reports a temperature.
        tire.setInRange(t < 100);
        if (t % 25 === 0) {
          radar.sendCar({closingSpeedMs: 8 + (t % 7)});
        }
      },
    });
  },
};
