import {REQUIRED_TIERS} from '../../../../contract/entitlements';
import {getAverage} from '../../activity/aggregate';
import {CYCLING_SPORTS} from '../../sport';
import {convertSpeedToPace} from '../../units';
import {
  type ActiveWorkout,
  getCurrentStep,
  getCurrentTarget,
  getNextStep,
  getOnTargetPct,
  getPositionS,
  getRemainingS,
  getStepRemainingM,
  getStepRemainingS,
} from '../../workouts/progress';
import {getMidpoint, resolveBand} from '../../workouts/targets';
import {getTimelineDurationS} from '../../workouts/timeline';
import type {TargetType} from '../../workouts/workout';
import {defineFamily, type MetricDefinition} from '../metric';

interface WorkoutDefinition extends Omit<MetricDefinition, 'getValue'> {
  getValue(workout: ActiveWorkout): number | undefined;
}

/** Defines `<key>Power`, `<key>Hr` and `<key>Pace`. */
function definePerTarget(
  key: string,
  getValue: (workout: ActiveWorkout, target: TargetType) => number | undefined,
): WorkoutDefinition[] {
  return [
    {
      key: `${key}Power`,
      quantity: 'power',
      sports: CYCLING_SPORTS,
      runKey: `${key}Pace`,
      getValue: workout => getValue(workout, 'power'),
    },
    {
      key: `${key}Hr`,
      quantity: 'heartRate',
      getValue: workout => getValue(workout, 'hr'),
    },
    {
      key: `${key}Pace`,
      quantity: 'pace',
      sports: ['run'],
      getValue: workout => convertSpeedToPace(getValue(workout, 'pace')),
    },
  ];
}

function getNextTarget(
  workout: ActiveWorkout,
  target: TargetType,
): number | undefined {
  const step = getNextStep(workout);
  const band = step && resolveBand(step, 0, workout.session.thresholds);
  return band && step.target === target ? getMidpoint(band) : undefined;
}

function countRemainingRepeats(workout: ActiveWorkout): number | undefined {
  const repetition = getCurrentStep(workout)?.repetition;
  return repetition && repetition.count - repetition.number;
}

const DEFINITIONS: WorkoutDefinition[] = [
  {
    key: 'workoutGraph',
    quantity: 'duration',
    graphic: 'bars',
    getValue: getRemainingS,
  },
  {key: 'stepTimeLeft', quantity: 'duration', getValue: getStepRemainingS},
  {key: 'stepDistanceLeft', quantity: 'distance', getValue: getStepRemainingM},
  ...definePerTarget('stepTarget', getCurrentTarget),
  ...definePerTarget('stepAvg', ({progress}, target) =>
    getAverage(progress.totals.readings[target]),
  ),
  {
    key: 'stepAvgEstPower',
    quantity: 'power',
    sports: ['ride'],
    getValue: ({progress}) => getAverage(progress.totals.readings.estPower),
  },
  ...definePerTarget('nextStepTarget', getNextTarget),
  {
    key: 'nextStepTime',
    quantity: 'duration',
    getValue: workout => getNextStep(workout)?.durS,
  },
  {
    key: 'stepOnTarget',
    quantity: 'percent',
    getValue: ({progress}) => getOnTargetPct(progress.totals),
  },
  {
    key: 'workoutOnTarget',
    quantity: 'percent',
    getValue: ({progress}) => getOnTargetPct(progress),
  },
  {
    key: 'workoutStepsLeft',
    quantity: 'count',
    getValue: ({session, progress}) =>
      session.steps.length - progress.stepIndex,
  },
  {
    key: 'workoutRepeatsLeft',
    quantity: 'count',
    getValue: countRemainingRepeats,
  },
  {key: 'workoutTimeLeft', quantity: 'duration', getValue: getRemainingS},
  {
    key: 'workoutProgress',
    quantity: 'percent',
    getValue: workout =>
      (100 * getPositionS(workout)) /
      getTimelineDurationS(workout.session.steps),
  },
  {
    key: 'workoutIntensity',
    quantity: 'percent',
    getValue: ({progress}) => progress.intensityPct,
  },
];

export const WORKOUT_METRICS = defineFamily(
  {family: 'workout', tier: REQUIRED_TIERS.workouts},
  DEFINITIONS.map(definition => ({
    ...definition,
    getValue: ({workout}) => workout && definition.getValue(workout),
  })),
);
