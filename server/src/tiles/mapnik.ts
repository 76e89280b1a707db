// The package has no type declarations. These cover what the server uses.
import path from 'node:path';
import memoize from 'lodash/memoize';
import type {BoundingBox} from '../../../contract/geo';
import {loadEngine} from '../region/loadEngine';

const FONT_DIRECTORY = path.join(__dirname, '../../../assets/fonts');

export interface MapnikFeature {
  attributes(): Record<string, string | null>;
  extent(): BoundingBox;
  geometry(): {toJSON(): string};
}

export type MapnikPalette = object;

export interface MapnikView {
  encode(
    format: string,
    options: {palette?: MapnikPalette},
    callback: (error: Error | null, content: Buffer) => void,
  ): void;
}

export interface MapnikImage extends MapnikView {
  encodeSync(format: string): Buffer;
  view(x: number, y: number, width: number, height: number): MapnikView;
}

export interface MapnikMap {
  extent: BoundingBox;
  fromStringSync(xml: string, options: {base: string; strict: boolean}): void;
  render(
    image: MapnikImage,
    options: {scale: number},
    callback: (error: Error | null) => void,
  ): void;
}

interface Mapnik {
  Datasource: new (options: Record<string, string | number>) => {
    featureset(): {next(): MapnikFeature | undefined} | undefined;
  };
  Image: {
    new (width: number, height: number): MapnikImage;
    fromBufferSync(width: number, height: number, rgba: Buffer): MapnikImage;
  };
  Map: new (width: number, height: number) => MapnikMap;
  Palette: new (colors: Buffer, type: 'rgb') => MapnikPalette;
  register_default_fonts(): void;
  register_default_input_plugins(): void;
  register_fonts(directory: string): void;
  settings: {paths: {mapnik_index: string}};
}

export const loadMapnik = memoize((): Mapnik => {
  const mapnik = loadEngine<Mapnik>('@mapnik/mapnik');
  mapnik.register_default_input_plugins();
  mapnik.register_default_fonts();
  mapnik.register_fonts(FONT_DIRECTORY);
  return mapnik;
});
