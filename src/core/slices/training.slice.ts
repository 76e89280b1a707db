import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import without from 'lodash/without';
import xor from 'lodash/xor';
import type {WorkoutSelection} from '../../domain/workouts/progress';
import {workoutsApi} from '../queries/workouts.queries';

interface TrainingState {
  favoriteIds: string[];
  /** Starts with the next recording of its sport. */
  selection?: WorkoutSelection;
}

const initialState: TrainingState = {favoriteIds: []};

const {saveWorkout, deleteWorkout} = workoutsApi.endpoints;

export const trainingSlice = createSlice({
  name: 'training',
  initialState,
  reducers: {
    toggleFavorite(state, {payload: workoutId}: PayloadAction<string>) {
      state.favoriteIds = xor(state.favoriteIds, [workoutId]);
    },
    setWorkoutSelection(state, {payload}: PayloadAction<WorkoutSelection>) {
      state.selection = payload;
    },
    clearWorkoutSelection(state) {
      delete state.selection;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(saveWorkout.matchFulfilled, ({selection}, {meta}) => {
        const workout = meta.arg.originalArgs;
        if (selection?.workout.id === workout.id) {
          selection.workout = workout;
        }
      })
      .addMatcher(deleteWorkout.matchFulfilled, (state, {meta}) => {
        const workoutId = meta.arg.originalArgs;
        state.favoriteIds = without(state.favoriteIds, workoutId);
        if (state.selection?.workout.id === workoutId) {
          delete state.selection;
        }
      }),
  selectors: {
    selectFavoriteIds: state => state.favoriteIds,
    selectWorkoutSelection: state => state.selection,
  },
});

export const {toggleFavorite, setWorkoutSelection, clearWorkoutSelection} =
  trainingSlice.actions;
export const {selectFavoriteIds, selectWorkoutSelection} =
  trainingSlice.selectors;
