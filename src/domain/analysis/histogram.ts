import type {Interval} from '../activity/statistics';
import {type Task, visitItems} from '../task';
import {findZoneIndex} from '../zones';

export const HISTOGRAM_FIELDS = ['powerW', 'estPowerW', 'hr'] as const;

export type HistogramField = (typeof HISTOGRAM_FIELDS)[number];

/** Seconds by whole watt or beat per minute. Unlike zone times, it needs no thresholds. */
export type Histogram = Record<number, number>;

/** A reading that never occurred is absent. */
export type Histograms = Partial<Record<HistogramField, Histogram>>;

export function* createHistograms(
  intervals: readonly Interval[],
): Task<Histograms> {
  const histograms: Histograms = {};
  yield* visitItems(intervals, ({sample, durationS}) => {
    for (const field of HISTOGRAM_FIELDS) {
      const value = sample[field];
      if (value !== undefined) {
        const histogram = (histograms[field] ??= {});
        const bin = Math.floor(value);
        histogram[bin] = (histogram[bin] ?? 0) + durationS;
      }
    }
  });
  return histograms;
}

export function listZoneDurationsS(
  histogram: Histogram,
  lowerBounds: readonly number[],
): number[] {
  const durationsS = lowerBounds.map(() => 0);
  for (const [bin, durationS] of Object.entries(histogram)) {
    durationsS[findZoneIndex(lowerBounds, Number(bin))] += durationS;
  }
  return durationsS;
}
