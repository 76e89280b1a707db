import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {type GeoPoint, measureDistanceM} from '../geo/point';
import type {Attempt} from './attempt';
import {
  type Comparison,
  type EffortTimes,
  interpolateTimeS,
  measureResultGapS,
  type References,
} from './effort';
import {
  getReferences,
  listShownAttempts,
  type Race,
  type RaceIndex,
} from './race';
import type {CachedSegment} from './segment';
import {getSegmentPath} from './segmentPath';

const NEARBY_DISTANCE_M = 2000;
const MAX_NEARBY_COUNT = 5;

interface LiveSegmentBase {
  segment: CachedSegment;
  references: References;
}

interface UpcomingSegment extends LiveSegmentBase {
  phase: 'approaching' | 'nearby';
  /** In a straight line. */
  distanceToStartM: number;
}

export interface TimedSegment extends LiveSegmentBase {
  phase: 'active' | 'finished';
  elapsedS: number;
  /** The completed part of the distance, from 0 to 1. */
  fraction: number;
}

export type LiveSegment = UpcomingSegment | TimedSegment;

export interface LiveSegments {
  /** What the user can switch among. */
  choices: LiveSegment[];
  /** What the panel and the metrics show. */
  current?: LiveSegment;
  comparison: Comparison;
}

interface ViewOptions {
  t: number;
  comparison: Comparison;
  starredIds: readonly string[];
  selectedId?: string;
}

export function isTimed(live: LiveSegment): live is TimedSegment {
  return live.phase === 'active' || live.phase === 'finished';
}

/** Positive when the athlete is behind the effort of `comparison` at the same distance. */
export function getGapS(
  live: TimedSegment,
  comparison: Comparison,
): number | undefined {
  const reference = live.references[comparison];
  if (reference === undefined) {
    return undefined;
  }
  return live.phase === 'finished'
    ? measureResultGapS(live, reference)
    : live.elapsedS - interpolateTimeS(reference, live.fraction);
}

export function getRemainingM({segment, fraction}: TimedSegment): number {
  return (1 - fraction) * segment.distanceM;
}

/**
 * Scales the rest of the reference effort by the ratio of the times so far. The
 * ratio is weighted by the progress, because the first meters predict little.
 */
export function getProjectedS(
  {elapsedS, fraction, references}: TimedSegment,
  comparison: Comparison,
): number {
  const reference: EffortTimes = references[comparison] ?? {
    elapsedS: elapsedS / fraction,
  };
  const referenceS = interpolateTimeS(reference, fraction);
  const gapPerSecond = (elapsedS - referenceS) / reference.elapsedS;
  return elapsedS + (reference.elapsedS - referenceS) * (1 + gapPerSecond);
}

function listUpcomingSegments(
  race: Race,
  index: RaceIndex,
  position: GeoPoint,
): UpcomingSegment[] {
  const approached = race.approaches.map(({segment}) => segment);
  const nearby = index.listNearbySegments(
    position,
    NEARBY_DISTANCE_M,
    MAX_NEARBY_COUNT,
  );
  return [...approached, ...nearby].map(segment => ({
    phase: approached.includes(segment) ? 'approaching' : 'nearby',
    segment,
    references: getReferences(race, segment),
    distanceToStartM: measureDistanceM(position, segment.start),
  }));
}

/** Without a selection: a result, else the starred or latest attempt, else an approach. */
export function describeRace(
  race: Race,
  index: RaceIndex,
  {t, comparison, starredIds, selectedId}: ViewOptions,
): LiveSegments {
  function describeAttempt({
    segmentId,
    startT,
    progressM,
  }: Attempt): TimedSegment | [] {
    const segment = index.findSegment(segmentId);
    return segment
      ? {
          phase: 'active',
          segment,
          references: getReferences(race, segment),
          elapsedS: t - startT,
          fraction: progressM / getSegmentPath(segment).lengthM,
        }
      : [];
  }

  const {position} = race.matcher;
  const results = race.results.map(({effort, ...result}): TimedSegment => ({
    ...result,
    phase: 'finished',
    elapsedS: effort.elapsedS,
    fraction: 1,
  }));
  const attempts = sortBy(
    listShownAttempts(race.matcher).reverse(),
    ({segmentId}) => !starredIds.includes(segmentId),
  ).flatMap(describeAttempt);
  const upcoming = position ? listUpcomingSegments(race, index, position) : [];
  const choices = uniqBy(
    [...results, ...attempts, ...upcoming],
    ({segment}) => segment.id,
  );
  const current =
    choices.find(({segment}) => segment.id === selectedId) ??
    choices.find(({phase}) => phase !== 'nearby');
  return {choices, current, comparison};
}
