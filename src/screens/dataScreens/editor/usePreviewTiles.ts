import {selectTileConditions} from '../../../core/selectors/dataScreens';
import type {
  DataScreen,
  MetricTile,
} from '../../../domain/dataScreens/dataScreen';
import {resolveTiles} from '../../../domain/dataScreens/resolveTiles';
import {useAppSelector} from '../../../hooks/useStore';

/**
 * Returns the tiles as a recording would show them with the current sport and sensors. A tile
 * that it would leave out stays, so that it can be edited.
 */
export function usePreviewTiles({tiles, sports}: DataScreen): MetricTile[] {
  const {sport, sources} = useAppSelector(selectTileConditions);
  const resolvedTiles = resolveTiles(tiles, {
    sport: sports.includes(sport) ? sport : sports[0],
    sources,
  });
  return tiles.map(
    (tile, index) =>
      resolvedTiles.find(({storedIndex}) => storedIndex === index) ?? tile,
  );
}
