import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {QuantityField} from '../../../components/form/QuantityField';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {
  type Step,
  STEP_ROLES,
  type WorkoutSport,
} from '../../../domain/workouts/workout';
import {SPACING} from '../../../theme/sizes';
import {ChipChoice} from './ChipChoice';
import {TargetFields} from './TargetFields';
import {STEP_ENDS, useStepForm} from './useStepForm';

interface Props {
  step: Step;
  sport: WorkoutSport;
  onSave(step: Step): void;
  onRemove(): void;
}

export function StepForm({step, sport, onSave, onRemove}: Props): ReactElement {
  const {t} = useTranslation(['training', 'common']);
  const state = useStepForm(step, onSave);
  const {form, inputs} = state;
  const {role, end} = form.values;
  return (
    <FormikProvider value={form}>
      <ChipChoice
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
      <TargetFields sport={sport} {...state} />
      <View style={styles.buttons}>
        <Button
          label={t('editor.step.remove')}
          variant="danger"
          onPress={onRemove}
        />
        <Button
          label={t('common:done')}
          style={styles.done}
          onPress={form.submitForm}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.s, marginTop: SPACING.xs},
  done: {flex: 1},
});
