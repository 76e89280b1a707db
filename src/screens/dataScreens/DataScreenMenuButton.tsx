import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import type {MenuItem} from '../../components/MenuSheet';
import {selectCanAddScreen} from '../../core/selectors/dataScreens';
import {
  deleteDataScreen,
  moveDataScreen,
  saveDataScreen,
  selectDataScreens,
} from '../../core/slices/dataScreens.slice';
import {
  type DataScreen,
  MAX_SCREEN_NAME_LENGTH,
} from '../../domain/dataScreens/dataScreen';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {MenuButton} from '../shared/MenuButton';

interface Props {
  screen: DataScreen;
}

export function DataScreenMenuButton({screen}: Props): ReactElement {
  const {t} = useTranslation(['dataScreens', 'common']);
  const dispatch = useAppDispatch();
  const screenCount = useAppSelector(state => selectDataScreens(state).length);
  const canAddScreen = useAppSelector(selectCanAddScreen);
  const {runIfEntitled} = useEntitlement('unlimitedDataScreens');
  const {id, name, order} = screen;

  function duplicateScreen(): void {
    dispatch(
      saveDataScreen({
        ...screen,
        id: createUuid(),
        name: t('list.copyName', {name}),
        order: order + 1,
      }),
    );
  }

  function moveScreen(toIndex: number): void {
    dispatch(moveDataScreen({fromIndex: order, toIndex}));
  }

  const items = compact<MenuItem>([
    {
      icon: 'content-copy',
      label: t('list.duplicate'),
      onPress: canAddScreen
        ? duplicateScreen
        : () => runIfEntitled(duplicateScreen),
    },
    order > 0 && {
      icon: 'arrow-up',
      label: t('list.moveUp'),
      onPress: () => moveScreen(order - 1),
    },
    order < screenCount - 1 && {
      icon: 'arrow-down',
      label: t('list.moveDown'),
      onPress: () => moveScreen(order + 1),
    },
  ]);
  const deletion = {
    title: t('list.deleteTitle', {name}),
    message: t('list.deleteMessage'),
    confirmLabel: t('list.deleteConfirm'),
    onConfirm: () => dispatch(deleteDataScreen(id)),
  };
  return (
    <MenuButton
      label={t('list.options', {name})}
      variant="plain"
      title={name}
      items={items}
      renaming={{
        title: t('common:rename'),
        initialName: name,
        maxLength: MAX_SCREEN_NAME_LENGTH,
        onSave: newName => dispatch(saveDataScreen({...screen, name: newName})),
      }}
      deletion={screenCount > 1 ? deletion : undefined}
    />
  );
}
