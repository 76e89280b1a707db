import {hasPosition} from '../geo/point';
import {isInPrivacyZone, type PrivacyZone} from '../privacyZones';
import type {Recording} from '../recording/recording';

/** The cumulative values of a live point. */
export interface Totals {
  distanceM: number;
  movingS: number;
  ascentM: number;
}

/**
 * Splits an activity's totals into the parts inside and outside the privacy zones.
 * The part inside would locate the address along the road, so viewers never get it.
 */
export type Visibility =
  /** No position so far lies outside the zones. */
  | {status: 'initial'}
  | {status: 'hidden'; visibleTotals: Totals}
  | {status: 'visible'; hiddenTotals: Totals};

const ZERO_TOTALS: Totals = {distanceM: 0, movingS: 0, ascentM: 0};
const FULL_VISIBILITY: Visibility = {
  status: 'visible',
  hiddenTotals: ZERO_TOTALS,
};

export const INITIAL_VISIBILITY: Visibility = {status: 'initial'};
/** Treats everything so far as hidden. */
export const RESET_VISIBILITY: Visibility = {
  status: 'hidden',
  visibleTotals: ZERO_TOTALS,
};

export function subtractTotals(totals: Totals, part: Totals): Totals {
  return {
    distanceM: totals.distanceM - part.distanceM,
    movingS: totals.movingS - part.movingS,
    ascentM: totals.ascentM - part.ascentM,
  };
}

/** Returns `visibility` itself unless a zone's edge was crossed, and so also without a fix. */
export function updateVisibility(
  visibility: Visibility,
  {sample, activityStatistics: totals}: Recording,
  zones: readonly PrivacyZone[],
): Visibility {
  if (zones.length === 0) {
    return FULL_VISIBILITY;
  }
  const isVisible = visibility.status === 'visible';
  if (!hasPosition(sample) || isInPrivacyZone(sample, zones) !== isVisible) {
    return visibility;
  }
  if (isVisible) {
    const visibleTotals = subtractTotals(totals, visibility.hiddenTotals);
    return {status: 'hidden', visibleTotals};
  }
  const visibleTotals =
    visibility.status === 'hidden' ? visibility.visibleTotals : ZERO_TOTALS;
  return {
    status: 'visible',
    hiddenTotals: subtractTotals(totals, visibleTotals),
  };
}
