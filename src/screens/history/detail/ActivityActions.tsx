import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonVariant} from '../../../components/Button';
import {type MenuItem} from '../../../components/MenuSheet';
import {showToast} from '../../../components/Toast';
import type {Activity} from '../../../domain/activity/activity';
import {useActivityChange} from '../../../hooks/useActivityChange';
import {useRuntime} from '../../../hooks/useRuntime';
import {useSheet} from '../../../hooks/useSheet';
import {useCreateSegmentItem} from '../../segments/create/useCreateSegmentItem';
import {MenuButton} from '../../shared/MenuButton';
import {ActivityFileSheet} from '../sharing/ActivityFileSheet';
import {ShareButton} from '../sharing/ShareButton';
import {SaveRouteSheet} from './SaveRouteSheet';

interface Props {
  activity: Activity;
  variant: ButtonVariant;
}

/** The buttons in the detail's header, and the sheets that they open. */
export function ActivityActions({activity, variant}: Props): ReactElement {
  const {t} = useTranslation(['history', 'common', 'sharing']);
  const navigation = useNavigation();
  const {activities} = useRuntime();
  const {runChange} = useActivityChange();
  const routeSheet = useSheet();
  const exportSheet = useSheet();
  const segmentItem = useCreateSegmentItem(activity);

  const activityId = activity.id;
  const hasTrack = activity.outline !== '' && activity.distanceM > 0;
  const menuItems = compact<MenuItem>([
    {
      icon: 'pencil-outline',
      label: t('edit.title'),
      onPress: () => navigation.navigate('EditActivity', {activityId}),
    },
    {
      icon: 'content-cut',
      label: t('trim.title'),
      onPress: () => navigation.navigate('TrimActivity', {activityId}),
    },
    hasTrack && {
      icon: 'map-marker-path',
      label: t('saveRoute.title'),
      onPress: routeSheet.openSheet,
    },
    segmentItem,
    {
      icon: 'tray-arrow-up',
      label: t('sharing:export.title'),
      onPress: exportSheet.openSheet,
    },
  ]);

  function handleDelete(): void {
    runChange(async () => {
      await activities.deleteActivity(activityId);
      showToast('success', t('delete.success'));
      navigation.goBack();
    });
  }

  return (
    <>
      <ShareButton activity={activity} variant={variant} />
      <MenuButton
        label={t('detail.menu')}
        variant={variant}
        items={menuItems}
        deletion={{
          title: t('delete.title'),
          message: t('delete.message'),
          confirmLabel: t('delete.action'),
          onConfirm: handleDelete,
        }}
      />
      <SaveRouteSheet {...routeSheet.sheetProps} activity={activity} />
      <ActivityFileSheet
        {...exportSheet.sheetProps}
        title={t('sharing:export.title')}
        activity={activity}
        scope="complete"
      />
    </>
  );
}
