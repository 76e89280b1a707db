import {selectSettings} from '../../core/slices/settings.slice';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from './recordingController';

/** Keeps the screen on from Start to Finish, if the user has not turned that off. */
export function syncKeepAwake(
  {device, store}: ControllerContext,
  recorder: RecordingController,
): void {
  let isAwake = false;
  recorder.subscribe((_event, {recording}) => {
    const shouldBeAwake =
      recording.status !== 'finished' &&
      selectSettings(store.getState()).isScreenKeptAwake;
    if (shouldBeAwake !== isAwake) {
      isAwake = shouldBeAwake;
      device.keepAwake.setScreenAwake(isAwake);
    }
  });
  // The flag belongs to the Android activity, which can be recreated mid-ride.
  device.appState.subscribe(() => device.keepAwake.setScreenAwake(isAwake));
}
