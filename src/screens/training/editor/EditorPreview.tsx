import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {WorkoutGraph} from '../../../components/workout/WorkoutGraph';
import {formatWorkoutSummary} from '../../../i18n/formatWorkout';
import {SPACING} from '../../../theme/sizes';
import {useWorkoutEntry} from '../useWorkoutEntry';
import type {WorkoutValues} from './useWorkoutForm';

/** The graph of the form's steps, above their summary or their error. */
export function EditorPreview(): ReactElement {
  const {values, errors} = useFormikContext<WorkoutValues>();
  const entry = useWorkoutEntry(values);
  const error = typeof errors.steps === 'string' ? errors.steps : undefined;
  return (
    <Card style={styles.card}>
      <WorkoutGraph steps={entry.timeline} height={52} />
      <Text
        variant="caption"
        color={error ? 'danger' : 'textSecondary'}
        aria-live="polite">
        {error ?? formatWorkoutSummary(entry)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.s, paddingVertical: SPACING.m},
});
