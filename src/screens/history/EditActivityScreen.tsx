import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import pick from 'lodash/pick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {useGetActivityQuery} from '../../core/queries/activities.queries';
import type {Activity, ActivityDetails} from '../../domain/activity/activity';
import {useActivityChange} from '../../hooks/useActivityChange';
import {useRuntime} from '../../hooks/useRuntime';
import {formatDefaultActivityName} from '../../i18n/formatDate';
import type {RootScreenProps} from '../../navigation/types';
import {ActivityFallback} from '../shared/ActivityFallback';
import {ActivityFields} from '../shared/ActivityFields';
import {FormScreen} from '../shared/FormScreen';

export function EditActivityScreen({
  route,
}: RootScreenProps<'EditActivity'>): ReactElement {
  const {data, isError, refetch} = useGetActivityQuery(route.params.activityId);
  return data ? (
    <EditForm activity={data.activity} />
  ) : (
    <ActivityFallback isError={isError} onRetry={refetch} />
  );
}

function EditForm({activity}: {activity: Activity}): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const {activities} = useRuntime();
  const {runChange} = useActivityChange();
  const form = useFormik<ActivityDetails>({
    initialValues: pick(activity, 'name', 'notes', 'bikeId'),
    onSubmit: ({name, notes, bikeId}) =>
      runChange(async () => {
        await activities.updateDetails(activity.id, {
          name: name.trim() || formatDefaultActivityName(activity),
          notes: notes.trim(),
          bikeId,
        });
        navigation.goBack();
      }),
  });

  return (
    <FormScreen title={t('edit.title')} form={form}>
      <Card>
        <ActivityFields sport={activity.sport} />
      </Card>
    </FormScreen>
  );
}
