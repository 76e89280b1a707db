import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import type {Metric} from '../domain/metrics/metric';
import {normalizeSearchText} from '../domain/searchText';
import {
  getFamilyName,
  getMetricDescription,
  getMetricLabel,
  listMetricKeywords,
} from './metricText';

/** Splits at digits too, so that "3s" matches "3 s". */
function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]+|\d+|%/g) ?? [];
}

/** Returns ever wider sets of words: the label's, then with the keywords, then with the description. */
const listWordSets = memoize((metric: Metric): string[][] => {
  const label = getMetricLabel(metric.key);
  const names = [
    label,
    getFamilyName(metric.family),
    ...listMetricKeywords(metric),
  ].join(' ');
  return [label, names, `${names} ${getMetricDescription(metric.key)}`].map(
    splitWords,
  );
});

/** A word matches by its start, but "3" does not match "30". */
function containsWords(words: string[], queryWords: string[]): boolean {
  return queryWords.every(queryWord =>
    /\d/.test(queryWord)
      ? words.includes(queryWord)
      : words.some(word => word.startsWith(queryWord)),
  );
}

/** Returns 0 for the exact label, 1 for a name or keyword, 2 for the description, and -1 for no match. */
function rankMetric(metric: Metric, queryWords: string[]): number {
  const [labelWords, nameWords, allWords] = listWordSets(metric);
  return [
    labelWords.join() === queryWords.join(),
    containsWords(nameWords, queryWords),
    containsWords(allWords, queryWords),
  ].indexOf(true);
}

/** Returns the matches, best first and otherwise in the order of `metrics`. */
export function searchMetrics(
  metrics: readonly Metric[],
  query: string,
): Metric[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) {
    return [];
  }
  const matches = metrics
    .map(metric => ({metric, rank: rankMetric(metric, queryWords)}))
    .filter(({rank}) => rank >= 0);
  return sortBy(matches, 'rank').map(({metric}) => metric);
}
