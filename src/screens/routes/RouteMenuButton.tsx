import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonVariant} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {type MenuItem, MenuSheet} from '../../components/MenuSheet';
import {NameSheet} from '../../components/NameSheet';
import {
  MAX_ROUTE_NAME_LENGTH,
  type RouteSummary,
} from '../../domain/routes/route';
import {useSheet} from '../../hooks/useSheet';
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
  const {t} = useTranslation(['routes', 'common']);
  const actions = useRouteActions(route.id, onDeleted);
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();

  const items = compact<MenuItem>([
    {
      icon: 'pencil-outline',
      label: t('common:rename'),
      onPress: renameSheet.openSheet,
    },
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
    {
      icon: 'trash-can-outline',
      label: t('common:delete'),
      isDestructive: true,
      onPress: deleteSheet.openSheet,
    },
  ]);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('menu.open', {name: route.name})}
        variant={variant}
        onPress={menuSheet.openSheet}
      />
      <MenuSheet {...menuSheet.sheetProps} title={route.name} items={items} />
      <NameSheet
        {...renameSheet.sheetProps}
        title={t('renameTitle')}
        initialName={route.name}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        onSave={actions.renameRoute}
      />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        title={t('delete.title')}
        message={t('delete.message', {name: route.name})}
        confirmLabel={t('delete.confirm')}
        onConfirm={actions.deleteRoute}
      />
    </>
  );
}
