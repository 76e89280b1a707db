import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatisticGrid} from '../../components/StatisticGrid';
import {createStatistic} from '../../components/activity/createStatistic';
import {useListRecentActivitiesQuery} from '../../core/queries/activities.queries';
import {estimateDurationS} from '../../domain/routes/estimateDuration';
import type {RouteSummary} from '../../domain/routes/route';
import {SECONDS_PER_HOUR} from '../../domain/units';

const RECENT_ACTIVITY_COUNT = 20;
/** A shorter activity says little about the user's pace. */
const MIN_ACTIVITY_DISTANCE_M = 2000;

interface Props {
  route: Pick<RouteSummary, 'distanceM' | 'ascentM'>;
  sport: 'ride' | 'run';
}

export function RouteStatistics({route, sport}: Props): ReactElement {
  const {t} = useTranslation('routes');
  const {data: recentActivities = []} = useListRecentActivitiesQuery(
    RECENT_ACTIVITY_COUNT,
  );
  const activities = recentActivities.filter(
    activity =>
      activity.sport === sport && activity.distanceM >= MIN_ACTIVITY_DISTANCE_M,
  );
  const durationS = estimateDurationS(route, sport, activities);
  return (
    <StatisticGrid
      statistics={[
        createStatistic('distance', 'distance', route.distanceM),
        createStatistic('ascent', 'elevation', route.ascentM),
        {
          label: t(activities.length > 0 ? 'atYourPace' : 'typicalTime'),
          quantity:
            durationS < SECONDS_PER_HOUR ? 'shortDuration' : 'totalDuration',
          value: durationS,
        },
      ]}
    />
  );
}
