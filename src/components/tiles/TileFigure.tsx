import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../domain/geo/projection';
import type {ColorName} from '../../theme/colors';
import {Figure} from '../Figure';
import {DIGIT_OFFSET_EM, fitFigureSize} from './fitFigureSize';

interface Props extends Size {
  text: string;
  /** The figure is sized for this text too, so that its size stays constant. */
  widestText: string;
  /** Kept clear at the bottom. The figure leaves the center only as far as that requires. */
  bottomInset?: number;
  color?: ColorName;
}

/** The largest figure that fits, centered. */
export function TileFigure({
  text,
  widestText,
  width,
  height,
  bottomInset = 2,
  color,
}: Props): ReactElement {
  const size = fitFigureSize([widestText, text], {
    width,
    height: height - bottomInset,
  });
  const offsetY =
    DIGIT_OFFSET_EM * size + Math.max(0, bottomInset - (height - size) / 2);
  return (
    <View style={[styles.frame, {width, height}]}>
      <View style={{top: -offsetY}}>
        <Figure text={text} size={size} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
});
