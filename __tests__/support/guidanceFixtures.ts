import range from 'lodash/range';
import {followRoute} from '../../dev/simulators/followRoute';
import {movePoint} from '../../src/domain/geo/point';
import {advanceGuidance} from '../../src/domain/guidance/advanceGuidance';
import {indexCourse} from '../../src/domain/guidance/courseIndex';
import {INITIAL_GUIDANCE} from '../../src/domain/guidance/guidance';
import {
  getPathLengthM,
  interpolatePosition,
  measurePath,
} from '../../src/domain/routes/routePath';
import {completeTask} from '../../src/domain/task';
import {createNoise} from './recordingFixtures';
import {CORNER_POINTS, createRouteDraft} from './routeFixtures';
import {launchWithSensors} from './sensorFixtures';

/** Starts a recording that follows `points`, with the rider at their start. */
export async function launchNavigation(
  points = CORNER_POINTS,
  {sensors = [], ...options} = {},
) {
  const phone = await launchWithSensors(sensors, {sport: 'ride', ...options});
  phone.rider.setTrack(points);
  await followRoute(phone.runtime, createRouteDraft('Corner', points));
  return phone;
}

/** Returns one fix a second without a heading. `noiseM` is the standard deviation on each axis. */
export function createTrackFixes(
  track,
  {speedMs = 8, noiseM = 0, seed = 'gps'} = {},
) {
  const path = completeTask(measurePath(track));
  const generateNoise = createNoise(seed, noiseM);
  // The sum of three uniform values is close to normal, with their amplitude as its deviation.
  const generateErrorM = () =>
    generateNoise() + generateNoise() + generateNoise();
  return range(Math.ceil(getPathLengthM(path) / speedMs) + 1).map(t => {
    const point = interpolatePosition(path, t * speedMs);
    const shifted = movePoint(point, generateErrorM(), 0);
    return {t, speedMs, position: movePoint(shifted, generateErrorM(), 90)};
  });
}

/** Returns the guidance after each of `fixes`, with its announcement. */
export function applyGuidanceFixes(route, fixes) {
  const course = indexCourse(route);
  let guidance = INITIAL_GUIDANCE;
  return fixes.map(fix => {
    const update = advanceGuidance(guidance, course, fix);
    guidance = update.guidance;
    return {...guidance, announcement: update.announcement};
  });
}

export function listStatusChanges(steps) {
  return steps
    .map(({status}) => status)
    .filter((status, index, statuses) => status !== statuses[index - 1]);
}
