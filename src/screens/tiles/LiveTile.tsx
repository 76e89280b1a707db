import {memo, type ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {LockedTile} from '../../components/tiles/LockedTile';
import {getTileRadius} from '../../components/tiles/getTileRadius';
import {selectTier} from '../../core/slices/subscription.slice';
import {openUpgradeSheet} from '../../core/slices/upgrade.slice';
import type {ResolvedTile} from '../../domain/dataScreens/resolveTiles';
import type {TileFrame} from '../../domain/dataScreens/tileLayout';
import {getMetric} from '../../domain/metrics/catalog';
import {
  getPaidFeature,
  isMetricLocked,
} from '../../domain/metrics/metricAccess';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {getLockedMetricLabel} from '../../i18n/metricText';
import {useTheme} from '../../theme/theme';
import {LiveValueTile} from './LiveValueTile';
import {GRAPHIC_TILES} from './graphicTiles';

interface Props {
  tile: ResolvedTile;
  frame: TileFrame;
  onEdit?(storedIndex: number): void;
}

export const LiveTile = memo(({tile, frame, onEdit}: Props): ReactElement => {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const tier = useAppSelector(selectTier);

  function handleLongPress(): void {
    onEdit?.(tile.storedIndex);
  }

  const metric = getMetric(tile.metricKey);
  const size = {width: frame.width, height: frame.height};
  const Content = GRAPHIC_TILES[metric.key] ?? LiveValueTile;
  return (
    // A tap does nothing, so the tile is no button: screen readers read its content.
    <Pressable
      accessible={false}
      focusable={false}
      android_disableSound
      onLongPress={handleLongPress}
      style={[
        styles.tile,
        frame,
        {backgroundColor: colors.surface, borderRadius: getTileRadius(size)},
      ]}>
      {isMetricLocked(metric, tier) ? (
        <Touchable
          aria-label={getLockedMetricLabel(metric)}
          onPress={() => dispatch(openUpgradeSheet(getPaidFeature(metric)))}
          onLongPress={handleLongPress}>
          <LockedTile metric={metric} size={size} />
        </Touchable>
      ) : (
        <Content metricKey={metric.key} size={size} />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: {overflow: 'hidden', position: 'absolute'},
});
