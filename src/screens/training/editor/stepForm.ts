import {type AnyObjectSchema, object, string} from 'yup';
import {
  createQuantityInput,
  type QuantityInput,
} from '../../../components/form/quantityInput';
import type {Profile} from '../../../domain/profile';
import {getDistanceUnitM} from '../../../domain/units';
import {getThreshold} from '../../../domain/workouts/targets';
import {
  isOpenStep,
  type Step,
  STEP_DISTANCE_RANGE_M,
  STEP_DURATION_RANGE_S,
} from '../../../domain/workouts/workout';
import {isTrackDistance} from '../../../i18n/formatWorkout';
import {createTargetInput} from './createTargetInput';

const DEFAULT_DURATION_S = 300;

export const STEP_ENDS = ['duration', 'distance', 'lap'] as const;

export interface TargetScale extends Pick<Step, 'target'> {
  /** False if the user types watts, beats per minute or a pace. */
  isPercent: boolean;
}

interface InputUnits extends TargetScale {
  /** False if the user types the distance in kilometers or miles. */
  isInMeters: boolean;
}

type TextFieldName = 'duration' | 'distance' | 'low' | 'high';

export type StepInputs = Record<TextFieldName, QuantityInput>;

export interface StepValues
  extends
    InputUnits,
    Pick<Step, 'role' | 'mode' | 'cadence' | 'messages'>,
    Record<TextFieldName, string> {
  end: (typeof STEP_ENDS)[number];
}

export function createStepInputs(
  {target, isPercent, isInMeters}: InputUnits,
  profile: Profile,
): StepInputs {
  const {units} = profile;
  const threshold = isPercent ? undefined : getThreshold(target, profile);
  const targetInput = createTargetInput(target, threshold, units);
  const distanceFormat = isInMeters
    ? ({quantity: 'shortDistance', units: 'metric'} as const)
    : ({quantity: 'distance', units, fractionDigits: 4} as const);
  return {
    duration: createQuantityInput({
      quantity: 'duration',
      units,
      range: STEP_DURATION_RANGE_S,
    }),
    distance: createQuantityInput({
      ...distanceFormat,
      range: STEP_DISTANCE_RANGE_M,
    }),
    low: targetInput,
    high: targetInput,
  };
}

export function createStepSchema(
  values: StepValues,
  profile: Profile,
): AnyObjectSchema {
  const {duration, distance, low, high} = createStepInputs(values, profile);
  return object({
    duration: values.end === 'duration' ? duration.requiredSchema : string(),
    distance: values.end === 'distance' ? distance.requiredSchema : string(),
    low: low.requiredSchema,
    high: high.optionalSchema,
  });
}

export function formatStep(step: Step, profile: Profile): StepValues {
  const {role, target, mode, cadence, messages, durS, distM} = step;
  const isInMeters = distM !== undefined && isTrackDistance(distM);
  const inputUnits = {target, isPercent: false, isInMeters};
  const inputs = createStepInputs(inputUnits, profile);
  const closedEnd = distM === undefined ? 'duration' : 'distance';
  return {
    ...inputUnits,
    role,
    mode,
    cadence,
    messages,
    end: isOpenStep(step) ? 'lap' : closedEnd,
    duration: inputs.duration.formatText(durS ?? DEFAULT_DURATION_S),
    distance: inputs.distance.formatText(
      distM ?? getDistanceUnitM(profile.units),
    ),
    low: inputs.low.formatText(step.low),
    high: inputs.high.formatText(step.high),
  };
}

/** The limits of the range may be typed in either order. Without `high`, the target is a single value. */
export function parseStep(values: StepValues, profile: Profile): Step {
  const {role, target, mode, cadence, messages, end} = values;
  const inputs = createStepInputs(values, profile);
  const parseField = (name: TextFieldName): number =>
    inputs[name].parseText(values[name]);
  const low = parseField('low');
  const high = inputs.high.parseOptionalText(values.high) ?? low;
  return {
    role,
    target,
    mode,
    cadence,
    messages,
    low: Math.min(low, high),
    high: Math.max(low, high),
    ...(end === 'duration' && {durS: parseField('duration')}),
    ...(end === 'distance' && {distM: Math.round(parseField('distance'))}),
  };
}
