import {downsampleEvenly} from '../downsample';
import {hasPosition} from '../geo/point';
import {encodePolyline} from '../geo/polyline';
import type {Sample} from './activity';

export const OUTLINE_POINT_COUNT = 200;

/** Returns the encoded track, by default with the detail that thumbnails need. */
export function createOutline(
  samples: readonly Sample[],
  maxPointCount = OUTLINE_POINT_COUNT,
): string {
  return encodePolyline(
    downsampleEvenly(samples.filter(hasPosition), maxPointCount),
  );
}
