import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {DiscardSheet} from '../../../components/DiscardSheet';
import {Sheet} from '../../../components/Sheet';
import type {Step, WorkoutSport} from '../../../domain/workouts/workout';
import {useSheet} from '../../../hooks/useSheet';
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

/** Edits a step while it is mounted, and asks before a dismissal discards the edits. */
export function StepSheet({
  step,
  sport,
  onSave,
  onRemove,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['training', 'common']);
  const formState = useStepForm(step, onSave);
  const discardSheet = useSheet();

  const {form} = formState;
  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen={!discardSheet.sheetProps.isOpen}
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
        onClose={form.dirty ? discardSheet.openSheet : onClose}>
        <StepFields sport={sport} {...formState} />
      </Sheet>
      <DiscardSheet {...discardSheet.sheetProps} onConfirm={onClose} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.s, marginTop: SPACING.xs},
  doneButton: {flex: 1},
});
