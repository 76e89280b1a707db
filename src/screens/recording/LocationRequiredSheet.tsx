import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {selectPermissions} from '../../core/slices/deviceStatus.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';

export interface LocationRequiredSheetProps {
  isOpen: boolean;
  onClose(): void;
  onStartIndoor(): void;
}

export function LocationRequiredSheet({
  isOpen,
  onClose,
  onStartIndoor,
}: LocationRequiredSheetProps): ReactElement {
  const {t} = useTranslation(['recording', 'common']);
  const {permissions} = useRuntime();
  const {location} = useAppSelector(selectPermissions);

  function handleOpenSettings(): void {
    onClose();
    permissions.requestOrOpenSettings('location');
  }

  function handleStartIndoor(): void {
    onClose();
    onStartIndoor();
  }

  const cause = location === 'approximate' ? 'approximate' : 'denied';
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`location.${cause}.title`)}>
      <Text color="textSecondary">{t(`location.${cause}.explanation`)}</Text>
      <Button label={t('common:openSettings')} onPress={handleOpenSettings} />
      <Button
        label={t('start.indoorRide')}
        variant="tinted"
        onPress={handleStartIndoor}
      />
    </Sheet>
  );
}
