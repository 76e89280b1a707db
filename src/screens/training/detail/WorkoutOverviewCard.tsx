import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import {WorkoutGraph} from '../../../components/workout/WorkoutGraph';
import type {Workout} from '../../../domain/workouts/workout';
import {joinDetails} from '../../../i18n/joinDetails';
import {FavoriteButton} from '../browser/FavoriteButton';
import {useWorkoutEntry} from '../useWorkoutEntry';

export function WorkoutOverviewCard({
  workout,
}: {
  workout: Workout;
}): ReactElement {
  const {t} = useTranslation(['training', 'common']);
  const {timeline, targets, durationS, isDurationExact, load} =
    useWorkoutEntry(workout);
  return (
    <Card>
      <Heading
        title={workout.name}
        caption={joinDetails([
          t(`common:sports.${workout.sport}`),
          workout.goal && t(`goals.${workout.goal}`),
          ...targets.map(target => t(`targets.${target}`)),
        ])}
        accessory={<FavoriteButton workout={workout} />}
      />
      <WorkoutGraph steps={timeline} height={96} />
      <StatisticGrid
        statistics={[
          {
            label: t(
              isDurationExact ? 'detail.duration' : 'detail.estimatedDuration',
            ),
            quantity: 'duration',
            value: durationS,
          },
          {label: t('detail.load'), quantity: 'count', value: load},
          {label: t('detail.steps'), quantity: 'count', value: timeline.length},
        ]}
      />
      {workout.description !== '' && <Text>{workout.description}</Text>}
    </Card>
  );
}
