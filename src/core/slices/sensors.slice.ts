import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  type Sensor,
  TIRE_POSITIONS,
  type TirePosition,
} from '../../domain/sensors/sensor';
import type {
  PreferredSourceIds,
  SourceRole,
} from '../../domain/sensors/sources';

interface GlassesSettings {
  metricKeys: string[];
  luminance: number;
}

interface SensorsState {
  sensors: Sensor[];
  preferredSourceIds: PreferredSourceIds;
  glasses: GlassesSettings;
}

const initialState: SensorsState = {
  sensors: [],
  preferredSourceIds: {},
  glasses: {metricKeys: ['speed', 'distance', 'movingTime'], luminance: 12},
};

function findSensor(state: SensorsState, sensorId: string): Sensor | undefined {
  return state.sensors.find(({id}) => id === sensorId);
}

/** Returns the position that has fewer sensors, so that a pair covers both wheels. */
function suggestTirePosition({sensors}: SensorsState): TirePosition {
  const [frontCount, rearCount] = TIRE_POSITIONS.map(
    position =>
      sensors.filter(sensor => sensor.tirePosition === position).length,
  );
  return frontCount > rearCount ? 'rear' : 'front';
}

export const sensorsSlice = createSlice({
  name: 'sensors',
  initialState,
  reducers: {
    addSensor(state, {payload: sensor}: PayloadAction<Sensor>) {
      const tirePosition =
        sensor.type === 'tire' ? suggestTirePosition(state) : undefined;
      state.sensors.push({...sensor, tirePosition});
    },
    updateSensor(
      state,
      {payload}: PayloadAction<Pick<Sensor, 'id'> & Partial<Sensor>>,
    ) {
      const sensor = findSensor(state, payload.id);
      if (sensor) {
        Object.assign(sensor, payload);
      }
    },
    forgetSensor(state, {payload: sensorId}: PayloadAction<string>) {
      state.sensors = state.sensors.filter(({id}) => id !== sensorId);
    },
    setPreferredSource(
      state,
      {payload}: PayloadAction<{role: SourceRole; sensorId: string}>,
    ) {
      state.preferredSourceIds[payload.role] = payload.sensorId;
    },
    updateGlassesSettings(
      state,
      {payload}: PayloadAction<Partial<GlassesSettings>>,
    ) {
      Object.assign(state.glasses, payload);
    },
  },
  selectors: {
    selectSensors: state => state.sensors,
    selectSensor: findSensor,
    selectPreferredSourceIds: state => state.preferredSourceIds,
    selectGlassesSettings: state => state.glasses,
  },
});

export const {
  addSensor,
  updateSensor,
  forgetSensor,
  setPreferredSource,
  updateGlassesSettings,
} = sensorsSlice.actions;
export const {
  selectSensors,
  selectSensor,
  selectPreferredSourceIds,
  selectGlassesSettings,
} = sensorsSlice.selectors;
