import {activitiesApi} from '../../core/queries/activities.queries';
import {updateDeviceStatus} from '../../core/slices/deviceStatus.slice';
import {
  clearActiveRecording,
  setActiveRecording,
} from '../../core/slices/recording.slice';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from './recordingController';

/** Mirrors the recorder's status in the store. */
export function syncActiveRecording(
  {store}: ControllerContext,
  recorder: RecordingController,
): void {
  recorder.subscribe((event, {activity, recording}) => {
    switch (event.type) {
      case 'opened':
      case 'paused':
      case 'resumed':
      case 'finished':
        store.dispatch(
          setActiveRecording({
            activityId: activity.id,
            sport: activity.sport,
            status: recording.status,
            pauseTrigger: recording.pause?.trigger,
          }),
        );
        break;
      case 'closed':
        store.dispatch(clearActiveRecording());
        store.dispatch(updateDeviceStatus({hasWriteFailure: false}));
        store.dispatch(activitiesApi.util.invalidateTags(['ActivityList']));
        break;
    }
  });
}
