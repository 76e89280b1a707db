import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import type {FoundDevice} from '../../core/slices/pairing.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {SENSOR_ICONS} from './sensorIcons';

interface Props {
  device: FoundDevice;
}

export function FoundDeviceRow({device}: Props): ReactElement {
  const {t} = useTranslation(['sensors', 'common']);
  const {pairing} = useRuntime();
  const {id, name, type, status} = device;
  const hasFailed = status === 'failed';
  const isSupported = status !== 'unsupported';
  return (
    <ListRow
      title={name}
      subtitle={
        <Text variant="caption" color={hasFailed ? 'danger' : 'textSecondary'}>
          {status === 'available' ? t(`types.${type}`) : t(`pairing.${status}`)}
        </Text>
      }
      leading={
        <IconBadge
          icon={SENSOR_ICONS[type].icon}
          color={isSupported ? 'primary' : 'textSecondary'}
        />
      }
      trailing={
        isSupported && (
          <Button
            label={hasFailed ? t('common:retry') : t('pairing.pair')}
            accessibilityLabel={t(
              hasFailed ? 'pairing.retryDevice' : 'pairing.pairDevice',
              {name},
            )}
            size="small"
            variant="tinted"
            isLoading={status === 'connecting'}
            onPress={() => pairing.pairDevice(id)}
          />
        )
      }
    />
  );
}
