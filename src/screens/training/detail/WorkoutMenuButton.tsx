import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import {type MenuItem, MenuSheet} from '../../../components/MenuSheet';
import {showToast} from '../../../components/Toast';
import {useDeleteWorkoutMutation} from '../../../core/queries/workouts.queries';
import type {Workout} from '../../../domain/workouts/workout';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useSheet} from '../../../hooks/useSheet';
import {awaitWrite} from '../awaitWrite';

export function WorkoutMenuButton({workout}: {workout: Workout}): ReactElement {
  const {t} = useTranslation(['training', 'common']);
  const navigation = useNavigation();
  const {runIfEntitled} = useEntitlement('workouts');
  const [deleteWorkout] = useDeleteWorkoutMutation();
  const menuSheet = useSheet();
  const deleteSheet = useSheet();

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
  const ownItems: MenuItem[] = [
    {
      icon: 'pencil-outline',
      label: t('common:edit'),
      onPress: () => openEditor(workout),
    },
    duplicateItem,
    {
      icon: 'trash-can-outline',
      label: t('common:delete'),
      isDestructive: true,
      onPress: deleteSheet.openSheet,
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('detail.more')}
        variant="header"
        onPress={menuSheet.openSheet}
      />
      <MenuSheet
        {...menuSheet.sheetProps}
        title={t('detail.more')}
        items={workout.builtIn ? [duplicateItem] : ownItems}
      />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        title={t('detail.delete.title')}
        message={t('detail.delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={handleDelete}
      />
    </>
  );
}
