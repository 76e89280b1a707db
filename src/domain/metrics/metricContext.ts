import type {ActivityHeader} from '../activity/activity';
import type {Navigation} from '../guidance/navigation';
import type {LiveTrack} from '../map/liveTrack';
import type {Recording} from '../recording/recording';
import type {LiveSegments} from '../segments/liveSegments';
import type {SensorSnapshot} from '../sensors/sensorSnapshot';
import type {Weather} from '../weather';
import type {ActiveWorkout} from '../workouts/progress';
import type {LiveAnalysis} from './analysis/liveAnalyzer';
import type {PhoneBattery} from './phoneBattery';

/** Everything that a tile can show: the live snapshot of one second. */
export interface MetricContext {
  activity: ActivityHeader;
  recording: Recording;
  track?: LiveTrack;
  /** Wall-clock time. */
  timeMs: number;
  analysis?: LiveAnalysis;
  navigation?: Navigation;
  phoneBattery?: PhoneBattery;
  segments?: LiveSegments;
  sensors?: SensorSnapshot;
  weather?: Weather;
  workout?: ActiveWorkout;
}
