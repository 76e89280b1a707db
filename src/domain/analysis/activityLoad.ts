import defaults from 'lodash/defaults';
import type {Activity} from '../activity/activity';
import {getPowerLoad} from '../metrics/trainingLoad';
import {type Athlete, createAthlete, type Profile} from '../profile';

/** The heart rate at threshold, as a fraction of the maximum. */
const THRESHOLD_HR_FRACTION = 0.9;

type LoadSource = 'power' | 'pace' | 'hr' | 'estPower';

export interface ActivityLoad {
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

/** Returns the activity's own thresholds. `profile` supplies only those that were not set on that day. */
export function resolveAthlete(activity: Activity, profile: Profile): Athlete {
  const fallback = createAthlete(profile, Date.parse(activity.startedAt));
  return defaults({}, activity.athlete, fallback);
}

/** In order of preference. Pace and heart rate take the place of power in its formula. */
function listLoadInputs(activity: Activity, athlete: Athlete): LoadInput[] {
  const {weightedPowerW, powerS, avgEstPowerW, avgSpeedMs, avgHr} = activity;
  const {ftpW, maxHr, thresholdSpeedMs} = athlete;
  const hrInput: LoadInput = {
    source: 'hr',
    value: avgHr,
    threshold: maxHr && maxHr * THRESHOLD_HR_FRACTION,
  };
  if (activity.sport === 'run') {
    return [
      {source: 'pace', value: avgSpeedMs, threshold: thresholdSpeedMs},
      hrInput,
    ];
  }
  return [
    {
      source: 'power',
      value: weightedPowerW,
      threshold: ftpW,
      durationS: powerS,
    },
    hrInput,
    {source: 'estPower', value: avgEstPowerW, threshold: ftpW},
  ];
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
