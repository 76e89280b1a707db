import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Figure} from '../../../components/Figure';
import {IconButton} from '../../../components/IconButton';
import {Stepper} from '../../../components/Stepper';
import {createDefaultStep} from '../../../domain/workouts/defaults';
import {
  MAX_STEP_COUNT,
  type WorkoutSport,
} from '../../../domain/workouts/workout';
import {RADII, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {EditableStep} from './EditableStep';
import {type ItemControls, ItemList} from './ItemList';
import {
  createEditorStep,
  type EditorGroup,
  type EditorStep,
} from './editorItems';

interface Props extends ItemControls<EditorGroup> {
  group: EditorGroup;
  sport: WorkoutSport;
}

export function EditableGroup({
  group,
  sport,
  dragHandle,
  onChange,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation('training');
  const {colors} = useTheme();

  function setSteps(steps: EditorStep[]): void {
    if (steps.length === 0) {
      onRemove();
    } else {
      onChange({...group, steps});
    }
  }

  function addStep(): void {
    setSteps([...group.steps, createEditorStep(createDefaultStep(sport))]);
  }

  return (
    <View
      style={[
        styles.group,
        {backgroundColor: colors.surface, borderColor: colors.primarySoft},
      ]}>
      <View style={styles.header}>
        {dragHandle}
        <Stepper
          label={t('editor.repeats')}
          value={group.repeat}
          range={{min: 1, max: MAX_STEP_COUNT}}
          step={1}
          onChange={repeat => onChange({...group, repeat})}>
          <Figure text={`${group.repeat} ×`} size={22} />
        </Stepper>
        <IconButton
          icon="trash-can-outline"
          label={t('editor.removeRepeat')}
          onPress={onRemove}
        />
      </View>
      <ItemList items={group.steps} onChange={setSteps}>
        {(step, controls) => (
          <EditableStep step={step} sport={sport} {...controls} />
        )}
      </ItemList>
      <Button
        label={t('editor.addStepToRepeat')}
        variant="link"
        size="small"
        onPress={addStep}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: RADII.tile + SPACING.xs,
    borderWidth: 2,
    padding: SPACING.xs,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
