import {scaleLinear} from 'd3-scale';
import clamp from 'lodash/clamp';
import seedrandom from 'seedrandom';
import type {Sample} from '../../src/domain/activity/activity';
import {DEFAULT_BIKE_SETUP} from '../../src/domain/bike';
import {
  createRiderModel,
  estimatePowerW,
} from '../../src/domain/estimatedPower';
import {getPathLengthM, measurePath} from '../../src/domain/routes/routePath';
import type {Sport} from '../../src/domain/sport';
import {completeTask} from '../../src/domain/task';
import type {DemoTrack} from '../region/demoTracks';

export const DEMO_THRESHOLDS = {ftpW: 250, maxHr: 186, thresholdSpeedMs: 3.7};

const RIDER_MODEL = createRiderModel(DEFAULT_BIKE_SETUP, 72);
/** The rider brakes above this speed. */
const MAX_SPEED_MS = 15;
const GRADE_DISTANCE_M = 60;
const SPEED_LAG_S = 10;
const HR_LAG_S = 40;
const NOISE_LAG_S = 25;

type Position = DemoTrack['points'][number];

export interface SessionOptions {
  sport: Sport;
  /** A closed loop. Absent indoors. */
  track?: DemoTrack;
  /** Returns the effort as a fraction of the threshold. */
  getIntensity(t: number): number;
  /** The session ends at the first of both limits. */
  loopCount?: number;
  durationS?: number;
}

interface Course {
  lengthM: number;
  getPosition(distanceM: number): Position | undefined;
  getGradePct(distanceM: number): number;
}

const TRAINER_COURSE: Course = {
  lengthM: Infinity,
  getPosition: () => undefined,
  getGradePct: () => 0,
};

function createCourse({points}: DemoTrack): Course {
  const path = completeTask(measurePath(points));
  const lengthM = getPathLengthM(path);
  const interpolate = scaleLinear(path.distancesM, points);
  // The scale returns the same object from each call.
  const getPosition = (distanceM: number): Position => ({
    ...interpolate(distanceM % lengthM),
  });
  return {
    lengthM,
    getPosition,
    getGradePct(distanceM) {
      const riseM =
        getPosition(distanceM + GRADE_DISTANCE_M).ele -
        getPosition(distanceM).ele;
      return (100 * riseM) / GRADE_DISTANCE_M;
    },
  };
}

function findSteadySpeedMs(powerW: number, gradePct: number): number {
  let [low, high] = [1, MAX_SPEED_MS];
  while (high - low > 0.02) {
    const speedMs = (low + high) / 2;
    const conditions = {speedMs, gradePct, headwindMs: 0};
    if (estimatePowerW(RIDER_MODEL, conditions) > powerW) {
      high = speedMs;
    } else {
      low = speedMs;
    }
  }
  return low;
}

function simulateMotion(
  sport: Sport,
  effort: number,
  gradePct: number,
): {speedMs: number; cadence: number; powerW?: number} {
  if (sport === 'run') {
    return {
      speedMs:
        (effort * DEMO_THRESHOLDS.thresholdSpeedMs) /
        Math.max(0.8, 1 + 0.04 * gradePct),
      cadence: Math.round(135 + 40 * effort),
    };
  }
  const powerW = Math.round(effort * DEMO_THRESHOLDS.ftpW);
  return {
    powerW,
    speedMs: findSteadySpeedMs(powerW, gradePct),
    cadence: powerW && Math.round(72 + 22 * effort - 1.8 * gradePct),
  };
}

/** Returns plausible readings of all sensors, one sample every `intervalS`. */
export function simulateSamples(
  {
    sport,
    track,
    getIntensity,
    loopCount = Infinity,
    durationS = Infinity,
  }: SessionOptions,
  {seed, intervalS}: {seed: string; intervalS: number},
): Sample[] {
  const generateRandom = seedrandom(seed);
  const course = track ? createCourse(track) : TRAINER_COURSE;
  const samples: Sample[] = [];
  let [distanceM, speedMs, hr, noise] = [0, 3, 95, 0];
  for (
    let t = intervalS;
    t <= durationS && distanceM < loopCount * course.lengthM;
    t += intervalS
  ) {
    noise += ((2 * generateRandom() - 1 - noise) * intervalS) / NOISE_LAG_S;
    const gradePct = course.getGradePct(distanceM);
    // On the road, a rider pushes uphill and coasts downhill.
    const surge =
      sport === 'ride'
        ? clamp(0.14 * gradePct, -1, 0.2) + 0.6 * noise
        : 0.2 * noise;
    const effort = getIntensity(t) * Math.max(0, 1 + surge);
    const motion = simulateMotion(sport, effort, gradePct);
    speedMs += ((motion.speedMs - speedMs) * intervalS) / SPEED_LAG_S;
    hr += ((92 + 72 * effort - hr) * intervalS) / HR_LAG_S;
    distanceM += speedMs * intervalS;
    samples.push({
      ...course.getPosition(distanceM),
      ...motion,
      t,
      distanceM,
      speedMs,
      hr: Math.round(hr),
    });
  }
  return samples;
}
