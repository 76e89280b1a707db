import {METRIC_CATALOG} from '../../domain/metrics/catalog';
import {GRAPHIC_TILES} from './graphicTiles';

it('has exactly one component per graphical metric', () => {
  const graphicKeys = METRIC_CATALOG.filter(({graphic}) => graphic).map(
    ({key}) => key,
  );

  expect(Object.keys(GRAPHIC_TILES).sort()).toEqual(graphicKeys.sort());
});
