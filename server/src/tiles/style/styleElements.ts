// Builders for Mapnik's XML. Sizes are in points.
import escape from 'lodash/escape';
import type {LayerName} from '../mapLayers';
import type {Palette} from './palettes';

export type Attributes = Record<string, string | number | boolean>;

/** A style is built for one theme and one zoom. */
export interface StyleContext {
  palette: Palette;
  zoom: number;
}

/** One drawing pass over a layer's features. */
export interface StylePass {
  layer: LayerName;
  minZoom?: number;
  /** All features by default. */
  kind?: string;
  /** Skips areas that are smaller across, in points. */
  minSize?: number;
  symbolizer: string;
}

export function createElement(
  name: string,
  attributes: Attributes,
  ...children: string[]
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${escape(String(value))}"`)
    .join('');
  return `<${name}${attributeText}>${children.join('')}</${name}>`;
}

export function createFill(color: string): string {
  // A gamma below 1 hides the seam between adjacent polygons.
  return createElement('PolygonSymbolizer', {
    fill: color,
    gamma: 0.7,
    clip: true,
  });
}

export function createStroke(
  color: string,
  width: number,
  dashes?: number[],
): string {
  return createElement('LineSymbolizer', {
    stroke: color,
    'stroke-width': width.toFixed(2),
    'stroke-linejoin': 'round',
    ...(dashes
      ? {'stroke-dasharray': dashes.join()}
      : {'stroke-linecap': 'round'}),
  });
}

const REFERENCE_ZOOM = 15;
const WIDTH_FACTOR_PER_ZOOM = 1.42;

/** Converts a width at zoom 15 to `zoom`. */
export function scaleWidth(width: number, zoom: number): number {
  return width * WIDTH_FACTOR_PER_ZOOM ** (zoom - REFERENCE_ZOOM);
}
