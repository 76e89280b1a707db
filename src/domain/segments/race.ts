import uniqBy from 'lodash/uniqBy';
import {measureBearingDeg, measureDistanceM} from '../geo/point';
import type {Attempt, Step} from './attempt';
import {addEffort, type Effort, type References} from './effort';
import {
  advanceMatcher,
  INITIAL_MATCHER,
  type Matcher,
  type MatcherSample,
} from './matcher';
import type {CachedSegment} from './segment';
import type {SegmentIndex} from './segmentIndex';
import {getSegmentPath, measureDeviationDeg} from './segmentPath';

const APPROACH_DISTANCE_M = 300;
/** An approach ends this much further from the start than it has been. */
const APPROACH_HYSTERESIS_M = 50;
const MAX_APPROACH_COUNT = 5;
const MAX_HEADING_DEVIATION_DEG = 45;
/** Admits a side road, but not the segment itself in reverse. */
const MAX_ENTRY_DEVIATION_DEG = 110;
/** Merely crossing the road at a start does not reach this progress. */
const MIN_SHOWN_PROGRESS_M = 15;
const RESULT_DURATION_S = 15;

export type RaceIndex = SegmentIndex<CachedSegment>;

interface Approach {
  segment: CachedSegment;
  minDistanceM: number;
}

export interface RaceResult {
  segment: CachedSegment;
  effort: Effort;
  /** As they were before `effort`. */
  references: References;
}

/** The segments of one recording. */
export interface Race {
  matcher: Matcher;
  /** By segment id, for the segments that this recording has completed. */
  references: Partial<Record<string, References>>;
  approaches: Approach[];
  /** The results that are still shown. */
  results: RaceResult[];
}

export type RaceEvent =
  | {
      type: 'approached' | 'started';
      segment: CachedSegment;
      references: References;
    }
  | ({type: 'finished'} & RaceResult);

export const INITIAL_RACE: Race = {
  matcher: INITIAL_MATCHER,
  references: {},
  approaches: [],
  results: [],
};

export function getReferences(
  {references}: Pick<Race, 'references'>,
  {id, best, recent}: CachedSegment,
): References {
  return references[id] ?? {best, recent};
}

/** Returns the earliest attempt at each segment that the athlete is following. */
export function listShownAttempts({attempts}: Matcher): Attempt[] {
  return uniqBy(
    attempts.filter(({progressM}) => progressM >= MIN_SHOWN_PROGRESS_M),
    attempt => attempt.segmentId,
  );
}

function isHeadingToStart({from, to}: Step, segment: CachedSegment): boolean {
  const {start} = segment;
  return (
    measureDeviationDeg(to, start, measureBearingDeg(from, to)) <=
      MAX_HEADING_DEVIATION_DEG &&
    measureDeviationDeg(to, start, getSegmentPath(segment).startBearingDeg) <=
      MAX_ENTRY_DEVIATION_DEG
  );
}

function updateApproaches(
  approaches: Approach[],
  index: RaceIndex,
  step: Step,
): Approach[] {
  const continued = approaches.flatMap(
    ({segment: {id, start}, minDistanceM}) => {
      // The index can have newer times than the approach.
      const segment = index.findSegment(id);
      const distanceM = measureDistanceM(step.to, start);
      return segment && distanceM <= minDistanceM + APPROACH_HYSTERESIS_M
        ? [{segment, minDistanceM: Math.min(distanceM, minDistanceM)}]
        : [];
    },
  );
  const ahead = index
    .listNearbySegments(step.to, APPROACH_DISTANCE_M, MAX_APPROACH_COUNT)
    .filter(segment => isHeadingToStart(step, segment))
    .map(segment => ({segment, minDistanceM: APPROACH_DISTANCE_M}));
  return uniqBy([...continued, ...ahead], ({segment}) => segment.id);
}

function listNotices(
  previous: Race,
  race: Race,
  index: RaceIndex,
): RaceEvent[] {
  const previousAttempts = listShownAttempts(previous.matcher);
  const approached = race.approaches
    .map(({segment}) => segment)
    .filter(
      ({id}) => !previous.approaches.some(({segment}) => segment.id === id),
    );
  const started = listShownAttempts(race.matcher)
    .filter(
      ({segmentId}) =>
        !previousAttempts.some(other => other.segmentId === segmentId),
    )
    .flatMap(({segmentId}) => index.findSegment(segmentId) ?? []);
  return [...approached, ...started].map(segment => ({
    type: started.includes(segment) ? 'started' : 'approached',
    segment,
    references: getReferences(race, segment),
  }));
}

export function advanceRace(
  previous: Race,
  index: RaceIndex,
  sample: MatcherSample,
): {race: Race; events: RaceEvent[]} {
  const {matcher, efforts, step} = advanceMatcher(
    previous.matcher,
    index,
    sample,
  );
  const attempts = listShownAttempts(matcher);
  const approaches = step
    ? updateApproaches(previous.approaches, index, step)
    : previous.approaches;
  const race: Race = {
    matcher,
    references: previous.references,
    approaches: approaches.filter(
      ({segment}) => !attempts.some(({segmentId}) => segmentId === segment.id),
    ),
    results: previous.results.filter(
      ({effort}) =>
        sample.t < effort.startT + effort.elapsedS + RESULT_DURATION_S,
    ),
  };
  const events: RaceEvent[] = [];
  for (const effort of efforts) {
    const segment = index.findSegment(effort.segmentId);
    if (segment) {
      const references = getReferences(race, segment);
      race.references = {
        ...race.references,
        [segment.id]: addEffort(references, effort),
      };
      race.results.unshift({segment, effort, references});
      events.push({type: 'finished', segment, effort, references});
    }
  }
  return {race, events: [...events, ...listNotices(previous, race, index)]};
}
