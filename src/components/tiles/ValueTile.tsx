import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TileFrame} from '../../domain/dataScreens/tileLayout';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Figure} from '../Figure';
import {Text} from '../Text';
import {fitFigureSize} from './fitFigureSize';

const REGULAR_SIZES = {
  padding: 12,
  headerTop: 8,
  headerHeight: 26,
  labelVariant: 'chip',
  characterWidth: 7.8,
} as const;
const COMPACT_SIZES = {
  padding: 8,
  headerTop: 4,
  headerHeight: 20,
  labelVariant: 'tab',
  characterWidth: 7,
} as const;

interface Props {
  frame: TileFrame;
  label: string;
  unit: string;
  text: string;
  widestText: string;
}

export function ValueTile({
  frame,
  label,
  unit,
  text,
  widestText,
}: Props): ReactElement {
  const {colors} = useTheme();
  const isCompact = frame.width < 150 || frame.height < 80;
  const {padding, headerTop, headerHeight, labelVariant, characterWidth} =
    isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const hasRoomForUnit =
    (label.length + unit.length) * characterWidth <= frame.width - 2 * padding;
  const figureSize = fitFigureSize([widestText, text], {
    width: frame.width - 2 * padding,
    height: frame.height - headerHeight - headerTop,
  });
  return (
    <View
      accessible
      aria-label={`${label}: ${text} ${unit}`.trim()}
      style={[styles.tile, frame, {backgroundColor: colors.surface}]}>
      <View
        style={[
          styles.header,
          {
            height: headerHeight,
            paddingHorizontal: padding,
            paddingTop: headerTop,
          },
        ]}>
        <Text
          variant={labelVariant}
          color="textSecondary"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {hasRoomForUnit && (
          <Text
            variant={labelVariant}
            color="textSecondary"
            allowFontScaling={false}>
            {unit}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.figure,
          {height: frame.height - headerHeight - headerTop},
        ]}>
        <Figure text={text} size={figureSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {borderRadius: RADII.tile, overflow: 'hidden', position: 'absolute'},
  header: {flexDirection: 'row', gap: SPACING.xs},
  label: {flex: 1},
  figure: {alignItems: 'center', justifyContent: 'center'},
});
