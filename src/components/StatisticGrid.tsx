import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Quantity} from '../domain/units';
import {formatQuantity} from '../i18n/formatQuantity';
import {useUnits} from '../i18n/unitsContext';
import {scaleSize, SPACING} from '../theme/sizes';
import {QuantityFigure} from './QuantityFigure';
import {Text} from './Text';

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
  return (
    <View style={styles.grid}>
      {statistics.map(({label, quantity, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatQuantity(quantity, value, units)}`}
          style={styles.cell}>
          <QuantityFigure
            quantity={quantity}
            value={value}
            size={scaleSize(25)}
          />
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
