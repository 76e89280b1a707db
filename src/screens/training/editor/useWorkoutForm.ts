import {type FormikContextType, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {array, object, string} from 'yup';
import {
  countSteps,
  MAX_STEP_COUNT,
  type Workout,
} from '../../../domain/workouts/workout';
import {createEditorItem, type EditorItem, removeItemKeys} from './editorItems';

export interface WorkoutValues extends Workout {
  steps: EditorItem[];
}

export function useWorkoutForm(
  workout: Workout,
  onSave: (workout: Workout) => Promise<void>,
): FormikContextType<WorkoutValues> {
  const {t} = useTranslation(['training', 'common']);
  const [initialValues] = useState(() => ({
    ...workout,
    steps: workout.steps.map(createEditorItem),
  }));
  return useFormik<WorkoutValues>({
    initialValues,
    validationSchema: object({
      name: string().trim().required(t('common:validation.required')),
      steps: array()
        .min(1, t('editor.noSteps'))
        .test((items = [], {createError}) => {
          const stepCount = countSteps(items);
          const message = t('editor.tooManySteps', {
            max: MAX_STEP_COUNT,
            stepCount,
          });
          return stepCount <= MAX_STEP_COUNT || createError({message});
        }),
    }),
    onSubmit: values =>
      onSave({
        ...values,
        name: values.name.trim(),
        description: values.description.trim(),
        steps: values.steps.map(removeItemKeys),
      }),
  });
}
