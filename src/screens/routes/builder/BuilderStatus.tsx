import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconBadge} from '../../../components/IconBadge';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {RouteProfileChart} from '../../../components/charts/RouteProfileChart';
import type {
  WaypointEdit,
  WaypointEditor,
} from '../../../domain/routes/waypointEditor';
import {SPACING} from '../../../theme/sizes';
import {SnapNotice} from './SnapNotice';
import type {PlannedRoute} from './usePlannedRoute';

interface Props {
  editor: WaypointEditor;
  plannedRoute: PlannedRoute;
  onEdit(edit: WaypointEdit): void;
}

/** Shows the first that applies: the selected point, a failure, the profile, a hint. */
export function BuilderStatus({
  editor,
  plannedRoute,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const {selectedIndex, waypoints} = editor;
  const {geometry, errorCode, snapToRoads} = plannedRoute;

  if (selectedIndex !== undefined) {
    return (
      <ListRow
        title={t('builder.point', {pointNumber: selectedIndex + 1})}
        subtitle={t('builder.moveHint')}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="trash-can-outline"
              label={t('builder.deletePoint')}
              variant="danger"
              onPress={() => onEdit({type: 'delete', index: selectedIndex})}
            />
            <IconButton
              icon="check"
              label={t('common:done')}
              variant="muted"
              onPress={() => onEdit({type: 'select'})}
            />
          </View>
        }
      />
    );
  }
  if (errorCode !== undefined) {
    return <SnapNotice errorCode={errorCode} onRetry={snapToRoads} />;
  }
  if (geometry.profile.length > 0) {
    return (
      <RouteProfileChart
        profile={geometry.profile}
        range={{startM: 0, endM: geometry.distanceM}}
        height={52}
      />
    );
  }
  const hint = waypoints.length === 0 ? 'startHint' : 'nextHint';
  return (
    <ListRow
      title={t(`builder.${hint}.title`)}
      subtitle={t(`builder.${hint}.message`)}
      leading={<IconBadge icon="gesture-tap" />}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.s},
});
