import {WINDY_WEATHER} from '../../../dev/simulators/windyWeather';
import {launchRecording} from '../../support/recordingFixtures';
import {
  collectSnapshots,
  getVariation,
  PRO_ATHLETE,
  type Scenario,
} from '../scenario';

export const WINDY_RIDE: Scenario = {
  async recordSnapshots() {
    const phone = await launchRecording('ride', PRO_ATHLETE);
    phone.runtime.snapshots.addSource(() => ({weather: WINDY_WEATHER}));
    return collectSnapshots(phone, {
      durationS: 300,
      prepareSecond(t) {
        phone.rider.speedMs = 8 + 3 * getVariation(t);
      },
    });
  },
};
