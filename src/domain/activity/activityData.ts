import type {WeatherRecord} from '../weather';
import type {
  Activity,
  ActivityDetails,
  ActivityHeader,
  Lap,
  Pause,
  Sample,
} from './activity';

export type LapEnd = Pick<Lap, 'endT' | 'trigger'>;

/** Everything that an activity's results are calculated from. Lists ascend in time. */
export interface ActivityData {
  activity: ActivityHeader & ActivityDetails & Pick<Activity, 'estimateSetup'>;
  /** No two samples have the same `t`. */
  samples: Sample[];
  pauses: Pause[];
  /** The samples after the last entry form a final lap. */
  laps: LapEnd[];
  weatherRecords: WeatherRecord[];
}

/** A saved activity with all of its rows. */
export interface SavedActivityData extends ActivityData {
  activity: Activity;
  laps: Lap[];
}
