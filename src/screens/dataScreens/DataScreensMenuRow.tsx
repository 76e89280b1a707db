import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';

interface Props {
  /** Closes the recording menu. */
  onClose(): void;
}

export function DataScreensMenuRow({onClose}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');
  const navigation = useNavigation();

  function handlePress(): void {
    onClose();
    navigation.navigate('DataScreens');
  }

  return (
    <ListRow
      title={t('title')}
      subtitle={t('menuHint')}
      leading={<IconBadge icon="view-dashboard-outline" />}
      onPress={handlePress}
    />
  );
}
