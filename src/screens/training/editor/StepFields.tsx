import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/ChipGroup';
import {QuantityField} from '../../../components/form/QuantityField';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {STEP_ROLES, type WorkoutSport} from '../../../domain/workouts/workout';
import {TargetFields} from './TargetFields';
import {STEP_ENDS, type StepFormState} from './useStepForm';

interface Props extends StepFormState {
  sport: WorkoutSport;
}

export function StepFields(props: Props): ReactElement {
  const {form, inputs} = props;
  const {role, end} = form.values;
  const {t} = useTranslation('training');
  return (
    <>
      <ChipGroup
        label={t('editor.step.role')}
        options={STEP_ROLES.map(value => ({
          value,
          label: t(`step.roles.${value}`),
        }))}
        value={role}
        onChange={value => form.setFieldValue('role', value)}
      />
      <SegmentedField
        label={t('editor.step.end')}
        options={STEP_ENDS.map(value => ({
          value,
          label: t(`editor.step.ends.${value}`),
        }))}
        value={end}
        onChange={value => form.setFieldValue('end', value)}
      />
      {end !== 'lap' && (
        <QuantityField
          key={end}
          name={end}
          label={t(`editor.step.${end}`)}
          input={inputs[end]}
          unit={inputs[end].unit || t('editor.step.durationUnit')}
        />
      )}
      <TargetFields {...props} />
    </>
  );
}
