import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/ChipGroup';
import {STEP_ROLES, type WorkoutSport} from '../../../domain/workouts/workout';
import {LengthFields} from './LengthFields';
import {StepNotesField} from './StepNotesField';
import {TargetFields} from './TargetFields';
import type {StepFormState} from './useStepForm';

interface Props extends StepFormState {
  sport: WorkoutSport;
}

export function StepFields(props: Props): ReactElement {
  const {form} = props;
  const {t} = useTranslation('training');
  return (
    <>
      <ChipGroup
        label={t('editor.step.role')}
        options={STEP_ROLES.map(value => ({
          value,
          label: t(`step.roles.${value}`),
        }))}
        value={form.values.role}
        onChange={value => form.setFieldValue('role', value)}
      />
      <LengthFields {...props} />
      <TargetFields {...props} />
      <StepNotesField form={form} />
    </>
  );
}
