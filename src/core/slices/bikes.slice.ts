import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Bike, DEFAULT_BIKE_SETUP} from '../../domain/bike';
import {i18n} from '../../i18n/i18n';
import {upsertItem} from '../upsertItem';

interface BikesState {
  /** Never empty. */
  bikes: Bike[];
  activeBikeId: string;
}

function createInitialState(): BikesState {
  const bike = {
    ...DEFAULT_BIKE_SETUP,
    id: 'default',
    name: i18n.t('settings:bikes.defaultName'),
  };
  return {bikes: [bike], activeBikeId: bike.id};
}

function findBike(state: BikesState, bikeId?: string): Bike | undefined {
  return state.bikes.find(bike => bike.id === bikeId);
}

export const bikesSlice = createSlice({
  name: 'bikes',
  initialState: createInitialState,
  reducers: {
    saveBike(state, {payload}: PayloadAction<Bike>) {
      upsertItem(state.bikes, payload);
    },
    deleteBike(state, {payload: bikeId}: PayloadAction<string>) {
      if (state.bikes.length > 1) {
        state.bikes = state.bikes.filter(bike => bike.id !== bikeId);
      }
    },
    setActiveBike(state, {payload: bikeId}: PayloadAction<string>) {
      state.activeBikeId = bikeId;
    },
  },
  selectors: {
    selectBikes: state => state.bikes,
    selectBike: findBike,
    selectActiveBike: state =>
      findBike(state, state.activeBikeId) ?? state.bikes[0],
  },
});

export const {saveBike, deleteBike, setActiveBike} = bikesSlice.actions;
export const {selectBikes, selectBike, selectActiveBike} = bikesSlice.selectors;
