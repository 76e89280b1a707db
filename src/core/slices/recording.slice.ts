import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Pause} from '../../domain/activity/activity';
import type {RecordingStatus} from '../../domain/recording/recording';
import type {Sport} from '../../domain/sport';

/** Changes only with the status. Per-second values are in the `live` slice. */
export interface ActiveRecording {
  activityId: string;
  sport: Sport;
  status: RecordingStatus;
  pauseTrigger?: Pause['trigger'];
}

interface RecordingState {
  active?: ActiveRecording;
}

const initialState: RecordingState = {};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    setActiveRecording(state, {payload}: PayloadAction<ActiveRecording>) {
      state.active = payload;
    },
    clearActiveRecording(state) {
      delete state.active;
    },
  },
  selectors: {
    selectActiveRecording: state => state.active,
  },
});

export const {setActiveRecording, clearActiveRecording} =
  recordingSlice.actions;
export const {selectActiveRecording} = recordingSlice.selectors;
