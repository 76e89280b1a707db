import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonVariant} from '../../components/Button';
import type {MenuItem} from '../../components/MenuSheet';
import {
  MAX_ROUTE_NAME_LENGTH,
  type RouteSummary,
} from '../../domain/routes/route';
import {MenuButton} from '../shared/MenuButton';
import {useRouteActions} from './useRouteActions';

interface Props {
  route: RouteSummary;
  variant: ButtonVariant;
  onDeleted?(): void;
}

export function RouteMenuButton({
  route,
  variant,
  onDeleted,
}: Props): ReactElement {
  const {t} = useTranslation('routes');
  const actions = useRouteActions(route.id, onDeleted);

  const items = compact<MenuItem>([
    route.source === 'built' && {
      icon: 'vector-polyline-edit',
      label: t('menu.edit'),
      onPress: actions.editRoute,
    },
    {
      icon: 'swap-horizontal',
      label: t('menu.reverse'),
      onPress: actions.addReversedRoute,
    },
    {
      icon: 'export-variant',
      label: t('menu.export'),
      onPress: actions.exportRoute,
    },
  ]);
  return (
    <MenuButton
      label={t('menu.open', {name: route.name})}
      variant={variant}
      title={route.name}
      items={items}
      renaming={{
        title: t('renameTitle'),
        initialName: route.name,
        maxLength: MAX_ROUTE_NAME_LENGTH,
        onSave: actions.renameRoute,
      }}
      deletion={{
        title: t('delete.title'),
        message: t('delete.message', {name: route.name}),
        confirmLabel: t('delete.confirm'),
        onConfirm: actions.deleteRoute,
      }}
    />
  );
}
