import seedrandom from 'seedrandom';
import {
  launchPhone,
  type PhoneOptions,
} from '../../dev/simulators/simulatedPhone';
import {movePoint} from '../../src/domain/geo/point';
import {advanceRecording} from '../../src/domain/recording/advanceRecording';
import type {Fix} from '../../src/domain/recording/fix';
import {
  chainUpdate,
  INITIAL_RECORDING,
  type RecordingOptions,
} from '../../src/domain/recording/recording';
import type {Sport} from '../../src/domain/sport';
import {ORIGIN} from './origin';

/** Returns a fix `northM` meters north of `ORIGIN`. */
export function createFix(northM: number, values: Partial<Fix> = {}): Fix {
  return {...movePoint(ORIGIN, northM, 0), accuracyM: 5, ...values};
}

/** Returns one fix per second, heading north at each of `speedsMs`. */
export function createFixes(speedsMs: number[], startM = 0): Fix[] {
  let northM = startM;
  return speedsMs.map(speedMs => createFix((northM += speedMs), {speedMs}));
}

export function repeatValue<T>(value: T, count: number): T[] {
  return Array(count).fill(value);
}

/** Returns a seeded generator of values from `-amplitude` to `amplitude`. */
export function createNoise(seed: string, amplitude: number) {
  const generateRandom = seedrandom(seed);
  return () => (2 * generateRandom() - 1) * amplitude;
}

/** Advances a recording by one second per entry. An entry may lack a fix or sensors. */
export function applyReadings(
  entries,
  options: Partial<RecordingOptions> = {},
  recording = INITIAL_RECORDING,
) {
  const fullOptions = {
    sport: 'ride',
    athlete: {weightKg: 70},
    isAutoPauseEnabled: true,
    ...options,
  };
  return entries.reduce(
    (update, {fix, sensors = {}}) =>
      chainUpdate(update, current => {
        const t = current.sample.t + 1;
        return advanceRecording(
          current,
          {t, fix: fix && {...fix, timeS: t}, sensors},
          fullOptions,
        );
      }),
    {recording, events: []},
  );
}

/** `undefined` is a second without a fix. */
export function applyFixes(
  fixes: (Fix | undefined)[],
  options?: Partial<RecordingOptions>,
  recording?,
) {
  return applyReadings(
    fixes.map(fix => ({fix})),
    options,
    recording,
  );
}

/** Saves the open activity and reads back its samples. */
export async function saveSamples(phone) {
  const {id} = await phone.saveActivity();
  return phone.runtime.repositories.activities.listSamples(id);
}

export async function launchRecording(
  sport: Sport = 'ride',
  options?: PhoneOptions,
) {
  const phone = await launchPhone(options);
  phone.runtime.recorder.startRecording(sport);
  return phone;
}
