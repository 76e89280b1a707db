import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailSkeleton} from '../../../components/DetailSkeleton';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {Screen} from '../../../components/Screen';
import {MapScreen} from '../../../components/map/MapScreen';
import {listEndpointMarkers} from '../../../components/map/mapContent';
import {useGetSegmentQuery} from '../../../core/queries/segments.queries';
import {getSegmentPath} from '../../../domain/segments/segmentPath';
import type {RootScreenProps} from '../../../navigation/types';
import {TrackScreen} from '../../shared/TrackScreen';
import {SEGMENT_COLORS} from '../segmentAppearance';
import {EffortHistoryCard} from './EffortHistoryCard';
import {SegmentMenuButton} from './SegmentMenuButton';
import {SegmentSummaryCard} from './SegmentSummaryCard';

export function SegmentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SegmentDetail'>): ReactElement {
  const {t} = useTranslation('segments');
  const {
    currentData: review,
    isError,
    refetch,
  } = useGetSegmentQuery(route.params.segmentId);

  const frameProps = {title: t('detail.title'), onBack: navigation.goBack};
  if (isError) {
    return (
      <Screen {...frameProps}>
        <ErrorState title={t('detail.loadFailed')} onRetry={refetch} />
      </Screen>
    );
  }
  if (review === null) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="flag-off-outline"
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      </Screen>
    );
  }
  if (review === undefined) {
    return (
      <MapScreen {...frameProps}>
        <DetailSkeleton />
      </MapScreen>
    );
  }
  const {segment, efforts} = review;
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
