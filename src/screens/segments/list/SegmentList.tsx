import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {CardListItem} from '../../../components/CardListItem';
import {ErrorState} from '../../../components/ErrorState';
import type {ScreenScrollProps} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useListSegmentsQuery} from '../../../core/queries/segments.queries';
import {selectStarredIds} from '../../../core/slices/segments.slice';
import {useAppSelector} from '../../../hooks/useStore';
import {SPACING} from '../../../theme/sizes';
import {ConnectAccountCard} from './ConnectAccountCard';
import {DownloadBanner} from './DownloadBanner';
import {EmptySegmentList} from './EmptySegmentList';
import {SegmentMap} from './SegmentMap';
import {SegmentRow} from './SegmentRow';
import {
  filterSegments,
  SEGMENT_FILTERS,
  type SegmentFilter,
} from './filterSegments';
import {useListPosition} from './useListPosition';

interface Props {
  scrollProps: ScreenScrollProps;
}

export function SegmentList({scrollProps}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const navigation = useNavigation();
  const {
    data: cachedSegments,
    isError,
    isFetching,
    isLoading,
    refetch,
  } = useListSegmentsQuery();
  const starredIds = useAppSelector(selectStarredIds);
  const position = useListPosition();
  const [filter, setFilter] = useState<SegmentFilter>('nearby');
  const segments = useMemo(
    () => filterSegments(cachedSegments ?? [], {filter, starredIds, position}),
    [cachedSegments, filter, starredIds, position],
  );
  const openSegment = useCallback(
    (segmentId: string) => navigation.navigate('SegmentDetail', {segmentId}),
    [navigation],
  );

  if (isError) {
    return <ErrorState title={t('loadFailed')} onRetry={refetch} />;
  }
  return (
    <FlatList
      {...scrollProps}
      data={segments}
      renderItem={({item, index}) => (
        <CardListItem index={index} itemCount={segments.length}>
          <SegmentRow
            segment={item}
            position={position}
            onPress={() => openSegment(item.id)}
          />
        </CardListItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <DownloadBanner />
          <Card style={styles.mapCard}>
            {segments.length > 0 && (
              <SegmentMap
                segments={segments}
                position={position}
                onSelect={openSegment}
              />
            )}
            <SegmentedControl
              label={t('filters.label')}
              options={SEGMENT_FILTERS.map(value => ({
                value,
                label: t(`filters.${value}`),
              }))}
              value={filter}
              onChange={value => setFilter(value)}
            />
          </Card>
        </View>
      }
      ListEmptyComponent={
        <EmptySegmentList
          filter={filter}
          hasPosition={position !== undefined}
          isLoading={filter === 'nearby' ? isFetching : isLoading}
        />
      }
      ListFooterComponent={ConnectAccountCard}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.m, marginBottom: SPACING.m},
  mapCard: {gap: SPACING.s, padding: SPACING.s},
});
