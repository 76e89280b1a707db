import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Weather} from '../../domain/weather';

interface WeatherState {
  /** Absent after a failed refresh, although calculations keep the last value. */
  current?: Weather;
}

const initialState: WeatherState = {};

export const weatherSlice = createSlice({
  name: 'weather',
  initialState,
  reducers: {
    setCurrentWeather(state, {payload}: PayloadAction<Weather | undefined>) {
      state.current = payload;
    },
  },
  selectors: {
    selectCurrentWeather: state => state.current,
  },
});

export const {setCurrentWeather} = weatherSlice.actions;
export const {selectCurrentWeather} = weatherSlice.selectors;
