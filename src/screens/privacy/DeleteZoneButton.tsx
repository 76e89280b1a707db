import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {deletePrivacyZone} from '../../core/slices/privacyZones.slice';
import type {PrivacyZone} from '../../domain/privacyZones';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch} from '../../hooks/useStore';

interface Props {
  zone: PrivacyZone;
  onDeleted(): void;
}

export function DeleteZoneButton({zone, onDeleted}: Props): ReactElement {
  const {t} = useTranslation(['privacy', 'common']);
  const dispatch = useAppDispatch();
  const {openSheet, sheetProps} = useSheet();

  function handleConfirm(): void {
    dispatch(deletePrivacyZone(zone.id));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('editor.delete')}
        variant="surface"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('editor.deleteTitle')}
        message={t('editor.deleteMessage', {name: zone.name})}
        confirmLabel={t('common:delete')}
        onConfirm={handleConfirm}
      />
    </>
  );
}
