import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useListWorkoutResultsQuery} from '../../../core/queries/workouts.queries';
import {selectProfile, updateProfile} from '../../../core/slices/profile.slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

/** Offers the outcome of the activity's FTP test, unless the profile already has it. */
export function FtpOfferCard({
  activityId,
}: {
  activityId: string;
}): ReactElement | null {
  const {t} = useTranslation('training', {keyPrefix: 'result.ftp'});
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const {data: results} = useListWorkoutResultsQuery(activityId);
  const ftpW = results?.findLast(result => result.testedFtpW)?.testedFtpW;

  function handleUpdate(): void {
    dispatch(updateProfile({ftpW}));
    showToast('success', t('success'));
  }

  if (ftpW === undefined || ftpW === profile.ftpW) {
    return null;
  }
  return (
    <Card title={t('title', {ftpW})}>
      <Text color="textSecondary">
        {profile.ftpW ? t('current', {ftpW: profile.ftpW}) : t('none')}
      </Text>
      <Button label={t('action')} variant="tinted" onPress={handleUpdate} />
    </Card>
  );
}
