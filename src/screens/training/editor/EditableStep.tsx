import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Sheet} from '../../../components/Sheet';
import type {Step, WorkoutSport} from '../../../domain/workouts/workout';
import {useSheet} from '../../../hooks/useSheet';
import {RADII, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {StepRow} from '../StepRow';
import type {ItemControls} from './ItemList';
import {StepForm} from './StepForm';
import type {EditorStep} from './editorItems';

interface Props extends ItemControls<EditorStep> {
  step: EditorStep;
  sport: WorkoutSport;
}

export function EditableStep({
  step,
  sport,
  dragHandle,
  onChange,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation('training');
  const {colors} = useTheme();
  const {openSheet, sheetProps} = useSheet();

  function handleSave(editedStep: Step): void {
    sheetProps.onClose();
    onChange({...editedStep, key: step.key});
  }

  function handleRemove(): void {
    sheetProps.onClose();
    onRemove();
  }

  return (
    <View style={[styles.row, {backgroundColor: colors.surfaceMuted}]}>
      {dragHandle}
      <View style={styles.step}>
        <StepRow step={step} onPress={openSheet} />
      </View>
      <Sheet {...sheetProps} title={t('editor.step.title')}>
        <StepForm
          step={step}
          sport={sport}
          onSave={handleSave}
          onRemove={handleRemove}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flexDirection: 'row',
    paddingRight: SPACING.m,
  },
  step: {flex: 1},
});
