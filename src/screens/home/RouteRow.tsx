import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';

export function RouteRow(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('noRoute.title')}
      subtitle={t('noRoute.subtitle')}
      leading={<TrackThumbnail icon="map-marker-path" color="textSecondary" />}
      onPress={() => navigation.navigate('Tabs', {screen: 'RoutesTab'})}
    />
  );
}
