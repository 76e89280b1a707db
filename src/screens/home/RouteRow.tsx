import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {useListRoutesQuery} from '../../core/queries/routes.queries';
import {selectRouteIdForSport} from '../../core/selectors/guidance';
import type {Sport} from '../../domain/sport';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useRouteChoice} from '../guidance/useRouteChoice';
import {RoutePickerSheet} from '../routes/RoutePickerSheet';
import {useRouteRowProps} from '../routes/useRouteRowProps';

interface Props {
  sport: Sport;
}

/** The route that the next recording of `sport` follows. */
export function RouteRow({sport}: Props): ReactElement {
  const {t} = useTranslation(['home', 'routes']);
  const navigation = useNavigation();
  const routeId = useAppSelector(state => selectRouteIdForSport(state, sport));
  const {data: routes = [], isError, refetch} = useListRoutesQuery();
  const getRowProps = useRouteRowProps();
  const {hint, chooseRoute} = useRouteChoice(sport);
  const {openSheet, sheetProps} = useSheet();

  function openRoutesTab(): void {
    sheetProps.onClose();
    navigation.navigate('Tabs', {screen: 'RoutesTab'});
  }

  function handlePress(): void {
    chooseRoute(routes.length > 0 ? openSheet : openRoutesTab);
  }

  if (isError && routeId !== undefined) {
    return (
      <ListRow
        title={t('route.loadFailed')}
        subtitle={t('retryHint')}
        leading={<TrackThumbnail icon="map-marker-alert" color="danger" />}
        onPress={refetch}
      />
    );
  }
  const route = routes.find(({id}) => id === routeId);
  return (
    <>
      {route ? (
        <ListRow {...getRowProps(route)} onPress={handlePress} />
      ) : (
        <ListRow
          title={t('route.none')}
          subtitle={hint}
          leading={
            <TrackThumbnail icon="map-marker-path" color="textSecondary" />
          }
          onPress={handlePress}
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
