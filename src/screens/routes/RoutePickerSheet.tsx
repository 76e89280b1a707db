import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Divider} from '../../components/Divider';
import {OptionRow} from '../../components/OptionRow';
import {QueryFallback} from '../../components/QueryFallback';
import {Sheet} from '../../components/Sheet';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {useListRoutesQuery} from '../../core/queries/routes.queries';
import {
  clearSelectedRoute,
  selectSelectedRouteId,
  setSelectedRoute,
} from '../../core/slices/routes.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useRouteRowProps} from './useRouteRowProps';

interface Props {
  isOpen: boolean;
  footer?: ReactNode;
  onClose(): void;
}

/** Selects or clears the route of the current or next recording. */
export function RoutePickerSheet(sheetProps: Props): ReactElement {
  const {t} = useTranslation('routes');
  const dispatch = useAppDispatch();
  const selectedRouteId = useAppSelector(selectSelectedRouteId);
  const query = useListRoutesQuery();
  const getRowProps = useRouteRowProps();

  function handleSelect(routeId?: string): void {
    dispatch(routeId ? setSelectedRoute(routeId) : clearSelectedRoute());
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} hasList title={t('picker.title')}>
      <FlatList
        data={query.data}
        ListHeaderComponent={
          <OptionRow
            title={t('picker.none')}
            subtitle={t('picker.noneHint')}
            leading={
              <TrackThumbnail
                icon="map-marker-off-outline"
                color="textSecondary"
              />
            }
            isSelected={selectedRouteId === undefined}
            onPress={handleSelect}
          />
        }
        ListFooterComponent={
          query.data ? null : (
            <QueryFallback query={query} errorTitle={t('loadFailed')} />
          )
        }
        renderItem={({item: route}) => (
          <>
            <Divider />
            <OptionRow
              {...getRowProps(route)}
              isSelected={route.id === selectedRouteId}
              onPress={() => handleSelect(route.id)}
            />
          </>
        )}
      />
    </Sheet>
  );
}
