import isEqual from 'lodash/isEqual';
import {observeStore} from '../../core/observeStore';
import {selectActiveBike} from '../../core/slices/bikes.slice';
import {selectProfile} from '../../core/slices/profile.slice';
import {resolveAthlete} from '../../domain/analysis/activityLoad';
import {isCyclingSport} from '../../domain/sport';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from './recordingController';

/** Gives the open activity a bike that is chosen after Start, and the profile values that it lacked. */
export function syncActivityHeader(
  {store}: ControllerContext,
  recorder: RecordingController,
): void {
  observeStore(store, selectActiveBike, bike => {
    const activity = recorder.getState()?.activity;
    if (activity && isCyclingSport(activity.sport)) {
      recorder.updateHeader({bikeId: bike.id});
    }
  });

  observeStore(store, selectProfile, profile => {
    const activity = recorder.getState()?.activity;
    const athlete = activity && resolveAthlete(activity, profile);
    if (athlete && !isEqual(athlete, activity.athlete)) {
      recorder.updateHeader({athlete});
    }
  });
}
