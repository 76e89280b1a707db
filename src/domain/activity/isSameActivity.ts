import sumBy from 'lodash/sumBy';
import type {Activity, Pause} from './activity';

const MIN_OVERLAP_FRACTION = 0.5;

export interface TimeSpan extends Pick<Activity, 'startedAt' | 'elapsedS'> {
  pauses: Pause[];
}

interface Range {
  startS: number;
  endS: number;
}

function listMovingRanges({startedAt, elapsedS, pauses}: TimeSpan): Range[] {
  const originS = Date.parse(startedAt) / 1000;
  return [0, ...pauses.map(({endT}) => endT)]
    .map((startT, index) => ({
      startS: originS + startT,
      endS: originS + (pauses[index]?.startT ?? elapsedS),
    }))
    .filter(({startS, endS}) => endS > startS);
}

function sumDurationsS(ranges: Range[]): number {
  return sumBy(ranges, ({startS, endS}) => endS - startS);
}

function measureOverlapS(first: Range, second: Range): number {
  const startS = Math.max(first.startS, second.startS);
  return Math.max(0, Math.min(first.endS, second.endS) - startS);
}

/**
 * Compares moving time, so that a trimmed copy, another file format or a second
 * device's recording matches, and a run during a ride's long pause does not.
 */
export function isSameActivity(first: TimeSpan, second: TimeSpan): boolean {
  const [firstRanges, secondRanges] = [first, second].map(listMovingRanges);
  const overlapS = sumBy(firstRanges, firstRange =>
    sumBy(secondRanges, secondRange =>
      measureOverlapS(firstRange, secondRange),
    ),
  );
  const shorterS = Math.min(
    sumDurationsS(firstRanges),
    sumDurationsS(secondRanges),
  );
  return overlapS > MIN_OVERLAP_FRACTION * shorterS;
}
