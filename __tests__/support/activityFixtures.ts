import {savePrivacyZone} from '../../src/core/slices/privacyZones.slice';
import {analyzeActivity} from '../../src/domain/analysis/analysis';
import {movePoint} from '../../src/domain/geo/point';
import {completeTask} from '../../src/domain/task';
import {ORIGIN} from './origin';

/**
 * Returns the `ActivityData` of a track that heads north at one sample a second.
 * Each section is `{pauseS}`, or `{durationS, speedMs, gradePct, ...readings}`.
 */
export function createActivityData(sections, activity = {}) {
  const samples = [];
  const pauses = [];
  let [t, distanceM, ele] = [0, 0, 500];
  for (const {pauseS, durationS = 0, gradePct = 0, ...readings} of sections) {
    if (pauseS) {
      pauses.push({startT: t, endT: (t += pauseS), trigger: 'manual'});
    }
    for (let second = 0; second < durationS; second++) {
      const stepM = readings.speedMs ?? 0;
      t++;
      distanceM += stepM;
      ele += (stepM * gradePct) / 100;
      const position =
        activity.sport === 'indoorRide'
          ? {}
          : {...movePoint(ORIGIN, distanceM, 0), ele};
      samples.push({t, distanceM, ...position, ...readings});
    }
  }
  return {
    activity: {
      id: 'activity',
      sport: 'ride',
      name: 'Morning ride',
      notes: '',
      startedAt: '2026-09-10T08:00:00.000Z',
      utcOffsetMin: 0,
      athlete: {weightKg: 76},
      ...activity,
    },
    samples,
    pauses,
    laps: [],
    weatherRecords: [],
  };
}

export function analyzeSections(sections, activity?) {
  return completeTask(analyzeActivity(createActivityData(sections, activity)));
}

/** Stores the result of `createActivityData` and returns its id. */
export async function storeActivity(phone, sections, activity?) {
  const data = createActivityData(sections, activity);
  await phone.runtime.activities.importActivity(data);
  return data.activity.id;
}

/** Hides the first 400 m of a track from `createActivityData`. */
export function addPrivacyZoneAtStart({runtime}) {
  runtime.store.dispatch(
    savePrivacyZone({
      id: 'home',
      name: 'Home',
      center: ORIGIN,
      radiusM: 400,
      offset: {distanceM: 199, bearingDeg: 180},
    }),
  );
}

export function createWeatherRecord(values = {}) {
  return {
    t: 0,
    temperatureC: 18,
    apparentTemperatureC: 17,
    humidityPct: 60,
    windSpeedMs: 0,
    windDirectionDeg: 0,
    windGustMs: 0,
    conditionCode: 0,
    ...values,
  };
}
