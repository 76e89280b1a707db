import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PrivacyZone} from '../../domain/privacyZones';
import {upsertItem} from '../upsertItem';

interface PrivacyZonesState {
  zones: PrivacyZone[];
}

const initialState: PrivacyZonesState = {zones: []};

export const privacyZonesSlice = createSlice({
  name: 'privacyZones',
  initialState,
  reducers: {
    savePrivacyZone(state, {payload}: PayloadAction<PrivacyZone>) {
      upsertItem(state.zones, payload);
    },
    deletePrivacyZone(state, {payload: zoneId}: PayloadAction<string>) {
      state.zones = state.zones.filter(zone => zone.id !== zoneId);
    },
  },
  selectors: {
    selectPrivacyZones: state => state.zones,
  },
});

export const {savePrivacyZone, deletePrivacyZone} = privacyZonesSlice.actions;
export const {selectPrivacyZones} = privacyZonesSlice.selectors;
