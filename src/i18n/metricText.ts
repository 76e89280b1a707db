import type {en} from './en';
import {i18n} from './i18n';

// Metric keys are composed at run time; the catalog's test checks that each has its text.
type MetricKey = keyof typeof en.metrics;

export function getMetricLabel(metricKey: string): string {
  return i18n.t(`metrics:${metricKey as MetricKey}.label`);
}

export function getMetricDescription(metricKey: string): string {
  return i18n.t(`metrics:${metricKey as MetricKey}.description`);
}
