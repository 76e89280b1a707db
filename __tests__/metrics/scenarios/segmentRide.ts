import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {
  cacheSegments,
  createSegment,
  ROAD,
  SPRINT,
} from '../../support/segmentFixtures';
import {
  collectSnapshots,
  getVariation,
  PRO_ATHLETE,
  type Scenario,
} from '../scenario';

export const SEGMENT_RIDE: Scenario = {
  async recordSnapshots() {
    const phone = await launchPhone(PRO_ATHLETE);
    await cacheSegments(phone, [
      createSegment(SPRINT, {pbS: 100, recentS: 130}),
    ]);
    phone.rider.setTrack(ROAD);
    phone.runtime.recorder.startRecording('ride');
    return collectSnapshots(phone, {
      durationS: 200,
      prepareSecond(t) {
        phone.rider.speedMs = 8 + 3 * getVariation(t);
      },
    });
  },
};
