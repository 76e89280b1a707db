import range from 'lodash/range';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {downsampleEvenly} from '../../domain/downsample';
import {Text} from '../Text';
import {getAxisFraction} from './getAxisFraction';

const LABEL_COUNT = 4;
/** Up to this many items, each has its own label. */
const MAX_FULLY_LABELED_COUNT = 5;

interface Props {
  itemCount: number;
  /** Centers each label under a bar instead of a point. */
  hasBars?: boolean;
  formatLabel(index: number): string;
}

/** The labels below a chart of evenly spaced items. */
export function AxisLabels({
  itemCount,
  hasBars,
  formatLabel,
}: Props): ReactElement {
  const labelCount =
    itemCount > MAX_FULLY_LABELED_COUNT ? LABEL_COUNT : itemCount;
  return (
    <View>
      {downsampleEvenly(range(itemCount), labelCount).map(index => {
        const fraction = getAxisFraction(index, itemCount);
        return (
          <View
            key={index}
            style={[styles.row, index > 0 && StyleSheet.absoluteFill]}>
            <View style={{flexGrow: fraction}} />
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              style={hasBars && {minWidth: `${100 / itemCount}%`}}>
              {formatLabel(index)}
            </Text>
            <View style={{flexGrow: 1 - fraction}} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
