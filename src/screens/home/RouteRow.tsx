import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {useListRoutesQuery} from '../../core/queries/routes.queries';
import {selectSelectedRouteId} from '../../core/slices/routes.slice';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {RoutePickerSheet} from '../routes/RoutePickerSheet';
import {useRouteRowProps} from '../routes/useRouteRowProps';

export function RouteRow(): ReactElement {
  const {t} = useTranslation(['home', 'routes']);
  const navigation = useNavigation();
  const selectedRouteId = useAppSelector(selectSelectedRouteId);
  const {data: routes = []} = useListRoutesQuery();
  const getRowProps = useRouteRowProps();
  const {openSheet, sheetProps} = useSheet();

  function openRoutesTab(): void {
    sheetProps.onClose();
    navigation.navigate('Tabs', {screen: 'RoutesTab'});
  }

  const selectedRoute = routes.find(({id}) => id === selectedRouteId);
  return (
    <>
      {selectedRoute ? (
        <ListRow {...getRowProps(selectedRoute)} onPress={openSheet} />
      ) : (
        <ListRow
          title={t('noRoute.title')}
          subtitle={t('noRoute.subtitle')}
          leading={
            <TrackThumbnail icon="map-marker-path" color="textSecondary" />
          }
          onPress={routes.length > 0 ? openSheet : openRoutesTab}
        />
      )}
      <RoutePickerSheet
        {...sheetProps}
        footer={
          <Button
            label={t('routes:picker.manage')}
            variant="tinted"
            onPress={openRoutesTab}
          />
        }
      />
    </>
  );
}
