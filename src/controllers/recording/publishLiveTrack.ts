import {hasPosition} from '../../domain/geo/point';
import {
  EMPTY_LIVE_TRACK,
  extendLiveTrack,
  MAX_HISTORY_POINT_COUNT,
  restoreLiveTrack,
} from '../../domain/map/liveTrack';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {RecorderState} from './recorderEvent';

/** Adds the ridden track to the snapshot. After a restart it is read back from the samples. */
export function publishLiveTrack(
  {device, repositories}: ControllerContext,
  {location, recorder, snapshots}: BaseControllers,
): void {
  let track = EMPTY_LIVE_TRACK;

  async function restoreTrack({
    activity,
    recording,
  }: RecorderState): Promise<void> {
    const samples = await repositories.recordings.listTrackSamples(
      activity.id,
      MAX_HISTORY_POINT_COUNT,
    );
    const storedPoints = samples
      .filter(hasPosition)
      .filter(({t}) => t <= recording.sample.t);
    if (recorder.getState()?.activity.id === activity.id) {
      track = restoreLiveTrack(track, storedPoints);
      snapshots.publishSnapshot();
    }
  }

  snapshots.addSource(() => ({track}));
  recorder.subscribe((event, state) => {
    const {sample} = state.recording;
    if (event.type === 'opened') {
      track = EMPTY_LIVE_TRACK;
      if (event.isRecovered) {
        restoreTrack(state).catch(error =>
          device.logger.logError('Restoring the live track failed', error),
        );
      }
    } else if (event.type === 'sampleAdded' && hasPosition(sample)) {
      track = extendLiveTrack(track, sample, location.getLastFix()?.headingDeg);
    }
  });
}
