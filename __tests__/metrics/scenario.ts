import type {SimulatedPhone} from '../../dev/simulators/simulatedPhone';
import type {MetricContext} from '../../src/domain/metrics/metricContext';

/** A simulated activity that gives some of the metrics a value. */
export interface Scenario {
  recordSnapshots(): Promise<MetricContext[]>;
}

export const PRO_ATHLETE = {
  tier: 'tier2',
  profile: {weightKg: 72, ftpW: 240, maxHr: 180, thresholdSpeedMs: 4},
} as const;

interface CollectionOptions {
  durationS: number;
  intervalS?: number;
  /** Changes the simulators before second `t`. */
  prepareSecond?(t: number): void;
}

/** Records `durationS` as three laps and a part, and returns a snapshot every `intervalS`. */
export async function collectSnapshots(
  phone: SimulatedPhone,
  {durationS, intervalS = 7, prepareSecond}: CollectionOptions,
) {
  const {recorder, snapshots} = phone.runtime;
  const lapDurationS = Math.floor(0.3 * durationS);
  const collectedSnapshots = [];
  phone.device.appState.setInForeground(false);
  for (let t = 0; t < durationS; t++) {
    if (t % intervalS === 0) {
      collectedSnapshots.push(snapshots.createSnapshot());
    }
    if (t % lapDurationS === 0) {
      recorder.completeLap('manual');
      collectedSnapshots.push(snapshots.createSnapshot());
    }
    prepareSecond?.(t);
    await phone.advanceTime(1);
  }
  return collectedSnapshots;
}

/** Returns a smooth value from -1 to 1 that does not repeat within a scenario. */
export function getVariation(t: number) {
  return 0.7 * Math.sin(t / 53) + 0.3 * Math.sin(t / 7);
}
