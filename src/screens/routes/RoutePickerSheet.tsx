import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {ListSheet} from '../../components/ListSheet';
import {OptionRow} from '../../components/OptionRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {useListRoutesQuery} from '../../core/queries/routes.queries';
import {
  clearSelectedRoute,
  selectSelectedRouteId,
  setSelectedRoute,
} from '../../core/slices/routes.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {PickerFallback} from './PickerFallback';
import {useRouteRowProps} from './useRouteRowProps';

const MAX_FITTED_OPTION_COUNT = 5;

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
  const {data: routes, isError, refetch} = useListRoutesQuery();
  const getRowProps = useRouteRowProps();

  function handleSelect(routeId?: string): void {
    dispatch(routeId ? setSelectedRoute(routeId) : clearSelectedRoute());
    sheetProps.onClose();
  }

  const options = [
    {
      routeId: undefined,
      title: t('picker.none'),
      subtitle: t('picker.noneHint'),
      leading: (
        <TrackThumbnail icon="map-marker-off-outline" color="textSecondary" />
      ),
    },
    ...(routes ?? []).map(route => ({
      routeId: route.id,
      ...getRowProps(route),
    })),
  ];
  return (
    <ListSheet
      {...sheetProps}
      title={t('picker.title')}
      items={options}
      maxFittedCount={MAX_FITTED_OPTION_COUNT}
      renderItem={({routeId, ...rowProps}) => (
        <OptionRow
          {...rowProps}
          isSelected={routeId === selectedRouteId}
          onPress={() => handleSelect(routeId)}
        />
      )}>
      {routes === undefined && (
        <PickerFallback isError={isError} onRetry={refetch} />
      )}
      {routes?.length === 0 && (
        <Banner
          icon="map-marker-path"
          variant="info"
          title={t('empty.title')}
          message={t('picker.emptyMessage')}
        />
      )}
    </ListSheet>
  );
}
