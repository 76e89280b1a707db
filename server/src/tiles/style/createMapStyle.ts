import compact from 'lodash/compact';
import type {MapTheme} from '../../../../contract/tiles';
import {getLayerFileName, parseSquareDegree} from '../mapLayers';
import {FONT_SETS, listLabelPasses} from './labelStyle';
import {PALETTES} from './palettes';
import {listRoadPasses} from './roadStyle';
import {
  type StyleContext,
  type StylePass,
  createElement,
} from './styleElements';
import {listLandPasses, listWaterPasses} from './terrainStyle';

/** Increase it with any change to the style, so that cached tiles are rendered again. */
export const STYLE_VERSION = 1;

/** Labels this far outside the image are laid out too, so that they continue across its edge. */
const BUFFER_SIZE = 128;
/** Shading multiplies a tile's size, and the zooms above this one hold 94% of an offline area's tiles. */
export const MAX_HILLSHADE_ZOOM = 14;
const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 256;

interface LayerDefinition {
  datasource: Record<string, string>;
  rule: string;
}

function defineHillshade(
  fileName: string,
  {palette}: StyleContext,
): LayerDefinition {
  return {
    datasource: {
      type: 'raster',
      format: 'tiff',
      file: fileName,
      extent: parseSquareDegree(fileName).join(),
    },
    rule: createElement('RasterSymbolizer', {
      opacity: palette.hillshadeOpacity,
      scaling: 'bilinear',
    }),
  };
}

function definePass(
  {layer, kind, minSize, symbolizer}: StylePass,
  zoom: number,
): LayerDefinition {
  const conditions = compact([
    kind && `[kind] = '${kind}'`,
    minSize &&
      `[diagonalDeg] ge ${(minSize * DEGREES_PER_POINT_AT_ZOOM_0) / 2 ** zoom}`,
  ]);
  return {
    datasource: {type: 'geojson', file: getLayerFileName(layer)},
    rule:
      createElement('Filter', {}, conditions.join(' and ') || 'true') +
      symbolizer,
  };
}

function createLayer(
  {datasource, rule}: LayerDefinition,
  index: number,
): string {
  const name = `layer${index}`;
  const parameters = Object.entries(datasource).map(([key, value]) =>
    createElement('Parameter', {name: key}, value),
  );
  return (
    createElement('Style', {name}, createElement('Rule', {}, rule)) +
    createElement(
      'Layer',
      {name, srs: 'epsg:4326'},
      createElement('StyleName', {}, name),
      createElement('Datasource', {}, ...parameters),
    )
  );
}

function createFontSets(): string[] {
  return Object.entries(FONT_SETS).map(([name, faceNames]) =>
    createElement(
      'FontSet',
      {name},
      ...faceNames.map(face => createElement('Font', {'face-name': face})),
    ),
  );
}

/** Returns Mapnik XML for a region whose layer directory holds `fileNames`. */
export function createMapStyle(
  theme: MapTheme,
  zoom: number,
  fileNames: string[],
): string {
  const context = {palette: PALETTES[theme], zoom};
  const definePasses = (passes: StylePass[]): LayerDefinition[] =>
    passes
      .filter(
        ({layer, minZoom = 0}) =>
          zoom >= minZoom && fileNames.includes(getLayerFileName(layer)),
      )
      .map(pass => definePass(pass, zoom));
  const layers = [
    ...definePasses(listLandPasses(context)),
    ...fileNames
      .filter(name => name.endsWith('.tif') && zoom <= MAX_HILLSHADE_ZOOM)
      .map(name => defineHillshade(name, context)),
    ...definePasses(listWaterPasses(context)),
    ...definePasses(listRoadPasses(context)),
    ...definePasses(listLabelPasses(context)),
  ];
  return createElement(
    'Map',
    {
      srs: 'epsg:3857',
      'background-color': context.palette.ground,
      'buffer-size': BUFFER_SIZE,
    },
    ...createFontSets(),
    ...layers.map(createLayer),
  );
}
