import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {QuantityFigure} from '../../../components/QuantityFigure';
import type {Statistic} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import {useLayoutSize} from '../../../components/useLayoutSize';
import type {Comparison} from '../../../domain/segments/effort';
import {
  getProjectedS,
  getRemainingM,
  isTimed,
  type LiveSegment,
} from '../../../domain/segments/liveSegments';
import {getAverageGradePct} from '../../../domain/segments/segment';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {i18n} from '../../../i18n/i18n';
import {useUnits} from '../../../i18n/unitsContext';

const MAX_FIGURE_SIZE = 32;
/** Two times of over an hour and a distance fit in the row at this size. */
const FIGURE_SIZE_PER_WIDTH = 0.11;

interface Props {
  live: LiveSegment;
  comparison: Comparison;
}

function listStatistics({live, comparison}: Props): Statistic[] {
  const t = i18n.getFixedT(null, 'segments');
  const length: Statistic = {
    label: t('live.length'),
    quantity: 'distance',
    value: live.segment.distanceM,
  };
  const reference: Statistic = {
    label: t(`live.references.${comparison}`),
    quantity: 'duration',
    value: live.references[comparison]?.elapsedS,
  };
  if (!isTimed(live)) {
    const value = getAverageGradePct(live.segment);
    return [
      length,
      {label: t('live.grade'), quantity: 'grade', value},
      reference,
    ];
  }
  if (live.phase === 'finished') {
    const isBestUnchanged =
      comparison === 'best' && live.elapsedS >= (reference.value ?? Infinity);
    return [
      {
        label: t('live.phases.finished'),
        quantity: 'duration',
        value: live.elapsedS,
      },
      isBestUnchanged ? reference : {...reference, label: t('live.previous')},
      length,
    ];
  }
  return [
    {label: t('live.time'), quantity: 'duration', value: live.elapsedS},
    {
      label: t('live.remaining'),
      quantity: 'distance',
      value: getRemainingM(live),
    },
    {
      label: t('live.projected'),
      quantity: 'duration',
      value: getProjectedS(live, comparison),
    },
  ];
}

export function PanelStatistics(props: Props): ReactElement {
  const units = useUnits();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.row}>
      {size &&
        listStatistics(props).map(({label, quantity, value}) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatQuantity(quantity, value, units)}`}
            style={styles.statistic}>
            <Text
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}>
              {label}
            </Text>
            <QuantityFigure
              quantity={quantity}
              value={value}
              size={Math.min(
                FIGURE_SIZE_PER_WIDTH * size.width,
                MAX_FIGURE_SIZE,
              )}
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  statistic: {alignItems: 'center', flexGrow: 1},
});
