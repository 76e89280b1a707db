import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {
  createDefaultGroup,
  createDefaultStep,
} from '../../../domain/workouts/defaults';
import type {WorkoutItem, WorkoutSport} from '../../../domain/workouts/workout';
import {SPACING} from '../../../theme/sizes';
import {EditableGroup} from './EditableGroup';
import {EditableStep} from './EditableStep';
import {ItemList, type ScrollRef} from './ItemList';
import {createEditorItem, type EditorItem, insertItem} from './editorItems';

interface Props {
  sport: WorkoutSport;
  items: EditorItem[];
  scrollRef: ScrollRef;
  onChange(items: EditorItem[]): void;
}

/** Memoized, so that a keystroke in another field does not render every step. */
export const EditorStepsCard = memo(
  ({sport, items, scrollRef, onChange}: Props): ReactElement => {
    const {t} = useTranslation('training');

    function addItem(item: WorkoutItem): void {
      onChange(insertItem(items, createEditorItem(item)));
    }

    return (
      <Card title={t('detail.steps')}>
        <ItemList items={items} scrollRef={scrollRef} onChange={onChange}>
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
  },
);

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s},
  button: {flexGrow: 1},
});
