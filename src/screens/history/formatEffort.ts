import round from 'lodash/round';
import type {BestEffort} from '../../domain/analysis/bestEfforts';
import {
  HALF_MARATHON_M,
  MARATHON_M,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
  SECONDS_PER_HOUR,
} from '../../domain/units';
import {i18n} from '../../i18n/i18n';

const DISTANCE_NAMES = new Map<number, 'mile' | 'halfMarathon' | 'marathon'>([
  [METERS_PER_MILE, 'mile'],
  [HALF_MARATHON_M, 'halfMarathon'],
  [MARATHON_M, 'marathon'],
]);

function formatDurationSpan(durationS: number): string {
  if (durationS >= SECONDS_PER_HOUR) {
    return i18n.t('history:spans.hours', {value: durationS / SECONDS_PER_HOUR});
  }
  return durationS >= 60
    ? i18n.t('history:spans.minutes', {value: durationS / 60})
    : i18n.t('history:spans.seconds', {value: durationS});
}

/** Race distances keep their names in both unit systems. */
function formatDistanceSpan(distanceM: number): string {
  const name = DISTANCE_NAMES.get(distanceM);
  if (name) {
    return i18n.t(`history:spans.${name}`);
  }
  return distanceM >= METERS_PER_KILOMETER
    ? i18n.t('history:spans.kilometers', {
        value: distanceM / METERS_PER_KILOMETER,
      })
    : i18n.t('history:spans.meters', {value: distanceM});
}

/** Like `formatEffortSpan`, without the names that are too long for an axis. */
export function formatEffortTick(effort: BestEffort): string {
  return effort.kind === 'runSpeed' && effort.span >= HALF_MARATHON_M
    ? i18n.t('history:spans.kilometers', {
        value: round(effort.span / METERS_PER_KILOMETER, 1),
      })
    : formatEffortSpan(effort);
}

/** Returns "20 min", "5 km" or "Marathon". */
export function formatEffortSpan({kind, span}: BestEffort): string {
  return kind === 'power' ? formatDurationSpan(span) : formatDistanceSpan(span);
}
