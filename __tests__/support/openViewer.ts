import {SimulatedViewer} from '../../dev/simulators/simulatedViewer';
import {waitUntil} from './waitUntil';

const viewers: SimulatedViewer[] = [];

afterEach(() => viewers.splice(0).forEach(viewer => viewer.closeStream()));

/** Follows a live link until the test ends. Resolves after the first event. */
export async function openViewer(url: string) {
  const viewer = new SimulatedViewer(url);
  viewers.push(viewer);
  await waitUntil(() =>
    expect(viewer.hasEnded || viewer.updates.length > 0).toBe(true),
  );
  return viewer;
}

export function listTrackTimes({track}: SimulatedViewer) {
  return track.map(([timeMs]) => timeMs);
}

export function waitForTrackTimes(
  viewer: SimulatedViewer,
  expectedTimesMs: number[],
) {
  return waitUntil(() =>
    expect(listTrackTimes(viewer)).toEqual(expectedTimesMs),
  );
}

export function waitForEnd(viewer: SimulatedViewer) {
  return waitUntil(() => expect(viewer.hasEnded).toBe(true));
}
