import {promisify} from 'node:util';
import memoize from 'lodash/memoize';
import type {MapTheme, TileAddress} from '../../../contract/tiles';
import {type MapnikPalette, type MapnikView, loadMapnik} from './mapnik';
import {MAX_HILLSHADE_ZOOM} from './style/createMapStyle';
import {PALETTES} from './style/palettes';

/** An opaque PNG with a palette of up to 128 colors. */
const TILE_FORMAT = 'png8:t=0:c=128';
/** The partial ones occur along antialiased edges. */
const OPACITIES = [0.25, 0.5, 0.75, 1];

/** Ignores the alpha of `#RRGGBBAA`. */
function parseRgb(color: string): number[] {
  return [...Buffer.from(color.slice(1, 7), 'hex')];
}

function blendRgb(
  color: string,
  background: string,
  opacity: number,
): number[] {
  const backgroundRgb = parseRgb(background);
  return parseRgb(color).map((value, channel) =>
    Math.round(opacity * value + (1 - opacity) * backgroundRgb[channel]),
  );
}

const getThemePalette = memoize((theme: MapTheme): MapnikPalette => {
  const {hillshadeOpacity, ...colors} = PALETTES[theme];
  const rgbValues = Object.values(colors).flatMap(color =>
    OPACITIES.flatMap(opacity => blendRgb(color, colors.ground, opacity)),
  );
  return new (loadMapnik().Palette)(Buffer.from(rgbValues), 'rgb');
});

/** Deriving a palette from the pixels doubles the encoding time, and only shaded tiles need it. */
export function encodeTile(
  view: MapnikView,
  {theme, zoom}: TileAddress,
): Promise<Buffer> {
  const options =
    zoom > MAX_HILLSHADE_ZOOM ? {palette: getThemePalette(theme)} : {};
  // A view's encodeSync would encode the whole image.
  return promisify(view.encode).call(view, TILE_FORMAT, options);
}
