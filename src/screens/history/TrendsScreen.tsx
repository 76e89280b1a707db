import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {useGetTrendsQuery} from '../../core/queries/trends.queries';
import {selectProfile} from '../../core/slices/profile.slice';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {CurveCard} from './trends/CurveCard';
import {FitnessCard} from './trends/FitnessCard';

export function TrendsScreen(): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const {isEntitled, openUpgrade} = useEntitlement('fitnessTrends');
  return (
    <Screen title={t('trends.title')} onBack={navigation.goBack}>
      {isEntitled ? (
        <TrendCards />
      ) : (
        <EmptyState
          icon="lock-outline"
          title={t('trends.locked.title')}
          message={t('trends.locked.message')}>
          <Button label={t('trends.locked.action')} onPress={openUpgrade} />
        </EmptyState>
      )}
    </Screen>
  );
}

function TrendCards(): ReactElement {
  const {t} = useTranslation('history');
  const today = useToday();
  const profile = useAppSelector(selectProfile);
  const curves = useEntitlement('seasonCurves');
  const {data, isError, refetch} = useGetTrendsQuery({today, profile});

  if (isError) {
    return <ErrorState title={t('trends.loadFailed')} onRetry={refetch} />;
  }
  if (data === undefined) {
    return (
      <>
        <DetailSkeleton />
        <DetailSkeleton />
      </>
    );
  }
  return (
    <>
      <FitnessCard days={data.days} />
      {curves.isEntitled && (
        <>
          <CurveCard kind="power" efforts={data.efforts} />
          <CurveCard kind="runSpeed" efforts={data.efforts} />
        </>
      )}
    </>
  );
}
