import {
  removeShare,
  selectAllShares,
} from '../../core/slices/liveTracking.slice';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import type {ControllerContext} from '../controllerContext';

/** Removes the expired shares, now and whenever the app is shown or hidden. */
export function watchShareExpiry({device, store}: ControllerContext): void {
  function removeExpiredShares(): void {
    const state = store.getState();
    for (const {activityId, expiresAtMs, token} of selectAllShares(state)) {
      const isOpen = activityId === selectActiveRecording(state)?.activityId;
      if (!isOpen && expiresAtMs <= device.clock.getTimeMs()) {
        store.dispatch(removeShare(token));
      }
    }
  }

  removeExpiredShares();
  device.appState.subscribe(removeExpiredShares);
}
