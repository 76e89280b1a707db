import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import type {MenuItem} from '../../../components/MenuSheet';
import {showToast} from '../../../components/Toast';
import {useDeleteWorkoutMutation} from '../../../core/queries/workouts.queries';
import type {Workout} from '../../../domain/workouts/workout';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {MenuButton} from '../../shared/MenuButton';
import {awaitWrite} from '../awaitWrite';

export function WorkoutMenuButton({workout}: {workout: Workout}): ReactElement {
  const {t} = useTranslation(['training', 'common']);
  const navigation = useNavigation();
  const {runIfEntitled} = useEntitlement('workouts');
  const [deleteWorkout] = useDeleteWorkoutMutation();

  function openEditor(draft: Workout): void {
    const isNew = draft.id !== workout.id;
    runIfEntitled(() =>
      navigation.navigate('WorkoutEditor', {workout: draft, isNew}),
    );
  }

  function handleDuplicate(): void {
    const name = t('detail.copyName', {name: workout.name});
    openEditor({...workout, id: createUuid(), name, builtIn: false});
  }

  async function handleDelete(): Promise<void> {
    if (await awaitWrite(deleteWorkout(workout.id))) {
      showToast('success', t('detail.delete.success'));
      navigation.goBack();
    }
  }

  const duplicateItem: MenuItem = {
    icon: 'content-copy',
    label: t('detail.duplicate'),
    description: t('detail.duplicateHint'),
    onPress: handleDuplicate,
  };
  const editItem: MenuItem = {
    icon: 'pencil-outline',
    label: t('common:edit'),
    onPress: () => openEditor(workout),
  };
  const deletion = {
    title: t('detail.delete.title'),
    message: t('detail.delete.message'),
    confirmLabel: t('common:delete'),
    onConfirm: handleDelete,
  };
  return (
    <MenuButton
      label={t('detail.more')}
      variant="header"
      items={workout.builtIn ? [duplicateItem] : [editItem, duplicateItem]}
      deletion={workout.builtIn ? undefined : deletion}
    />
  );
}
