import {launchRecording} from '../../support/recordingFixtures';
import {
  collectSnapshots,
  getVariation,
  PRO_ATHLETE,
  type Scenario,
} from '../scenario';

const WEATHER = {
  temperatureC: 18,
  apparentTemperatureC: 16,
  humidityPct: 60,
  windSpeedMs: 5,
  windGustMs: 9,
  windDirectionDeg: 250,
};

export const WINDY_RIDE: Scenario = {
  families: ['estimatedPower', 'weather'],
  async recordSnapshots() {
    const phone = await launchRecording('ride', PRO_ATHLETE);
    phone.runtime.snapshots.addSource(() => ({weather: WEATHER}));
    return collectSnapshots(phone, {
      durationS: 300,
      prepareSecond(t) {
        phone.rider.speedMs = 8 + 3 * getVariation(t);
      },
    });
  },
};
