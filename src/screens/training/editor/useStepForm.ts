import {type FormikContextType, useFormik} from 'formik';
import {lazy, object, string} from 'yup';
import {
  createQuantityInput,
  type QuantityInput,
} from '../../../components/form/quantityInput';
import {selectProfile} from '../../../core/slices/profile.slice';
import type {Profile} from '../../../domain/profile';
import {getDistanceUnitM} from '../../../domain/units';
import {DEFAULT_EFFORTS} from '../../../domain/workouts/defaults';
import {getThreshold} from '../../../domain/workouts/targets';
import {
  isOpenStep,
  type Step,
  STEP_DISTANCE_RANGE_M,
  STEP_DURATION_RANGE_S,
} from '../../../domain/workouts/workout';
import {useAppSelector} from '../../../hooks/useStore';
import {createTargetInput} from './createTargetInput';

const DEFAULT_DURATION_S = 300;

export const STEP_ENDS = ['duration', 'distance', 'lap'] as const;

interface TargetScale extends Pick<Step, 'target'> {
  /** False if the user types watts, beats per minute or a pace. */
  isPercent: boolean;
}

type TextField = 'duration' | 'distance' | 'low' | 'high';
type Inputs = Record<TextField, QuantityInput>;

interface Values
  extends TargetScale, Pick<Step, 'role' | 'mode'>, Record<TextField, string> {
  end: (typeof STEP_ENDS)[number];
}

export interface StepFormState {
  form: FormikContextType<Values>;
  inputs: Inputs;
  /** Converts the range to another unit, or resets it for another target type. */
  setTargetScale(changes: Partial<TargetScale>): void;
}

function createInputs(
  {target, isPercent}: TargetScale,
  profile: Profile,
): Inputs {
  const {units} = profile;
  const threshold = isPercent ? undefined : getThreshold(target, profile);
  const targetInput = createTargetInput(target, threshold, units);
  return {
    duration: createQuantityInput({
      quantity: 'duration',
      units,
      range: STEP_DURATION_RANGE_S,
    }),
    distance: createQuantityInput({
      quantity: 'distance',
      units,
      range: STEP_DISTANCE_RANGE_M,
      fractionDigits: 4,
    }),
    low: targetInput,
    high: targetInput,
  };
}

function createValues(step: Step, profile: Profile): Values {
  const scale = {target: step.target, isPercent: false};
  const inputs = createInputs(scale, profile);
  const closedEnd = step.distM === undefined ? 'duration' : 'distance';
  return {
    ...scale,
    role: step.role,
    mode: step.mode,
    end: isOpenStep(step) ? 'lap' : closedEnd,
    duration: inputs.duration.formatText(step.durS ?? DEFAULT_DURATION_S),
    distance: inputs.distance.formatText(
      step.distM ?? getDistanceUnitM(profile.units),
    ),
    low: inputs.low.formatText(step.low),
    high: inputs.high.formatText(step.high),
  };
}

/** The limits of the range may be typed in either order. */
function createStep(values: Values, inputs: Inputs): Step {
  const {role, target, mode, end} = values;
  const parseField = (name: TextField): number =>
    inputs[name].parseText(values[name]);
  return {
    role,
    target,
    mode,
    low: Math.min(parseField('low'), parseField('high')),
    high: Math.max(parseField('low'), parseField('high')),
    ...(end === 'duration' && {durS: parseField('duration')}),
    ...(end === 'distance' && {distM: Math.round(parseField('distance'))}),
  };
}

export function useStepForm(
  step: Step,
  onSave: (step: Step) => void,
): StepFormState {
  const profile = useAppSelector(selectProfile);
  const form = useFormik<Values>({
    initialValues: createValues(step, profile),
    validationSchema: lazy((values: Values) => {
      const {duration, distance, low, high} = createInputs(values, profile);
      return object({
        duration:
          values.end === 'duration' ? duration.requiredSchema : string(),
        distance:
          values.end === 'distance' ? distance.requiredSchema : string(),
        low: low.requiredSchema,
        high: high.requiredSchema,
      });
    }),
    onSubmit: values =>
      onSave(createStep(values, createInputs(values, profile))),
  });
  const inputs = createInputs(form.values, profile);

  function setTargetScale(changes: Partial<TargetScale>): void {
    const values = {...form.values, ...changes};
    const isConvertible =
      values.target === form.values.target &&
      !form.errors.low &&
      !form.errors.high;
    const {low, high} = isConvertible
      ? createStep(form.values, inputs)
      : DEFAULT_EFFORTS[values.target][
          values.role === 'work' ? 'work' : 'rest'
        ];
    const {formatText} = createInputs(values, profile).low;
    form.setValues({...values, low: formatText(low), high: formatText(high)});
  }

  return {form, inputs, setTargetScale};
}
