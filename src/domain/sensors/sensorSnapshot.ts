import type {Gears} from './gears';
import type {RadarState} from './radar';
import type {SensorTotals} from './sensorStatistics';
import type {LiveSensor, Sources} from './sources';
import type {TrainerState} from './trainer';

/** The sensor values of one second that are not part of its sample. */
export interface SensorSnapshot {
  /** The paired sensors that apply to the sport. */
  devices: readonly LiveSensor[];
  sources: Sources;
  gears?: Gears;
  radar?: RadarState;
  trainer?: TrainerState;
  totals: SensorTotals;
}
