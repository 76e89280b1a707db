import {launchNavigation} from '../../support/guidanceFixtures';
import {createPoints} from '../../support/routeFixtures';
import {collectSnapshots, getVariation, type Scenario} from '../scenario';

/** Two climbs with a descent between them. */
const POINTS = createPoints(
  [0, 0, 100],
  [0, 300, 100],
  [0, 1000, 150],
  [600, 1000, 110],
  [600, 200, 170],
);

export const NAVIGATED_RIDE: Scenario = {
  async recordSnapshots() {
    const phone = await launchNavigation(POINTS);
    return collectSnapshots(phone, {
      durationS: 300,
      prepareSecond(t) {
        phone.rider.speedMs = 8 + 2 * getVariation(t);
        phone.rider.lateralOffsetM = t >= 70 && t < 100 ? 60 : 0;
      },
    });
  },
};
