import type {Pause, Sample} from '../../activity/activity';
import type {LapEnd} from '../../activity/activityData';
import type {Sport} from '../../sport';

/** FIT and GPX count the strides of a run, and the app counts its steps. */
export const STEPS_PER_STRIDE = 2;

export type FileRecord = Partial<Sample> & Pick<Sample, 't'>;

/** An activity as a file states it. Every time is in Unix seconds. */
export interface FileActivity {
  sport?: Sport;
  name?: string;
  notes?: string;
  utcOffsetMin?: number;
  startT?: number;
  totalDistanceM?: number;
  /** Never empty; in any order. */
  records: FileRecord[];
  /** From the timer's stop to its next start, in ascending order. */
  pauses: Pause[];
  laps: LapEnd[];
}

/** Most files are in order, and checking that is much faster than sorting. */
export function isSortedByTime(records: FileRecord[]): boolean {
  return records.every(
    ({t}, index) => index === 0 || t >= records[index - 1].t,
  );
}

export function convertToUnixS(time: string | Date): number {
  return Math.floor(new Date(time).getTime() / 1000);
}

export function formatUnixTime(timeS: number): string {
  return new Date(timeS * 1000).toISOString();
}

export function convertToFileCadence(
  cadence: number | undefined,
  sport: Sport,
): number | undefined {
  return cadence && (sport === 'run' ? cadence / STEPS_PER_STRIDE : cadence);
}
