import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Pause} from '../../domain/activity/activity';
import type {RecordingStatus} from '../../domain/recording/recording';
import type {Sport} from '../../domain/sport';
import {setWorkoutSelection} from './training.slice';

/** Changes only with the status. Per-second values are in the `live` slice. */
export interface ActiveRecording {
  activityId: string;
  sport: Sport;
  status: RecordingStatus;
  pauseTrigger?: Pause['trigger'];
}

interface RecordingState {
  active?: ActiveRecording;
  /** The page that the user swiped to. While absent, the first one shows. */
  pageKey?: string;
}

const initialState: RecordingState = {};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    setActiveRecording(state, {payload}: PayloadAction<ActiveRecording>) {
      state.active = payload;
    },
    setPageKey(state, {payload}: PayloadAction<string>) {
      state.pageKey = payload;
    },
    clearActiveRecording: () => initialState,
  },
  extraReducers: builder =>
    // A workout's interval page is the first one.
    builder.addCase(setWorkoutSelection, state => {
      delete state.pageKey;
    }),
  selectors: {
    selectActiveRecording: state => state.active,
    selectPageKey: state => state.pageKey,
  },
});

export const {setActiveRecording, setPageKey, clearActiveRecording} =
  recordingSlice.actions;
export const {selectActiveRecording, selectPageKey} = recordingSlice.selectors;
