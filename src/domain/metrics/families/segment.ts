import {REQUIRED_TIERS} from '../../../../contract/entitlements';
import type {Comparison} from '../../segments/effort';
import {
  getGapS,
  getProjectedS,
  getRemainingM,
  isTimed,
  type TimedSegment,
} from '../../segments/liveSegments';
import {OUTDOOR_SPORTS} from '../../sport';
import {defineFamily, type Metric} from '../metric';

/** Returns a `getValue` that is absent before the segment's start. */
function readTimedSegment(
  getValue: (live: TimedSegment, comparison: Comparison) => number | undefined,
): Metric['getValue'] {
  return ({segments}) =>
    segments?.current && isTimed(segments.current)
      ? getValue(segments.current, segments.comparison)
      : undefined;
}

export const SEGMENT_METRICS = defineFamily(
  {
    family: 'segment',
    sports: OUTDOOR_SPORTS,
    tier: REQUIRED_TIERS.liveSegments,
  },
  [
    {
      key: 'segmentTime',
      quantity: 'duration',
      getValue: readTimedSegment(live => live.elapsedS),
    },
    {
      key: 'segmentGapToBest',
      quantity: 'timeGap',
      getValue: readTimedSegment(live => getGapS(live, 'best')),
    },
    {
      key: 'segmentGapToRecent',
      quantity: 'timeGap',
      getValue: readTimedSegment(live => getGapS(live, 'recent')),
    },
    {
      key: 'segmentDistanceLeft',
      quantity: 'distance',
      getValue: readTimedSegment(getRemainingM),
    },
    {
      key: 'segmentProjectedTime',
      quantity: 'duration',
      getValue: readTimedSegment(getProjectedS),
    },
    {
      key: 'segmentTimeLeft',
      quantity: 'duration',
      getValue: readTimedSegment(
        (live, comparison) => getProjectedS(live, comparison) - live.elapsedS,
      ),
    },
    {
      key: 'segmentProgress',
      quantity: 'percent',
      getValue: readTimedSegment(live => 100 * live.fraction),
    },
    {
      key: 'segmentBestTime',
      quantity: 'duration',
      getValue: ({segments}) => segments?.current?.references.best?.elapsedS,
    },
    {
      key: 'segmentRecentTime',
      quantity: 'duration',
      getValue: ({segments}) => segments?.current?.references.recent?.elapsedS,
    },
    {
      key: 'segmentDistanceToStart',
      quantity: 'distance',
      getValue: ({segments}) =>
        segments?.choices
          .flatMap(live => (isTimed(live) ? [] : live.distanceToStartM))
          .at(0),
    },
  ],
);
