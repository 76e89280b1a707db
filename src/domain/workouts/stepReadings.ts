import type {Sample} from '../activity/activity';
import {addToAggregate, type Aggregate} from '../activity/aggregate';
import type {TargetType} from './workout';

/** `power` is measured power, and `pace` is a speed. */
export type StepReadings = Partial<Record<TargetType | 'estPower', Aggregate>>;

export function addReadings(
  {power, estPower, hr, pace}: StepReadings,
  sample: Sample,
  durationS: number,
): StepReadings {
  return {
    power: addToAggregate(power, sample.powerW, durationS),
    estPower: addToAggregate(estPower, sample.estPowerW, durationS),
    hr: addToAggregate(hr, sample.hr, durationS),
    pace: addToAggregate(pace, sample.speedMs, durationS),
  };
}
