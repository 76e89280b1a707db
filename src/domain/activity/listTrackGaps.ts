import {measurePath} from '../routes/routePath';
import {completeTask} from '../task';
import type {Sample} from './activity';
import {listTrackSamples} from './listTrackPoints';

/** The errors of two positions can explain this much. */
const MAX_UNCOUNTED_DISTANCE_M = 50;

interface TrackGap {
  from: Sample;
  to: Sample;
}

/**
 * Returns the steps of the track that the athlete did not travel: a jump of the
 * receiver, or a move during a pause. A tunnel is not a gap: its distance is counted.
 */
export function listTrackGaps(samples: readonly Sample[]): TrackGap[] {
  const track = listTrackSamples(samples);
  const {distancesM} = completeTask(measurePath(track));
  const gaps = [];
  for (let index = 1; index < track.length; index++) {
    const from = track[index - 1];
    const to = track[index];
    const stepM = distancesM[index] - distancesM[index - 1];
    if (stepM - (to.distanceM - from.distanceM) > MAX_UNCOUNTED_DISTANCE_M) {
      gaps.push({from, to});
    }
  }
  return gaps;
}
