import {type FormikContextType, useFormik} from 'formik';
import {lazy} from 'yup';
import {selectProfile} from '../../../core/slices/profile.slice';
import {DEFAULT_EFFORTS} from '../../../domain/workouts/defaults';
import type {Step} from '../../../domain/workouts/workout';
import {useAppSelector} from '../../../hooks/useStore';
import {
  createStepInputs,
  createStepSchema,
  formatStep,
  parseStep,
  type StepInputs,
  type StepValues,
  type TargetScale,
} from './stepForm';

export interface StepFormState {
  form: FormikContextType<StepValues>;
  inputs: StepInputs;
  /** Converts the range to another unit, or resets it for another target type. */
  setTargetScale(changes: Partial<TargetScale>): void;
  /** Converts the distance between meters and the user's distance unit. */
  toggleDistanceUnit(): void;
}

export function useStepForm(
  step: Step,
  onSave: (step: Step) => void,
): StepFormState {
  const profile = useAppSelector(selectProfile);
  const form = useFormik<StepValues>({
    initialValues: formatStep(step, profile),
    validationSchema: lazy(values => createStepSchema(values, profile)),
    onSubmit: values => onSave(parseStep(values, profile)),
  });

  function setTargetScale(changes: Partial<TargetScale>): void {
    const values = {...form.values, ...changes};
    const isConvertible =
      values.target === form.values.target &&
      !form.errors.low &&
      !form.errors.high;
    const defaults = DEFAULT_EFFORTS[values.target];
    const defaultEffort =
      values.role === 'work' ? defaults.work : defaults.rest;
    const {low, high} = isConvertible
      ? parseStep(form.values, profile)
      : defaultEffort;
    const {formatText} = createStepInputs(values, profile).low;
    form.setValues({...values, low: formatText(low), high: formatText(high)});
  }

  function toggleDistanceUnit(): void {
    const values = {...form.values, isInMeters: !form.values.isInMeters};
    const {formatText} = createStepInputs(values, profile).distance;
    // An invalid text, such as "400" for kilometers, was meant for the other unit.
    const distance = form.errors.distance
      ? values.distance
      : formatText(parseStep(form.values, profile).distM);
    form.setValues({...values, distance});
  }

  const inputs = createStepInputs(form.values, profile);
  return {form, inputs, setTargetScale, toggleDistanceUnit};
}
