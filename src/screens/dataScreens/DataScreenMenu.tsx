import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {type MenuItem, MenuSheet} from '../../components/MenuSheet';
import {NameSheet} from '../../components/NameSheet';
import {selectMaxScreenCount} from '../../core/selectors/dataScreens';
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
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

interface Props {
  screen: DataScreen;
  isOpen: boolean;
  onClose(): void;
}

export function DataScreenMenu({screen, ...sheetProps}: Props): ReactElement {
  const {t} = useTranslation(['dataScreens', 'common']);
  const dispatch = useAppDispatch();
  const screenCount = useAppSelector(state => selectDataScreens(state).length);
  const maxScreenCount = useAppSelector(selectMaxScreenCount);
  const {runIfEntitled} = useEntitlement('unlimitedDataScreens');
  const nameSheet = useSheet();
  const deleteSheet = useSheet();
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
      icon: 'pencil-outline',
      label: t('common:rename'),
      onPress: nameSheet.openSheet,
    },
    {
      icon: 'content-copy',
      label: t('list.duplicate'),
      onPress:
        screenCount < maxScreenCount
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
    screenCount > 1 && {
      icon: 'trash-can-outline',
      label: t('common:delete'),
      isDestructive: true,
      onPress: deleteSheet.openSheet,
    },
  ]);
  return (
    <>
      <MenuSheet {...sheetProps} title={name} items={items} />
      <NameSheet
        {...nameSheet.sheetProps}
        title={t('common:rename')}
        initialName={name}
        maxLength={MAX_SCREEN_NAME_LENGTH}
        onSave={newName => dispatch(saveDataScreen({...screen, name: newName}))}
      />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        title={t('list.deleteTitle', {name})}
        message={t('list.deleteMessage')}
        confirmLabel={t('list.deleteConfirm')}
        onConfirm={() => dispatch(deleteDataScreen(id))}
      />
    </>
  );
}
