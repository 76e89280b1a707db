import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {selectPermissions} from '../../core/slices/deviceStatus.slice';
import {PERMISSION_NAMES, type PermissionName} from '../../device/permissions';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';

const ICONS = {
  location: 'crosshairs-gps',
  bluetooth: 'bluetooth',
  notifications: 'bell-outline',
} as const;

interface Props {
  onDone(): void;
  /** Absent after a restore, which has replaced the profile step. */
  onBack?(): void;
}

export function PermissionsStep({onDone, onBack}: Props): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const {permissions, device} = useRuntime();
  const [status, setStatus] = useState<'idle' | 'requesting' | 'denied'>(
    'idle',
  );

  async function requestPermissions(): Promise<void> {
    setStatus('requesting');
    const results = [];
    // The system shows one prompt at a time.
    for (const name of PERMISSION_NAMES) {
      results.push(await permissions.requestPermission(name));
    }
    if (results.every(result => result === 'granted')) {
      onDone();
    } else {
      setStatus('denied');
    }
  }

  return (
    <>
      <View style={styles.rows}>
        <RowGroup>
          {PERMISSION_NAMES.map(name => (
            <PermissionRow
              key={name}
              name={name}
              isRequested={status === 'denied'}
            />
          ))}
        </RowGroup>
      </View>
      {status === 'denied' ? (
        <>
          <Button
            label={t('common:openSettings')}
            variant="tinted"
            onPress={() => device.permissions.openSettings()}
          />
          <Button label={t('permissions.finish')} onPress={onDone} />
        </>
      ) : (
        <View style={styles.buttons}>
          <Button
            label={t('continue')}
            isLoading={status === 'requesting'}
            onPress={requestPermissions}
          />
          {onBack && (
            <Button
              label={t('common:back')}
              size="small"
              variant="link"
              onPress={onBack}
            />
          )}
        </View>
      )}
    </>
  );
}

interface PermissionRowProps {
  name: PermissionName;
  isRequested: boolean;
}

function PermissionRow({name, isRequested}: PermissionRowProps): ReactElement {
  const {t} = useTranslation('onboarding');
  const status = useAppSelector(selectPermissions)[name];
  const isDenied = isRequested && status !== 'granted';
  const deniedMessage =
    status === 'approximate'
      ? t('permissions.approximate')
      : t(`permissions.${name}.denied`);
  return (
    <ListRow
      title={t(`permissions.${name}.title`)}
      subtitle={isDenied ? deniedMessage : t(`permissions.${name}.reason`)}
      leading={
        <IconBadge icon={ICONS[name]} color={isDenied ? 'danger' : 'primary'} />
      }
      trailing={
        isRequested && !isDenied && <Icon name="check-circle" color="success" />
      }
    />
  );
}

const styles = StyleSheet.create({
  rows: {marginVertical: SPACING.xs},
  buttons: {gap: SPACING.xs},
});
