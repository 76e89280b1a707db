import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {Chip} from '../../../components/Chip';
import {type Metric, METRIC_FAMILIES} from '../../../domain/metrics/metric';
import {SPACING} from '../../../theme/sizes';

const METRIC_GROUPS = ['all', 'graphics', ...METRIC_FAMILIES] as const;
/** Leaves part of the previous chip visible, which shows that the row scrolls. */
const SCROLL_MARGIN = 64;

export type MetricGroup = (typeof METRIC_GROUPS)[number];

export function isInGroup(metric: Metric, group: MetricGroup): boolean {
  return group === 'graphics'
    ? metric.graphic !== undefined
    : group === 'all' || group === metric.family;
}

interface Props {
  /** A group without any of these is left out. */
  metrics: Metric[];
  value: MetricGroup;
  onChange(group: MetricGroup): void;
}

export function MetricGroupChips({
  metrics,
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({nativeEvent: {layout}}: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  const groups = METRIC_GROUPS.filter(group =>
    metrics.some(metric => isInGroup(metric, group)),
  );
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}>
      {groups.map(group => (
        <View key={group} onLayout={group === value ? scrollToChip : undefined}>
          <Chip
            label={t(`groups.${group}`)}
            variant={group === value ? 'selected' : 'muted'}
            onPress={() => onChange(group)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.xl,
    marginVertical: -SPACING.xs,
  },
  chips: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
});
