import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardListItem} from '../../components/CardListItem';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Screen} from '../../components/Screen';
import {ActivityRow} from '../../components/activity/ActivityRow';
import {useListActivitiesInfiniteQuery} from '../../core/queries/activities.queries';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const {data, isError, hasNextPage, fetchNextPage, refetch} =
    useListActivitiesInfiniteQuery();
  const activities = data?.pages.flat();

  if (isError) {
    return (
      <Screen title={t('title')}>
        <ErrorState title={t('loadFailed')} onRetry={refetch} />
      </Screen>
    );
  }
  if (activities === undefined) {
    return (
      <Screen title={t('title')}>
        <Card>
          <ListSkeleton />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={activities}
          onEndReached={() => hasNextPage && fetchNextPage()}
          renderItem={({item, index}) => (
            <CardListItem index={index} itemCount={activities.length}>
              <ActivityRow
                activity={item}
                onPress={() =>
                  navigation.navigate('ActivityDetail', {activityId: item.id})
                }
              />
            </CardListItem>
          )}
          ListEmptyComponent={
            <EmptyState title={t('empty.title')} message={t('empty.message')}>
              <Button
                label={t('empty.action')}
                onPress={() => navigation.navigate('Tabs', {screen: 'HomeTab'})}
              />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}
