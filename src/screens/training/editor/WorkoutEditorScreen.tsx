import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/form/TextField';
import {useSaveWorkoutMutation} from '../../../core/queries/workouts.queries';
import {
  MAX_WORKOUT_DESCRIPTION_LENGTH,
  MAX_WORKOUT_NAME_LENGTH,
  type Workout,
} from '../../../domain/workouts/workout';
import {useIsShortWindow} from '../../../hooks/useIsShortWindow';
import type {RootScreenProps} from '../../../navigation/types';
import {RADII, SPACING} from '../../../theme/sizes';
import {FormScreen} from '../../shared/FormScreen';
import {awaitWrite} from '../awaitWrite';
import {EditorPreview} from './EditorPreview';
import {EditorStepsCard} from './EditorStepsCard';
import type {EditorItem} from './editorItems';
import {useWorkoutForm} from './useWorkoutForm';

export function WorkoutEditorScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutEditor'>): ReactElement {
  const {workout, isNew} = route.params;
  const {t} = useTranslation(['training', 'common']);
  const [saveWorkout] = useSaveWorkoutMutation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // In a short window, a pinned graph and the keyboard would leave no room for a field.
  const isGraphPinned = !useIsShortWindow();
  const form = useWorkoutForm(workout, handleSave);
  const {values, setFieldValue} = form;
  const setItems = useCallback(
    (items: EditorItem[]) => setFieldValue('steps', items),
    [setFieldValue],
  );

  async function handleSave(editedWorkout: Workout): Promise<void> {
    if (!(await awaitWrite(saveWorkout(editedWorkout)))) {
      return;
    }
    if (isNew) {
      navigation.replace('WorkoutDetail', {workoutId: workout.id});
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      form={form}>
      {scrollProps => (
        <>
          {isGraphPinned && <EditorPreview />}
          <Animated.ScrollView
            ref={scrollRef}
            {...scrollProps}
            style={isGraphPinned && styles.scroller}>
            <View style={styles.cards}>
              {!isGraphPinned && <EditorPreview />}
              <Card>
                <TextField
                  name="name"
                  label={t('common:name')}
                  maxLength={MAX_WORKOUT_NAME_LENGTH}
                />
              </Card>
              <EditorStepsCard
                sport={values.sport}
                items={values.steps}
                scrollRef={scrollRef}
                onChange={setItems}
              />
              <Card>
                <TextField
                  name="description"
                  label={t('editor.description')}
                  placeholder={t('editor.descriptionPlaceholder')}
                  maxLength={MAX_WORKOUT_DESCRIPTION_LENGTH}
                  multiline
                />
              </Card>
            </View>
          </Animated.ScrollView>
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  scroller: {borderRadius: RADII.card, marginTop: SPACING.m},
  cards: {gap: SPACING.m},
});
