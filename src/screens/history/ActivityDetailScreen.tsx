import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ErrorState} from '../../components/ErrorState';
import {IconButton} from '../../components/IconButton';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {
  useDeleteActivityMutation,
  useGetActivityQuery,
} from '../../core/queries/activities.queries';
import {useSheet} from '../../hooks/useSheet';
import type {RootScreenProps} from '../../navigation/types';
import {ActivitySummaryCard} from './ActivitySummaryCard';
import {LapsCard} from './LapsCard';

export function ActivityDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ActivityDetail'>): ReactElement {
  const {activityId} = route.params;
  const {t} = useTranslation(['history', 'common']);
  const {data, isError, isLoading, refetch} = useGetActivityQuery(activityId);
  const [deleteActivity] = useDeleteActivityMutation();
  const {openSheet, sheetProps} = useSheet();

  async function handleDelete(): Promise<void> {
    const {error} = await deleteActivity(activityId);
    if (error) {
      showToast('error', t('delete.failure'));
    } else {
      showToast('success', t('delete.success'));
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={data && t(`common:sports.${data.activity.sport}`)}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('delete.action')}
          variant="header"
          onPress={openSheet}
        />
      }>
      {isLoading && (
        <Card>
          <ListSkeleton />
        </Card>
      )}
      {isError && (
        <ErrorState title={t('detailLoadFailed')} onRetry={refetch} />
      )}
      {data && <ActivitySummaryCard activity={data.activity} />}
      {data && data.laps.length > 1 && (
        <LapsCard laps={data.laps} sport={data.activity.sport} />
      )}
      <ConfirmSheet
        {...sheetProps}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={handleDelete}
      />
    </Screen>
  );
}
