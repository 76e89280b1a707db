import type {Sample} from '../activity/activity';
import type {TimedFix} from './fix';

/** Current values from sources other than the location receiver. */
export interface SensorReadings extends Pick<
  Sample,
  'hr' | 'powerW' | 'estPowerW' | 'cadence' | 'radarCars' | 'passedCarCount'
> {
  wheelSpeedMs?: number;
  /** Cumulative since the wheel sensor connected. */
  wheelDistanceM?: number;
  footpodSpeedMs?: number;
  trainerSpeedMs?: number;
  /** The speed that `powerW` would give on the road. */
  virtualSpeedMs?: number;
}

/** The input of one step of a recording. */
export interface Readings {
  /** Whole seconds since the start of the activity. */
  t: number;
  /** The newest fix since the previous step, if any arrived. */
  fix?: TimedFix;
  sensors: SensorReadings;
}
