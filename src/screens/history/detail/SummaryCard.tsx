import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Divider} from '../../../components/Divider';
import {Heading} from '../../../components/Heading';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import {listSummaryStatistics} from '../../../components/activity/listSummaryStatistics';
import type {ActivityReview} from '../../../core/queries/activities.queries';
import {selectBike} from '../../../core/slices/bikes.slice';
import {useAppSelector} from '../../../hooks/useStore';
import {formatStartTime} from '../../../i18n/formatDate';
import {joinDetails} from '../../../i18n/joinDetails';
import {SPACING} from '../../../theme/sizes';

type Props = Pick<ActivityReview, 'activity' | 'bestEfforts'>;

export function SummaryCard({activity, bestEfforts}: Props): ReactElement {
  const {t} = useTranslation('history');
  const bike = useAppSelector(state => selectBike(state, activity.bikeId));
  const recordCount = bestEfforts.filter(({isRecord}) => isRecord).length;
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Heading
            title={activity.name}
            caption={joinDetails([
              formatStartTime(activity, 'dayAndTime'),
              bike?.name,
            ])}
          />
        </View>
        {recordCount > 0 && (
          <Chip
            icon="trophy"
            label={t('bestEfforts.recordCount', {count: recordCount})}
            variant="warning"
          />
        )}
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

const styles = StyleSheet.create({
  // A long name takes the full width and moves the chip below it.
  header: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.s,
  },
  titles: {flexGrow: 1, flexShrink: 1},
});
