import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {RowGroup} from '../../components/RowGroup';
import {ActivityRow} from '../../components/activity/ActivityRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {
  activitiesApi,
  useListRecentActivitiesQuery,
} from '../../core/queries/activities.queries';
import {useAppDispatch} from '../../hooks/useStore';

const RECENT_ACTIVITY_COUNT = 3;

export function RecentActivitiesCard(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {data: activities, isError} = useListRecentActivitiesQuery(
    RECENT_ACTIVITY_COUNT,
  );

  // The week's totals have the same tag, and no error state of their own.
  function reloadActivities(): void {
    dispatch(activitiesApi.util.invalidateTags(['ActivityList']));
  }

  if (isError) {
    return (
      <Card title={t('recent.title')}>
        <RowGroup>
          <ListRow
            title={t('recent.loadFailed')}
            subtitle={t('retryHint')}
            leading={
              <TrackThumbnail icon="alert-circle-outline" color="danger" />
            }
            onPress={reloadActivities}
          />
        </RowGroup>
      </Card>
    );
  }
  if (activities === undefined) {
    return (
      <Card title={t('recent.title')}>
        <ListSkeleton rowCount={1} />
      </Card>
    );
  }
  return (
    <Card title={t('recent.title')}>
      <RowGroup>
        {activities.length === 0 && (
          <ListRow
            title={t('recent.emptyTitle')}
            subtitle={t('recent.emptyMessage')}
            leading={<TrackThumbnail icon="flag-variant" />}
          />
        )}
        {activities.map(activity => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            onPress={() =>
              navigation.navigate('ActivityDetail', {activityId: activity.id})
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}
