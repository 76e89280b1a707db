import {type ReactElement, useReducer, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_WAYPOINT_COUNT, ROUTING_PROFILES} from '../../../../contract/geo';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NameSheet} from '../../../components/NameSheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {showToast} from '../../../components/Toast';
import {MAX_ROUTE_NAME_LENGTH} from '../../../domain/routes/route';
import {
  applyWaypointEdit,
  canReturnToStart,
  type WaypointEdit,
} from '../../../domain/routes/waypointEditor';
import {useSettings} from '../../../hooks/useSettings';
import {useSheet} from '../../../hooks/useSheet';
import type {RootScreenProps} from '../../../navigation/types';
import {SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {DiscardGuard} from '../../shared/DiscardGuard';
import {RouteStatistics} from '../RouteStatistics';
import {BuilderMap} from './BuilderMap';
import {BuilderStatus} from './BuilderStatus';
import {usePlannedRoute} from './usePlannedRoute';
import {useSaveRoute} from './useSaveRoute';

const PROFILE_ICONS = {road: 'bike', gravel: 'terrain', foot: 'run'} as const;

export function RouteBuilderScreen({
  route: {params: editedRoute},
}: RootScreenProps<'RouteBuilder'>): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [{sport}] = useSettings();
  const initialProfile =
    editedRoute?.routingProfile ?? (sport === 'run' ? 'foot' : 'road');
  const [profile, setProfile] = useState(initialProfile);
  const [editor, dispatchEdit] = useReducer(applyWaypointEdit, {
    waypoints: editedRoute?.waypoints ?? [],
  });
  const plannedRoute = usePlannedRoute(editor.waypoints, profile);
  const {openSheet, sheetProps} = useSheet();
  const {saveRoute, isSavedRef} = useSaveRoute(plannedRoute, editedRoute);

  function handleEdit(edit: WaypointEdit): void {
    if (edit.type === 'add' && editor.waypoints.length >= MAX_WAYPOINT_COUNT) {
      showToast(
        'error',
        t('builder.tooManyPoints', {maxCount: MAX_WAYPOINT_COUNT}),
      );
    } else {
      dispatchEdit(edit);
    }
  }

  const {geometry, isSnapping} = plannedRoute;
  const isChanged = editor.previous !== undefined || profile !== initialProfile;
  return (
    <View style={styles.fill}>
      <BuilderMap
        editor={editor}
        points={geometry.points}
        onEdit={handleEdit}
      />
      <Card
        style={[
          styles.panel,
          {
            borderColor: colors.border,
            paddingBottom: Math.max(insets.bottom, SPACING.m),
          },
        ]}>
        <ScrollView bounces={false} contentContainerStyle={styles.details}>
          <RouteStatistics
            route={geometry}
            sport={profile === 'foot' ? 'run' : 'ride'}
          />
          <View style={styles.status}>
            <BuilderStatus
              editor={editor}
              plannedRoute={plannedRoute}
              onEdit={handleEdit}
            />
          </View>
          <SegmentedControl
            label={t('builder.profile')}
            options={ROUTING_PROFILES.map(value => ({
              value,
              label: t(`profiles.${value}`),
              icon: PROFILE_ICONS[value],
            }))}
            value={profile}
            onChange={value => setProfile(value)}
          />
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={t('builder.returnToStart')}
            variant="tinted"
            isDisabled={!canReturnToStart(editor)}
            style={styles.button}
            onPress={() =>
              handleEdit({type: 'add', point: editor.waypoints[0]})
            }
          />
          <Button
            label={t('common:save')}
            accessibilityLabel={t('builder.save')}
            isDisabled={geometry.distanceM === 0}
            isLoading={isSnapping}
            style={styles.saveButton}
            onPress={openSheet}
          />
        </View>
      </Card>
      <NameSheet
        {...sheetProps}
        title={t('builder.nameTitle')}
        initialName={editedRoute?.name ?? t('builder.defaultName')}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        onSave={saveRoute}
      />
      <DiscardGuard
        hasUnsavedChanges={isChanged && editor.waypoints.length > 0}
        bypassRef={isSavedRef}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  panel: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderTopWidth: 1,
    maxHeight: '55%',
  },
  details: {gap: SPACING.s},
  // A constant height keeps the map from shifting between two taps.
  status: {justifyContent: 'center', minHeight: 76},
  buttons: {flexDirection: 'row', gap: SPACING.s},
  button: {flex: 3, paddingHorizontal: SPACING.s},
  saveButton: {flex: 2, paddingHorizontal: SPACING.s},
});
