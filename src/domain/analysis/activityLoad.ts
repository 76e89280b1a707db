import defaults from 'lodash/defaults';
import pick from 'lodash/pick';
import type {Activity, ActivityHeader} from '../activity/activity';
import {getPowerLoad} from '../metrics/trainingLoad';
import {type Athlete, createAthlete, type Profile} from '../profile';
import {THRESHOLD_HR_PCT} from '../zones';

/** Power that covers less of the moving time is the last choice, because it would understate the load. */
const MIN_POWER_COVERAGE = 0.5;
const THRESHOLD_FIELDS = [
  'ftpW',
  'maxHr',
  'thresholdSpeedMs',
  'hrZones',
  'powerZones',
] as const;

type LoadSource = 'power' | 'pace' | 'hr' | 'estPower';

interface ActivityLoad {
  source: LoadSource;
  intensity: number;
  load: number;
}

interface LoadInput {
  source: LoadSource;
  value: number | undefined;
  threshold: number | undefined;
  /** Defaults to the moving time. */
  durationS?: number;
}

/** Returns the values that a saved activity passes on to those that have none. */
export function pickThresholds(athlete: Athlete): Partial<Athlete> {
  return pick(athlete, THRESHOLD_FIELDS);
}

/** Returns the activity's own thresholds. `profile` supplies only those that it lacks. */
export function resolveAthlete(
  activity: ActivityHeader,
  profile: Profile,
): Athlete {
  const fallback = createAthlete(profile, Date.parse(activity.startedAt));
  return defaults({}, activity.athlete, fallback);
}

/** In order of preference. Pace and heart rate take the place of power in its formula. */
function listLoadInputs(activity: Activity, athlete: Athlete): LoadInput[] {
  const {
    weightedPowerW,
    powerS = 0,
    avgEstPowerW,
    avgSpeedMs,
    avgHr,
  } = activity;
  const {ftpW, maxHr, thresholdSpeedMs} = athlete;
  const hrInput: LoadInput = {
    source: 'hr',
    value: avgHr,
    threshold: maxHr && (maxHr * THRESHOLD_HR_PCT) / 100,
  };
  if (activity.sport === 'run') {
    return [
      {source: 'pace', value: avgSpeedMs, threshold: thresholdSpeedMs},
      hrInput,
    ];
  }
  const powerInput: LoadInput = {
    source: 'power',
    value: weightedPowerW,
    threshold: ftpW,
    durationS: powerS,
  };
  const estPowerInput: LoadInput = {
    source: 'estPower',
    value: avgEstPowerW,
    threshold: ftpW,
  };
  return powerS >= MIN_POWER_COVERAGE * activity.movingS
    ? [powerInput, hrInput, estPowerInput]
    : [hrInput, estPowerInput, powerInput];
}

/** Absent if no reading of the activity has a threshold. */
export function getActivityLoad(
  activity: Activity,
  profile: Profile,
): ActivityLoad | undefined {
  const inputs = listLoadInputs(activity, resolveAthlete(activity, profile));
  for (const {
    source,
    value,
    threshold,
    durationS = activity.movingS,
  } of inputs) {
    const load = getPowerLoad(value, durationS, threshold);
    if (value && threshold && load) {
      return {source, load, intensity: value / threshold};
    }
  }
  return undefined;
}
