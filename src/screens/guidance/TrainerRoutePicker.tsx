import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {OptionRow} from '../../components/OptionRow';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {useListRoutesQuery} from '../../core/queries/routes.queries';
import {
  selectSelectedRouteId,
  setSelectedRoute,
} from '../../core/slices/routes.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {PickerFallback} from '../routes/PickerFallback';
import {useRouteRowProps} from '../routes/useRouteRowProps';

/** Lists the routes inline, because the trainer's controls can be in a sheet already. */
export function TrainerRoutePicker(): ReactElement {
  const {t} = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const selectedRouteId = useAppSelector(selectSelectedRouteId);
  const {data: allRoutes, isError, refetch} = useListRoutesQuery();
  const getRowProps = useRouteRowProps();
  const [isExpanded, setIsExpanded] = useState(false);

  function handleSelect(routeId: string): void {
    dispatch(setSelectedRoute(routeId));
    setIsExpanded(false);
  }

  if (allRoutes === undefined) {
    return <PickerFallback isError={isError} onRetry={refetch} />;
  }
  const routes = allRoutes.filter(({ascentM}) => ascentM !== undefined);
  const selectedRoute = routes.find(({id}) => id === selectedRouteId);
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t(routes.length === 0 ? 'trainer.noRoutes' : 'trainer.hint')}
      </Text>
      {selectedRoute && !isExpanded ? (
        <ListRow
          {...getRowProps(selectedRoute)}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <RowGroup>
          {routes.map(route => (
            <OptionRow
              key={route.id}
              {...getRowProps(route)}
              isSelected={route === selectedRoute}
              onPress={() => handleSelect(route.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
