import type {PropsWithChildren, ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';
import {
  DIGIT_OFFSET_EM,
  fitFigureSize,
} from '../../../components/tiles/fitFigureSize';
import {useLayoutSize} from '../../../components/useLayoutSize';
import type {ColorName} from '../../../theme/colors';
import {RADII, SPACING} from '../../../theme/sizes';

interface Props extends PropsWithChildren {
  label: string;
  status: string;
  statusColor: ColorName;
  text: string;
  unit?: string;
  /** Replaces the colors of the label and the figure. */
  color?: ColorName;
  style: StyleProp<ViewStyle>;
}

/** A label and a status above a figure that fills the remaining space. */
export function FigurePanel({
  label,
  status,
  statusColor,
  text,
  unit,
  color,
  style,
  children,
}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const fontSize = size && fitFigureSize([text], size, unit);
  return (
    <View
      accessible
      aria-label={`${label}: ${[text, unit].join(' ').trim()}, ${status}`}
      style={[styles.panel, style]}>
      <View style={styles.header}>
        <Text
          variant={color ? 'label' : 'chip'}
          color={color ?? 'textSecondary'}
          allowFontScaling={false}
          style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color={statusColor} allowFontScaling={false}>
          {status}
        </Text>
      </View>
      <View onLayout={handleLayout} style={styles.body}>
        {fontSize !== undefined && (
          <View
            style={[
              styles.figure,
              {paddingBottom: DIGIT_OFFSET_EM * fontSize},
            ]}>
            <Figure text={text} unit={unit} color={color} size={fontSize} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADII.tile,
    overflow: 'hidden',
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.s,
  },
  header: {
    alignItems: 'center',
    columnGap: SPACING.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  label: {flexGrow: 1, flexShrink: 1},
  body: {alignItems: 'center', flex: 1, justifyContent: 'center'},
  // Its line height exceeds the body, which must not grow with it.
  figure: {position: 'absolute'},
});
