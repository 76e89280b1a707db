import {
  includesTier,
  type PaidFeature,
  type Tier,
} from '../../../contract/entitlements';
import type {Metric, MetricFamily} from './metric';

const PAID_FEATURES: Partial<Record<MetricFamily, PaidFeature>> = {
  power: 'wPrimeBalance',
  estimatedPower: 'estimatedPower',
  workout: 'workouts',
  segment: 'liveSegments',
  radar: 'radar',
};

export function isMetricLocked(metric: Metric, tier: Tier): boolean {
  return !includesTier(tier, metric.tier);
}

/** Returns the feature that the upgrade sheet presents for a locked `metric`. */
export function getPaidFeature(metric: Metric): PaidFeature | undefined {
  return PAID_FEATURES[metric.family];
}
