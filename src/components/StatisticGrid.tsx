import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Quantity} from '../domain/units';
import {formatQuantity} from '../i18n/formatQuantity';
import {useUnits} from '../i18n/unitsContext';
import {SPACING} from '../theme/sizes';
import {QuantityFigure} from './QuantityFigure';
import {Text} from './Text';

const MAX_FIGURE_SIZE = 26;
/** Of the window's width. At this size, "12:34:56" stays clear of the next column. */
const FIGURE_SIZE_FRACTION = 1 / 15;

export interface Statistic {
  label: string;
  quantity: Quantity;
  value: number | undefined;
}

interface Props {
  statistics: Statistic[];
}

export function StatisticGrid({statistics}: Props): ReactElement {
  const units = useUnits();
  const {width} = useWindowDimensions();

  const figureSize = Math.min(
    Math.floor(width * FIGURE_SIZE_FRACTION),
    MAX_FIGURE_SIZE,
  );
  return (
    <View style={styles.grid}>
      {statistics.map(({label, quantity, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatQuantity(quantity, value, units)}`}
          style={styles.cell}>
          <QuantityFigure quantity={quantity} value={value} size={figureSize} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.m},
  cell: {paddingRight: SPACING.xs, width: '33.33%'},
});
