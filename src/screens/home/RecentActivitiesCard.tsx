import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {RowGroup} from '../../components/RowGroup';
import {ActivityRow} from '../../components/activity/ActivityRow';
import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {useListRecentActivitiesQuery} from '../../core/queries/activities.queries';

const RECENT_ACTIVITY_COUNT = 3;

export function RecentActivitiesCard(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {
    data: activities,
    isError,
    refetch,
  } = useListRecentActivitiesQuery(RECENT_ACTIVITY_COUNT);

  if (isError) {
    return <ErrorState title={t('recent.loadFailed')} onRetry={refetch} />;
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
