import type {PlaceKind} from '../../../../contract/geo';
import type {LayerName} from '../mapLayers';
import {
  type Attributes,
  type StyleContext,
  type StylePass,
  createElement,
} from './styleElements';

/** Poppins has no Greek, Cyrillic, Hebrew or Arabic letters. */
export const FONT_SETS = {
  medium: ['Poppins Medium', 'DejaVu Sans Book'],
  semiBold: ['Poppins SemiBold', 'DejaVu Sans Bold'],
};

interface LabelClass {
  minZoom: number;
  size: number;
  color: 'placeText' | 'streetText' | 'terrainText' | 'waterText';
  font?: keyof typeof FONT_SETS;
}

/** An earlier label displaces a later one. */
const POINT_LABELS: (LabelClass & {kind: PlaceKind; symbol?: string})[] = [
  {kind: 'city', minZoom: 6, size: 15, color: 'placeText', font: 'semiBold'},
  {kind: 'town', minZoom: 8, size: 13, color: 'placeText', font: 'semiBold'},
  {
    kind: 'village',
    minZoom: 11,
    size: 11,
    color: 'placeText',
    font: 'semiBold',
  },
  {kind: 'pass', minZoom: 12, size: 9.5, color: 'terrainText', symbol: '●'},
  {kind: 'locality', minZoom: 13, size: 10, color: 'streetText'},
  {kind: 'peak', minZoom: 13, size: 9, color: 'terrainText', symbol: '▲'},
  {kind: 'station', minZoom: 15, size: 9, color: 'streetText', symbol: '■'},
  {kind: 'bikeShop', minZoom: 16, size: 9, color: 'waterText', symbol: '●'},
  {kind: 'park', minZoom: 16, size: 9, color: 'terrainText'},
];

const LAKE_LABELS: (LabelClass & {layer: LayerName})[] = [
  {layer: 'largeWater', minZoom: 11, size: 10, color: 'waterText'},
  {layer: 'smallWater', minZoom: 15, size: 9, color: 'waterText'},
];

const LINE_LABELS: (LabelClass & {layer: LayerName})[] = [
  {layer: 'mainRoads', minZoom: 14, size: 9.5, color: 'streetText'},
  {layer: 'rivers', minZoom: 14, size: 9, color: 'waterText'},
  {layer: 'streets', minZoom: 15, size: 8.5, color: 'streetText'},
  {layer: 'paths', minZoom: 15, size: 8.5, color: 'terrainText'},
];

export function listLabelPasses({palette, zoom}: StyleContext): StylePass[] {
  const createText = (
    label: LabelClass,
    placement: Attributes,
    expression = '[name]',
  ): string =>
    createElement(
      'TextSymbolizer',
      {
        'fontset-name': label.font ?? 'medium',
        size: label.size + (zoom >= 16 ? 1 : 0),
        fill: palette[label.color],
        'halo-fill': palette.halo,
        'halo-radius': 1.3,
        ...placement,
      },
      expression,
    );
  const wrapping = {
    'wrap-width': 80,
    'wrap-before': true,
    'line-spacing': -4,
    margin: 8,
  };

  return [
    ...POINT_LABELS.map(({kind, symbol, ...label}): StylePass => ({
      layer: 'labels',
      kind,
      minZoom: label.minZoom,
      // The blank first line centers the symbol on the position.
      symbolizer: symbol
        ? createText(label, {'line-spacing': -3}, `' \\n${symbol}\\n' + [name]`)
        : createText(label, wrapping),
    })),
    ...LAKE_LABELS.map(label => ({
      ...label,
      minSize: 70,
      symbolizer: createText(label, {
        ...wrapping,
        placement: 'interior',
        'halo-radius': 0,
      }),
    })),
    ...LINE_LABELS.map(label => ({
      ...label,
      symbolizer: createText(label, {
        placement: 'line',
        spacing: 240,
        'repeat-distance': 160,
        'max-char-angle-delta': 25,
        'avoid-edges': true,
        margin: 3,
      }),
    })),
  ];
}
