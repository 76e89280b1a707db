import {
  addTile,
  moveTile,
  setLayout,
  setTileMetric,
  setTileSize,
} from './editTiles';

const SCREEN = {
  id: 'custom',
  layout: 'twoColumns',
  tiles: [
    {metricKey: 'speed', size: 'l'},
    {metricKey: 'power', size: 'm', fallbackKeys: ['avgSpeed']},
    {metricKey: 'distance', size: 'm'},
  ],
};

it('resizes the tiles below large for three columns', () => {
  expect(setLayout(SCREEN, 'threeColumns').tiles.map(({size}) => size)).toEqual(
    ['l', 's', 's'],
  );
});

it('switches to the mixed layout for a small tile among two columns', () => {
  expect(setTileSize(SCREEN, 2, 's').layout).toBe('mixed');
});

it('keeps the layout when a tile becomes large', () => {
  expect(setTileSize(SCREEN, 2, 'l').layout).toBe('twoColumns');
});

it('drops the fallbacks when a metric is chosen', () => {
  expect(setTileMetric(SCREEN, 1, 'power').tiles[1]).toEqual({
    metricKey: 'power',
    size: 'm',
  });
});

it('shifts the other tiles when one moves', () => {
  expect(moveTile(SCREEN, 0, 2).tiles.map(({metricKey}) => metricKey)).toEqual([
    'power',
    'distance',
    'speed',
  ]);
});

it.each([
  ['custom', 24],
  ['interval', 6],
])('adds no tile to a full %s screen', (id, tileCount) => {
  const [tile] = SCREEN.tiles;
  const screen = {...SCREEN, id, tiles: Array(tileCount).fill(tile)};

  expect(addTile(screen, tile).tiles).toHaveLength(tileCount);
});
