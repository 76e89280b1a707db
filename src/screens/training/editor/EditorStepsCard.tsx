import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {
  createDefaultGroup,
  createDefaultStep,
} from '../../../domain/workouts/defaults';
import type {WorkoutItem} from '../../../domain/workouts/workout';
import {SPACING} from '../../../theme/sizes';
import {EditableGroup} from './EditableGroup';
import {EditableStep} from './EditableStep';
import {ItemList, type ScrollRef} from './ItemList';
import {createEditorItem, type EditorItem, insertItem} from './editorItems';
import type {WorkoutValues} from './useWorkoutForm';

export function EditorStepsCard({
  scrollRef,
}: {
  scrollRef: ScrollRef;
}): ReactElement {
  const {t} = useTranslation('training');
  const {values, setFieldValue} = useFormikContext<WorkoutValues>();
  const {sport, steps: items} = values;

  function setItems(nextItems: EditorItem[]): void {
    setFieldValue('steps', nextItems);
  }

  function addItem(item: WorkoutItem): void {
    setItems(insertItem(items, createEditorItem(item)));
  }

  return (
    <Card title={t('detail.steps')}>
      <ItemList items={items} scrollRef={scrollRef} onChange={setItems}>
        {(item, controls) =>
          'repeat' in item ? (
            <EditableGroup group={item} sport={sport} {...controls} />
          ) : (
            <EditableStep step={item} sport={sport} {...controls} />
          )
        }
      </ItemList>
      <View style={styles.buttons}>
        <Button
          icon="plus"
          label={t('editor.addStep')}
          variant="tinted"
          size="small"
          style={styles.button}
          onPress={() => addItem(createDefaultStep(sport))}
        />
        <Button
          icon="repeat"
          label={t('editor.addRepeat')}
          variant="tinted"
          size="small"
          style={styles.button}
          onPress={() => addItem(createDefaultGroup(sport))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s},
  button: {flexGrow: 1},
});
