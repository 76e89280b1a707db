import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {StatisticGrid} from '../../components/StatisticGrid';
import {listSummaryStatistics} from '../../components/activity/listSummaryStatistics';
import {TrackPreview} from '../../components/map/TrackPreview';
import type {RecorderState} from '../../controllers/recording/recorderEvent';
import {useGetRecordedOutlineQuery} from '../../core/queries/activities.queries';
import {summarizeStatistics} from '../../domain/activity/statistics';
import {formatStartTime} from '../../i18n/formatDate';

export function RecordingSummaryCard({
  activity,
  recording,
}: RecorderState): ReactElement {
  const {data: outline} = useGetRecordedOutlineQuery(activity.id);
  const summary = summarizeStatistics(recording.activityStatistics);
  return (
    <Card title={formatStartTime(activity, 'dayAndTime')}>
      {outline ? <TrackPreview outline={outline} height={120} /> : null}
      <StatisticGrid
        statistics={listSummaryStatistics(summary, activity.sport)}
      />
    </Card>
  );
}
