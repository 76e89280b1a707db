import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Step, WorkoutSport} from '../../../domain/workouts/workout';
import {RADII, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {StepRow} from '../StepRow';
import type {ItemControls} from './ItemList';
import {StepSheet} from './StepSheet';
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
  const {colors} = useTheme();
  const [isEditing, setIsEditing] = useState(false);

  function handleSave(editedStep: Step): void {
    setIsEditing(false);
    onChange({...editedStep, key: step.key});
  }

  function handleRemove(): void {
    setIsEditing(false);
    onRemove();
  }

  return (
    <View style={[styles.row, {backgroundColor: colors.surfaceMuted}]}>
      {dragHandle}
      <View style={styles.step}>
        <StepRow step={step} onPress={() => setIsEditing(true)} />
      </View>
      {isEditing && (
        <StepSheet
          step={step}
          sport={sport}
          onSave={handleSave}
          onRemove={handleRemove}
          onClose={() => setIsEditing(false)}
        />
      )}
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
