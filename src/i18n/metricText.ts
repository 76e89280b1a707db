import compact from 'lodash/compact';
import type {Metric, MetricFamily} from '../domain/metrics/metric';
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

export function getLockedMetricLabel({key, tier}: Metric): string {
  return i18n.t('dataScreens:tiles.locked', {
    label: getMetricLabel(key),
    tier: i18n.t(`tiers.${tier}`),
  });
}

export function getFamilyName(family: MetricFamily): string {
  return i18n.t(`dataScreens:groups.${family}`);
}

/** Unlike `i18n.t`, this does not report an absent entry as a missing translation. */
function findText(namespace: keyof typeof en, key: string): string | undefined {
  return i18n.getResource(i18n.language, namespace, key);
}

/** Returns the other words under which riders search for `metric`. */
export function listMetricKeywords({
  key,
  family,
  quantity,
  graphic,
}: Metric): string[] {
  return compact([
    findText('metrics', `${key}.keywords`),
    findText('dataScreens', `familyKeywords.${family}`),
    findText('dataScreens', `quantityKeywords.${quantity}`),
    graphic && findText('dataScreens', `graphicKeywords.${graphic}`),
  ]);
}

/** Returns `label` and then ever shorter forms of it. */
export function listLabelVariants(label: string): string[] {
  const abbreviations: Record<string, string> = i18n.getResource(
    i18n.language,
    'dataScreens',
    'abbreviations',
  );
  const variants = [label];
  for (const [phrase, abbreviation] of Object.entries(abbreviations)) {
    const shortest = variants[variants.length - 1];
    if (shortest.includes(phrase)) {
      variants.push(shortest.replace(phrase, abbreviation));
    }
  }
  return variants;
}
