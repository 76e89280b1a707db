import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {listEndpointMarkers} from '../../../components/map/mapContent';
import {useGetSegmentQuery} from '../../../core/queries/segments.queries';
import {getSegmentPath} from '../../../domain/segments/segmentPath';
import type {RootScreenProps} from '../../../navigation/types';
import {TrackFallback} from '../../shared/TrackFallback';
import {TrackScreen} from '../../shared/TrackScreen';
import {SegmentMenuButton} from '../SegmentMenuButton';
import {SEGMENT_COLORS} from '../segmentAppearance';
import {EffortHistoryCard} from './EffortHistoryCard';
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

  if (isError || review === undefined) {
    return (
      <TrackFallback
        title={t('detail.title')}
        errorTitle={t('detail.loadFailed')}
        isError={isError}
        onRetry={refetch}
      />
    );
  }
  if (review === null) {
    return (
      <Screen title={t('detail.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="flag-off-outline"
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      </Screen>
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
