import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TileFrame} from '../../domain/dataScreens/tileLayout';
import {RADII} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {LiveValueTile} from './LiveValueTile';
import {GRAPHIC_TILES} from './graphicTiles';

interface Props {
  metricKey: string;
  frame: TileFrame;
}

export const LiveTile = memo(({metricKey, frame}: Props): ReactElement => {
  const {colors} = useTheme();
  const Content = GRAPHIC_TILES[metricKey] ?? LiveValueTile;
  return (
    <View style={[styles.tile, frame, {backgroundColor: colors.surface}]}>
      <Content
        metricKey={metricKey}
        size={{width: frame.width, height: frame.height}}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {borderRadius: RADII.tile, overflow: 'hidden', position: 'absolute'},
});
