import type {Sport} from '../../domain/sport';
import type {RootState} from '../rootReducer';
import {selectActiveRecording} from '../slices/recording.slice';
import {selectSettings} from '../slices/settings.slice';

/** The sport of the open activity, or else of the next one. */
export function selectCurrentSport(state: RootState): Sport {
  return (selectActiveRecording(state) ?? selectSettings(state)).sport;
}

/** True from Start to Finish, including pauses. */
export function selectIsRecording(state: RootState): boolean {
  const recording = selectActiveRecording(state);
  return recording !== undefined && recording.status !== 'finished';
}
