import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../domain/geo/projection';
import {Figure} from '../Figure';
import {fitFigureSize} from './fitFigureSize';

interface Props extends Size {
  text: string;
  /** The figure is sized for this text too, so that its size stays constant. */
  widestText: string;
}

/** The largest figure that fits, centered. */
export function TileFigure({text, widestText, ...size}: Props): ReactElement {
  return (
    <View style={[styles.frame, size]}>
      <Figure text={text} size={fitFigureSize([widestText, text], size)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', paddingBottom: 4},
});
