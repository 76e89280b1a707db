import {formatTileKey, getTileAt} from './tile';
import {listTileImages, listVisibleTiles} from './visibleTiles';

const FRAME = {width: 200, height: 200, focus: {x: 100, y: 100}};

const listKeys = viewport =>
  listVisibleTiles({...viewport, headingDeg: 0}, FRAME).map(formatTileKey);

function listUris(tile, maxZoom) {
  const locateTile = other =>
    other.zoom <= maxZoom ? formatTileKey(other) : undefined;
  return listTileImages([tile], locateTile).map(image => image.uri);
}

it('finds the tile of Berlin', () => {
  expect(getTileAt({lat: 52.52, lon: 13.405}, 10)).toEqual({
    zoom: 10,
    x: 550,
    y: 335,
  });
});

it('lists the four tiles around a tile corner', () => {
  expect(listKeys({x: 0.5, y: 0.5, zoom: 4})).toEqual([
    '4/7/7',
    '4/7/8',
    '4/8/7',
    '4/8/8',
  ]);
});

it('wraps tiles at the antimeridian', () => {
  expect(listKeys({x: 1, y: 0.5, zoom: 4})).toEqual([
    '4/15/7',
    '4/15/8',
    '4/0/7',
    '4/0/8',
  ]);
});

it('draws the parent under a tile', () => {
  expect(listUris({zoom: 12, x: 9, y: 6}, 16)).toEqual(['11/4/3', '12/9/6']);
});

it('enlarges the nearest ancestor of a missing tile', () => {
  expect(listUris({zoom: 19, x: 83, y: 47}, 16).at(-1)).toBe('16/10/5');
});

it('leaves the grid where the nearest ancestor is seven levels up', () => {
  expect(listUris({zoom: 16, x: 83, y: 47}, 9)).toEqual([]);
});
