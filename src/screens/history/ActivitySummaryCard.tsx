import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {StatisticGrid} from '../../components/StatisticGrid';
import {Text} from '../../components/Text';
import {listSummaryStatistics} from '../../components/activity/listSummaryStatistics';
import {TrackPreview} from '../../components/map/TrackPreview';
import {selectBike} from '../../core/slices/bikes.slice';
import type {Activity} from '../../domain/activity/activity';
import {useAppSelector} from '../../hooks/useStore';
import {formatStartTime} from '../../i18n/formatDate';
import {joinDetails} from '../../i18n/joinDetails';

interface Props {
  activity: Activity;
}

export function ActivitySummaryCard({activity}: Props): ReactElement {
  const bike = useAppSelector(state => selectBike(state, activity.bikeId));
  return (
    <Card>
      {activity.outline !== '' && (
        <TrackPreview outline={activity.outline} height={200} />
      )}
      <View>
        <Text role="heading" variant="heading">
          {activity.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([formatStartTime(activity, 'dayAndTime'), bike?.name])}
        </Text>
      </View>
      <StatisticGrid
        statistics={listSummaryStatistics(activity, activity.sport)}
      />
      {activity.notes !== '' && (
        <>
          <Divider />
          <Text>{activity.notes}</Text>
        </>
      )}
    </Card>
  );
}
