import type {ReactElement} from 'react';
import {listEndpointMarkers} from '../../../components/map/mapContent';
import {useGetSegmentQuery} from '../../../core/queries/segments.queries';
import {getSegmentPath} from '../../../domain/segments/segmentPath';
import type {RootScreenProps} from '../../../navigation/types';
import {DetailFallback} from '../../shared/DetailFallback';
import {TrackScreen} from '../../shared/TrackScreen';
import {SegmentMenuButton} from '../SegmentMenuButton';
import {SEGMENT_COLORS} from '../segmentAppearance';
import {EffortHistoryCard} from './EffortHistoryCard';
import {SegmentSummaryCard} from './SegmentSummaryCard';

export function SegmentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SegmentDetail'>): ReactElement {
  const query = useGetSegmentQuery(route.params.segmentId);

  if (query.isError || !query.currentData) {
    return <DetailFallback namespace="segments" query={query} />;
  }
  const {segment, efforts} = query.currentData;
  const {points} = getSegmentPath(segment);
  return (
    <TrackScreen
      title={segment.name}
      polylines={[
        {id: 'segment', points, color: SEGMENT_COLORS[segment.sport]},
      ]}
      markers={listEndpointMarkers(points)}
      renderActions={variant =>
        segment.source === 'own' && (
          <SegmentMenuButton
            segment={segment}
            variant={variant}
            onDeleted={navigation.goBack}
          />
        )
      }>
      <SegmentSummaryCard segment={segment} />
      <EffortHistoryCard segment={segment} efforts={efforts} />
    </TrackScreen>
  );
}
