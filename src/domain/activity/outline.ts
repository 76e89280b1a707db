import {downsampleEvenly} from '../downsample';
import {hasPosition} from '../geo/point';
import {encodePolyline} from '../geo/polyline';
import type {Sample} from './activity';

export const OUTLINE_POINT_COUNT = 200;

/** Returns the encoded track that thumbnails draw. */
export function createOutline(samples: readonly Sample[]): string {
  return encodePolyline(
    downsampleEvenly(samples.filter(hasPosition), OUTLINE_POINT_COUNT),
  );
}
