import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import type {SettingsScreenProps} from '../../navigation/types';

export function BackupRow(): ReactElement {
  const {t} = useTranslation('backup');
  const navigation =
    useNavigation<SettingsScreenProps<'Settings'>['navigation']>();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('subtitle')}
      leading={<IconBadge icon="backup-restore" />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
