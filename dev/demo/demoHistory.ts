import omit from 'lodash/omit';
import range from 'lodash/range';
import moment from 'moment';
import seedrandom from 'seedrandom';
import {v5 as createNamedUuid} from 'uuid';
import type {Runtime} from '../../src/controllers/createRuntime';
import {selectActiveBike} from '../../src/core/slices/bikes.slice';
import {selectProfile} from '../../src/core/slices/profile.slice';
import type {Sample} from '../../src/domain/activity/activity';
import type {ActivityData} from '../../src/domain/activity/activityData';
import {createAthlete} from '../../src/domain/profile';
import {isCyclingSport} from '../../src/domain/sport';
import type {WeatherRecord} from '../../src/domain/weather';
import {
  createLakeLoop,
  createPassLoop,
  createTownRun,
} from '../region/demoTracks';
import {
  DEMO_THRESHOLDS,
  type SessionOptions,
  simulateSamples,
} from './simulateSamples';

const DAY_COUNT = 120;
/** Sparser than a recording, because the preview copies its whole database every second. */
const SAMPLE_INTERVAL_S = 5;
/** Applies before the last week, which always has every kind of session. */
const SKIP_PROBABILITY = 0.25;
const CAR_PROBABILITY = 0.035;
/** A warm-up, three efforts with recoveries, and a cool-down. */
const INTERVAL_ENDS_S = [600, 1500, 1800, 2700, 3000, 3900, 4500];

interface DemoSession extends SessionOptions {
  name: string;
  startHour: number;
  notes?: string;
  lapEndsS?: number[];
  missingReadings?: (keyof Sample)[];
  hasRadar?: boolean;
}

/** Returns the sessions by ISO weekday. */
function createWeeklySchedule(): Partial<Record<number, DemoSession>> {
  const lakeLoop = createLakeLoop();
  return {
    2: {
      name: 'Lunch ride',
      sport: 'ride',
      startHour: 12,
      track: lakeLoop,
      loopCount: 1,
      getIntensity: () => 0.72,
      missingReadings: ['powerW', 'cadence'],
    },
    3: {
      name: 'Sweet spot 3 × 15',
      sport: 'indoorRide',
      startHour: 18,
      durationS: INTERVAL_ENDS_S.at(-1),
      lapEndsS: INTERVAL_ENDS_S,
      getIntensity: t =>
        INTERVAL_ENDS_S.findIndex(endS => t <= endS) % 2 === 1 ? 0.92 : 0.55,
    },
    4: {
      name: 'Evening run',
      sport: 'run',
      startHour: 18,
      track: createTownRun(),
      loopCount: 2,
      getIntensity: () => 0.88,
    },
    6: {
      name: 'Corvo Pass',
      notes: 'Steady on the hairpins, cold on the way down.',
      sport: 'ride',
      startHour: 8,
      track: createPassLoop(),
      loopCount: 1,
      getIntensity: () => 0.8,
      hasRadar: true,
    },
    7: {
      name: 'Twice around the lake',
      sport: 'ride',
      startHour: 10,
      track: lakeLoop,
      loopCount: 2,
      getIntensity: t => (t % 1200 < 15 ? 2.4 : 0.68),
    },
  };
}

function createWeatherRecords(generateRandom: () => number): WeatherRecord[] {
  const temperatureC = 10 + 12 * generateRandom();
  const windSpeedMs = 1 + 3 * generateRandom();
  const start = {
    t: 0,
    temperatureC,
    apparentTemperatureC: temperatureC - windSpeedMs / 2,
    humidityPct: 45 + 35 * generateRandom(),
    windSpeedMs,
    windGustMs: 1.8 * windSpeedMs,
    windDirectionDeg: 360 * generateRandom(),
    conditionCode: Math.floor(4 * generateRandom()),
  };
  return [start, {...start, t: 1800, temperatureC: temperatureC + 2}];
}

function createSamples(
  session: DemoSession,
  seed: string,
  ageDays: number,
): Sample[] {
  const generateRandom = seedrandom(`samples ${seed}`);
  // The athlete gets about 10% stronger over the whole history.
  const condition =
    0.98 + 0.04 * generateRandom() - (0.1 * ageDays) / DAY_COUNT;
  const samples = simulateSamples(
    {...session, getIntensity: t => condition * session.getIntensity(t)},
    {seed, intervalS: SAMPLE_INTERVAL_S},
  );
  return samples.map(sample => ({
    ...(omit(sample, session.missingReadings ?? []) as Sample),
    passedCarCount: session.hasRadar
      ? Number(generateRandom() < CAR_PROBABILITY)
      : undefined,
  }));
}

function createDemoActivity(
  {device, store}: Runtime,
  session: DemoSession,
  ageDays: number,
): ActivityData {
  const {name, notes = '', sport, track, lapEndsS = []} = session;
  const state = store.getState();
  const day = moment(device.clock.getTimeMs())
    .subtract(ageDays, 'days')
    .startOf('day');
  const id = createNamedUuid(day.toISOString(), createNamedUuid.URL);
  const generateRandom = seedrandom(id);
  const start = day
    .clone()
    .hour(session.startHour)
    .minute(Math.floor(60 * generateRandom()));
  const profile = {...selectProfile(state), ...DEMO_THRESHOLDS};
  return {
    activity: {
      id,
      name,
      notes,
      sport,
      startedAt: start.toISOString(),
      utcOffsetMin: start.utcOffset(),
      athlete: createAthlete(profile, start.valueOf()),
      bikeId: isCyclingSport(sport) ? selectActiveBike(state).id : undefined,
    },
    samples: createSamples(session, id, ageDays),
    pauses: [],
    laps: lapEndsS.map(endT => ({endT, trigger: 'manual'})),
    weatherRecords: track ? createWeatherRecords(generateRandom) : [],
  };
}

/** Stores the training of the `dayCount` days before today. Loading it again adds no duplicates. */
export async function loadDemoHistory(
  runtime: Runtime,
  dayCount = DAY_COUNT,
): Promise<void> {
  const schedule = createWeeklySchedule();
  const generateRandom = seedrandom('schedule');
  for (const ageDays of range(1, dayCount + 1)) {
    const day = moment(runtime.device.clock.getTimeMs()).subtract(
      ageDays,
      'days',
    );
    const session = schedule[day.isoWeekday()];
    const isSkipped = ageDays > 7 && generateRandom() < SKIP_PROBABILITY;
    if (session && !isSkipped) {
      await runtime.activities.importActivity(
        createDemoActivity(runtime, session, ageDays),
      );
    }
  }
}
