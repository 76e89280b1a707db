import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../domain/geo/projection';
import {SPACING} from '../../theme/sizes';
import {Text} from '../Text';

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

/** The area under the label row. It reaches the tile's edges; `padding` is the label's inset. */
export interface TileBody extends Size {
  padding: number;
}

interface Props {
  size: Size;
  label: string;
  /** A unit or a summary at the end of the label row. It is left out if it does not fit. */
  detail?: string;
  /** What a screen reader says after the label. */
  spokenValue?: string;
  children(body: TileBody): ReactNode;
}

/** The label row that value tiles and graphical tiles share, above their content. */
export function TilePanel({
  size,
  label,
  detail = '',
  spokenValue = detail,
  children,
}: Props): ReactElement {
  const isCompact = size.width < 150 || size.height < 80;
  const {padding, headerTop, headerHeight, labelVariant, characterWidth} =
    isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const showsDetail =
    (label.length + detail.length) * characterWidth <= size.width - 2 * padding;
  const height = size.height - headerHeight;
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`.trim()}>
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
        {showsDetail && (
          <Text
            variant={labelVariant}
            color="textSecondary"
            allowFontScaling={false}>
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.body, {height}]}>
        {children({width: size.width, height, padding})}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: SPACING.xs},
  label: {flex: 1},
  body: {alignItems: 'center', justifyContent: 'center'},
});
