import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Divider';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {SearchInput} from '../../../components/form/SearchInput';
import {runIfEntitled} from '../../../core/runIfEntitled';
import {selectTier} from '../../../core/slices/subscription.slice';
import type {TileSize} from '../../../domain/dataScreens/dataScreen';
import {getMetric, METRIC_CATALOG} from '../../../domain/metrics/catalog';
import type {Metric} from '../../../domain/metrics/metric';
import {
  getPaidFeature,
  isMetricLocked,
} from '../../../domain/metrics/metricAccess';
import type {Sport} from '../../../domain/sport';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppSelector} from '../../../hooks/useStore';
import {searchMetrics} from '../../../i18n/searchMetrics';
import {SPACING} from '../../../theme/sizes';
import {
  isInGroup,
  type MetricGroup,
  MetricGroupChips,
} from './MetricGroupChips';
import {MetricRow} from './MetricRow';
import {TileSizeControl} from './TileSizeControl';

const MAX_QUERY_LENGTH = 60;

interface Props {
  /** Absent for a new tile. */
  selectedKey?: string;
  /** Absent for a line of text, which cannot show a graphical metric. */
  size?: TileSize;
  /** A metric is listed if it applies to any of these. */
  sports: readonly Sport[];
  /** Buttons below the list. */
  actions?: ReactNode;
  /** Called after `onClose`. */
  onSelect(metricKey: string): void;
  onResize?(size: TileSize): void;
  onClose(): void;
}

/** Chooses the metric and the size of a tile. It is open while it is mounted. */
export function MetricSheet({
  selectedKey,
  size,
  sports,
  actions,
  onSelect,
  onResize,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['dataScreens', 'common']);
  const {store} = useRuntime();
  const tier = useAppSelector(selectTier);
  const {width, height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<MetricGroup>(
    selectedKey ? getMetric(selectedKey).family : 'all',
  );

  function handleSelect(metric: Metric): void {
    onClose();
    const feature = getPaidFeature(metric);
    if (feature && isMetricLocked(metric, tier)) {
      runIfEntitled(store, feature, () => onSelect(metric.key));
    } else {
      onSelect(metric.key);
    }
  }

  const isLandscape = width > height;
  const isSearching = query.trim() !== '';
  // Beside the keyboard or in landscape, the list needs the room.
  const showsActions = !isSearching && !isLandscape;
  const metrics = METRIC_CATALOG.filter(
    metric =>
      (size !== undefined || metric.graphic === undefined) &&
      metric.sports.some(sport => sports.includes(sport)),
  );
  return (
    <Sheet
      isOpen
      hasList
      title={t('picker.title')}
      accessory={
        size &&
        onResize && (
          <TileSizeControl
            size={size}
            onResize={onResize}
            onClose={isLandscape ? onClose : undefined}
          />
        )
      }
      onClose={onClose}>
      <SearchInput
        label={t('picker.search')}
        placeholder={t('picker.searchPlaceholder', {count: metrics.length})}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {!isSearching && (
        <MetricGroupChips metrics={metrics} value={group} onChange={setGroup} />
      )}
      <FlatList
        // A new list starts at its top.
        key={isSearching ? query : group}
        data={
          isSearching
            ? searchMetrics(metrics, query)
            : metrics.filter(metric => isInGroup(metric, group))
        }
        renderItem={({item}) => (
          <MetricRow
            metric={item}
            isSelected={item.key === selectedKey}
            isLocked={isMetricLocked(item, tier)}
            onPress={() => handleSelect(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('picker.noResults', {query: query.trim()})}
          </Text>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
      {showsActions && (
        <View style={styles.actions}>
          {actions}
          {size && (
            <Button
              label={t('common:close')}
              size="small"
              variant="muted"
              style={styles.close}
              onPress={onClose}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: {padding: SPACING.xl},
  actions: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  close: {flex: 1},
});
