import compact from 'lodash/compact';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonVariant} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {type MenuItem, MenuSheet} from '../../components/MenuSheet';
import {NameSheet} from '../../components/NameSheet';
import {useSheet} from '../../hooks/useSheet';

type SheetContent<SheetProps> = Omit<SheetProps, 'isOpen' | 'onClose'>;

interface Props {
  label: string;
  variant: ButtonVariant;
  /** The menu's title. Defaults to `label`. */
  title?: string;
  items: MenuItem[];
  /** Adds Rename before `items`. */
  renaming?: SheetContent<ComponentProps<typeof NameSheet>>;
  /** Adds Delete, with a confirmation, after `items`. */
  deletion?: SheetContent<ComponentProps<typeof ConfirmSheet>>;
}

export function MenuButton({
  label,
  variant,
  title = label,
  items,
  renaming,
  deletion,
}: Props): ReactElement {
  const {t} = useTranslation();
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();

  const allItems: (MenuItem | undefined)[] = [
    renaming && {
      icon: 'pencil-outline',
      label: t('rename'),
      onPress: renameSheet.openSheet,
    },
    ...items,
    deletion && {
      icon: 'trash-can-outline',
      label: t('delete'),
      isDestructive: true,
      onPress: deleteSheet.openSheet,
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant={variant}
        onPress={menuSheet.openSheet}
      />
      <MenuSheet
        {...menuSheet.sheetProps}
        title={title}
        items={compact(allItems)}
      />
      {renaming && <NameSheet {...renameSheet.sheetProps} {...renaming} />}
      {deletion && <ConfirmSheet {...deleteSheet.sheetProps} {...deletion} />}
    </>
  );
}
