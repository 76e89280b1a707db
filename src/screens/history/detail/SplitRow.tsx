import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';
import type {Quantity} from '../../../domain/units';
import type {en} from '../../../i18n/en';
import {
  formatQuantity,
  formatValue,
  getUnitLabel,
} from '../../../i18n/formatQuantity';
import {joinDetails} from '../../../i18n/joinDetails';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {FractionBar} from './FractionBar';

export interface Column<Row> {
  name: keyof typeof en.history.splits.columns;
  quantity: Quantity;
  getValue(row: Row): number | undefined;
}

interface HeaderProps<Row> {
  columns: Column<Row>[];
}

interface Props<Row> extends HeaderProps<Row> {
  name: string;
  row: Row;
  /** The length of the bar under the row, which shows its speed. */
  barFraction: number;
}

/** Like the figures below them, the names ignore the text size setting, so that the columns fit. */
export function SplitHeader<Row>({columns}: HeaderProps<Row>): ReactElement {
  const {t} = useTranslation('history');
  const units = useUnits();
  return (
    <View aria-hidden style={styles.header}>
      <View style={styles.name} />
      {columns.map(({name, quantity}) => (
        <View key={name} style={styles.cell}>
          <Text variant="tab" allowFontScaling={false}>
            {t(`splits.columns.${name}`)}
          </Text>
          <Text variant="tab" color="textSecondary" allowFontScaling={false}>
            {getUnitLabel(quantity, units)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function SplitRow<Row>({
  name,
  row,
  columns,
  barFraction,
}: Props<Row>): ReactElement {
  const {colors} = useTheme();
  const units = useUnits();
  const details = columns.map(({quantity, getValue}) =>
    formatQuantity(quantity, getValue(row), units),
  );
  return (
    <View
      accessible
      aria-label={`${name}: ${joinDetails(details)}`}
      style={styles.frame}>
      <View style={styles.row}>
        <View style={styles.name}>
          <Figure text={name} size={14} color="textSecondary" />
        </View>
        {columns.map(column => (
          <View key={column.name} style={styles.cell}>
            <Figure
              text={formatValue(column.quantity, column.getValue(row), units)}
              size={16}
            />
          </View>
        ))}
      </View>
      <FractionBar
        fraction={barFraction}
        color={colors.primarySoft}
        height={4}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row'},
  frame: {marginTop: SPACING.xs},
  row: {alignItems: 'center', flexDirection: 'row', height: 28},
  name: {width: 40},
  cell: {alignItems: 'flex-end', flex: 1},
});
