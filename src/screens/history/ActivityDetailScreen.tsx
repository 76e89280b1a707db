import type {ReactElement} from 'react';
import {useGetActivityQuery} from '../../core/queries/activities.queries';
import {canEstimatePower} from '../../domain/analysis/estimateActivityPower';
import type {RootScreenProps} from '../../navigation/types';
import {ActivityEffortsCard} from '../segments/ActivityEffortsCard';
import {ActivityFallback} from '../shared/ActivityFallback';
import {WorkoutResultCards} from '../training/result/WorkoutResultCards';
import {ActivityActions} from './detail/ActivityActions';
import {ActivityFrame} from './detail/ActivityFrame';
import {AnalysisCard} from './detail/AnalysisCard';
import {BestEffortsCard} from './detail/BestEffortsCard';
import {EstimatedPowerCard} from './detail/EstimatedPowerCard';
import {RadarCard} from './detail/RadarCard';
import {SummaryCard} from './detail/SummaryCard';
import {WeatherCard} from './detail/WeatherCard';
import {SharesCard} from './sharing/SharesCard';

export function ActivityDetailScreen({
  route,
}: RootScreenProps<'ActivityDetail'>): ReactElement {
  const {
    data: review,
    isError,
    refetch,
  } = useGetActivityQuery(route.params.activityId);

  if (isError || review === undefined) {
    return <ActivityFallback isError={isError} onRetry={refetch} />;
  }
  const {activity, analysis, bestEfforts, weatherRecords} = review;
  const hasWeather = weatherRecords.length > 0;
  return (
    <ActivityFrame
      review={review}
      renderActions={variant => (
        <ActivityActions activity={activity} variant={variant} />
      )}>
      <SummaryCard activity={activity} bestEfforts={bestEfforts} />
      <SharesCard activityId={activity.id} />
      <WorkoutResultCards activityId={activity.id} />
      <AnalysisCard review={review} />
      <ActivityEffortsCard activityId={activity.id} />
      {canEstimatePower(activity) && (
        <EstimatedPowerCard activity={activity} hasWeather={hasWeather} />
      )}
      {bestEfforts.length > 0 && (
        <BestEffortsCard activity={activity} bestEfforts={bestEfforts} />
      )}
      {analysis?.radarPasses && (
        <RadarCard activity={activity} passes={analysis.radarPasses} />
      )}
      {hasWeather && <WeatherCard records={weatherRecords} />}
    </ActivityFrame>
  );
}
