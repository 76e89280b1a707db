import {createAction, type Reducer} from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {mergeSettings} from '../domain/mergeSettings';
import {getDefaultWeeklyGoalM} from '../domain/profile';
import {PERSISTED_SLICES, rootReducer, type RootState} from './rootReducer';
import {updateProfile} from './slices/profile.slice';

/** These belong to one phone, session or recording. All other persisted state is archived. */
const EXCLUDED_PATHS = [
  'account',
  'guidance',
  'liveTracking.reservedActivityId',
  'liveTracking.shares',
  'recording',
  'routes.selectedRouteId',
  'services',
  'settings.isOnboarded',
  'subscription',
  'training.selection',
];

export const restoreState = createAction<object>('restoreState');

export function pickArchivedState(state: object): object {
  const sliceNames = PERSISTED_SLICES.map(({name}) => name);
  return omit(pick(state, sliceNames), EXCLUDED_PATHS);
}

/** Onboarding derives the weekly goal, which therefore is no change by the user. */
function createInitialState({profile, settings}: RootState): RootState {
  const weeklyGoalM = getDefaultWeeklyGoalM(settings.sport, profile.units);
  return rootReducer(undefined, updateProfile({weeklyGoalM}));
}

/** Adds `restoreState`, which spans all slices, to `rootReducer`. */
export const restorableReducer: Reducer<RootState> = (state, action) => {
  if (state === undefined || !restoreState.match(action)) {
    return rootReducer(state, action);
  }
  return mergeSettings({
    current: state,
    archived: pickArchivedState(action.payload),
    initial: createInitialState(state),
  }) as RootState;
};
