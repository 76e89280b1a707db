import sumBy from 'lodash/sumBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ErrorState} from '../../../components/ErrorState';
import {Text} from '../../../components/Text';
import {useListWorkoutResultsQuery} from '../../../core/queries/workouts.queries';
import type {WorkoutResult} from '../../../domain/workouts/result';
import {formatCompliance} from '../../../i18n/formatWorkout';
import {ExpandableRows} from '../ExpandableRows';
import {FtpOfferCard} from './FtpOfferCard';
import {StepResultRow} from './StepResultRow';

/** Compares each step's target with what was done. Empty for an activity without a workout. */
export function WorkoutResultCards({
  activityId,
}: {
  activityId: string;
}): ReactElement {
  const {t} = useTranslation('training');
  const {
    data: results = [],
    isError,
    refetch,
  } = useListWorkoutResultsQuery(activityId);

  if (isError) {
    return <ErrorState title={t('result.loadFailed')} onRetry={refetch} />;
  }
  return (
    <>
      <FtpOfferCard activityId={activityId} />
      {results.map((result, index) => (
        <ResultCard key={index} result={result} />
      ))}
    </>
  );
}

function ResultCard({
  result: {name, steps},
}: {
  result: WorkoutResult;
}): ReactElement {
  const {t} = useTranslation('training');
  const compliance = {
    comparedS: sumBy(steps, 'comparedS'),
    onTargetS: sumBy(steps, 'onTargetS'),
  };
  return (
    <Card
      title={name}
      accessory={
        <Text variant="caption" color="textSecondary">
          {formatCompliance(compliance)}
        </Text>
      }>
      {steps.some(step => step.hasEstimatedPower) && (
        <Text variant="caption" color="textSecondary">
          {t('result.estimated')}
        </Text>
      )}
      <ExpandableRows initialCount={8}>
        {steps.map((stepResult, index) => (
          <StepResultRow key={index} result={stepResult} />
        ))}
      </ExpandableRows>
    </Card>
  );
}
