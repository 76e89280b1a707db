// Usage: node --import tsx __tests__/faults/longRide/main.ts SEED
// Rides for 12 hours with injected faults, and prints a JSON report.
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {SPOKEN_WARNINGS} from '../support/faults';
import {FaultInjector} from './faultInjector';
import {createFaultSchedule} from './faultSchedule';
import {launchLongRide} from './launchLongRide';

const DURATION_S = 12 * 3600;
/** The end of the ride is free of faults, so that the queues can drain. */
const LAST_FAULT_S = DURATION_S - 600;
/** Allows for a suspension or a kill right after the fault. */
const MAX_WARNING_DELAY_MS = 90_000;

function listUnannouncedFaults({device}, {faultStarts}: FaultInjector) {
  return faultStarts.filter(
    ({faultName, timeMs}) =>
      faultName in SPOKEN_WARNINGS &&
      !device.speech.utterances.some(
        ({text, startMs}) =>
          text === SPOKEN_WARNINGS[faultName] &&
          startMs >= timeMs &&
          startMs <= timeMs + MAX_WARNING_DELAY_MS,
      ),
  );
}

async function createReport(phone, injector: FaultInjector) {
  const {effortFinder, guidance, repositories} = phone.runtime;
  const routeProgressM = guidance.getNavigation().progressM;
  const activity = await phone.saveActivity();
  await effortFinder.updateEfforts();
  const samples = await repositories.activities.listSamples(activity.id);
  const efforts = await repositories.efforts.listActivityEfforts(activity.id);
  const [workoutResult] = await repositories.workouts.listResults(activity.id);
  const points = phone.backend.listAcknowledgedPoints();
  return {
    activity,
    riddenDistanceM: phone.rider.positionM,
    routeProgressM,
    lostDurationsS: injector.lostDurationsS,
    missingSampleTimes: difference(
      injector.sampleTimes,
      samples.map(({t}) => t),
    ),
    workoutStepCount: workoutResult.steps.length,
    effortCount: efforts.length,
    pointCount: points.length,
    uniquePointCount: uniqBy(points, 'timeMs').length,
    unannouncedFaults: listUnannouncedFaults(phone, injector),
    errorMessages: uniq(
      phone.device.logger.entries.map(({error}) => error.message),
    ),
  };
}

async function main(seed: string) {
  const phone = await launchLongRide();
  const injector = new FaultInjector(phone);
  for (const event of createFaultSchedule(seed, LAST_FAULT_S)) {
    await injector.rideUntilTime(event.timeS);
    await injector.applyEvent(event);
  }
  await injector.rideUntilTime(DURATION_S);
  console.log(JSON.stringify(await createReport(phone, injector)));
}

main(process.argv[2]);
