import type {Segment} from '../../../contract/segments';
import {COMPARISONS, type References} from '../../domain/segments/effort';
import {formatDuration} from '../../i18n/formatNumber';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../i18n/joinDetails';
import type {ColorName} from '../../theme/colors';

export const SEGMENT_COLORS: Record<Segment['sport'], ColorName> = {
  ride: 'track',
  run: 'power',
};

/** Returns a line such as "Best 5:12 · Recent 5:40". */
export function formatReferenceTimes(references: References): string {
  const times = COMPARISONS.map(comparison => {
    const effort = references[comparison];
    return (
      effort &&
      i18n.t(`segments:times.${comparison}`, {
        time: formatDuration(effort.elapsedS),
      })
    );
  });
  return joinDetails(times) || i18n.t('segments:times.none');
}
