import {createSelector} from '@reduxjs/toolkit';
import {resolveDataScreens} from '../../domain/dataScreens/dataScreen';
import type {RootState} from '../rootReducer';
import {selectDataScreens} from '../slices/dataScreens.slice';
import {selectActiveRecording} from '../slices/recording.slice';

/** Selects the data screens as they apply to the sport being recorded. */
export const selectRecordingDataScreens = createSelector(
  [
    selectDataScreens,
    (state: RootState) => selectActiveRecording(state)?.sport,
  ],
  (screens, sport) => (sport ? resolveDataScreens(screens, sport) : []),
);
