import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/FormSheet';
import type {Step, WorkoutSport} from '../../../domain/workouts/workout';
import {SPACING} from '../../../theme/sizes';
import {StepFields} from './StepFields';
import {useStepForm} from './useStepForm';

interface Props {
  step: Step;
  sport: WorkoutSport;
  onSave(step: Step): void;
  onRemove(): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function StepSheet({
  step,
  sport,
  onSave,
  onRemove,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['training', 'common']);
  const formState = useStepForm(step, onSave);

  const {form} = formState;
  return (
    <FormSheet
      form={form}
      title={t('editor.step.title')}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('editor.step.remove')}
            variant="danger"
            onPress={onRemove}
          />
          <Button
            label={t('common:done')}
            style={styles.doneButton}
            onPress={form.submitForm}
          />
        </View>
      }
      onClose={onClose}>
      <StepFields sport={sport} {...formState} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.s, marginTop: SPACING.xs},
  doneButton: {flex: 1},
});
