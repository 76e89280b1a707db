import type {ActivityHeader} from '../activity/activity';
import type {Recording} from '../recording/recording';

/** Everything that a tile can show: the live snapshot of one second. */
export interface MetricContext {
  activity: ActivityHeader;
  recording: Recording;
  /** Wall-clock time. */
  timeMs: number;
}
