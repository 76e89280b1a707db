import sumBy from 'lodash/sumBy';
import simplify from 'simplify-js';
import {downsampleEvenly} from '../downsample';
import type {GeoPoint} from '../geo/point';
import {type PlanePoint, projectPoint} from '../geo/projection';
import {getPathIndex, type PathChunk} from './pathIndex';
import {
  convertToScreen,
  getWorldSize,
  type MapFrame,
  type Viewport,
} from './viewport';

/** How far content is drawn beyond the frame, in screen points. */
export const OVERSCAN = 96;
export const MAX_DRAWN_POINT_COUNT = 3000;
const SIMPLIFY_TOLERANCE = 0.5;

function isChunkVisible(
  chunk: PathChunk,
  viewport: Viewport,
  frame: MapFrame,
): boolean {
  const {x, y} = convertToScreen(chunk.center, viewport, frame);
  const margin = OVERSCAN + chunk.radius * getWorldSize(viewport.zoom);
  return (
    x > -margin &&
    x < frame.width + margin &&
    y > -margin &&
    y < frame.height + margin
  );
}

/** Returns the visible parts of a line in screen coordinates, without the detail that cannot be seen. */
export function listVisibleSubpaths(
  points: readonly GeoPoint[],
  viewport: Viewport,
  frame: MapFrame,
): (readonly PlanePoint[])[] {
  const subpaths: PlanePoint[][] = [];
  let isPreviousVisible = false;
  for (const chunk of getPathIndex(points).chunks) {
    const isVisible = isChunkVisible(chunk, viewport, frame);
    if (isVisible && !isPreviousVisible) {
      subpaths.push([]);
    }
    if (isVisible) {
      const diameter = 2 * chunk.radius * getWorldSize(viewport.zoom);
      subpaths[subpaths.length - 1].push(
        ...downsampleEvenly(chunk.points, 2 + Math.floor(diameter)).map(point =>
          convertToScreen(projectPoint(point), viewport, frame),
        ),
      );
    }
    isPreviousVisible = isVisible;
  }
  return limitPointCount(
    subpaths.map(subpath => simplify(subpath, SIMPLIFY_TOLERANCE)),
  );
}

function limitPointCount(subpaths: PlanePoint[][]): (readonly PlanePoint[])[] {
  const fraction = MAX_DRAWN_POINT_COUNT / sumBy(subpaths, 'length');
  return subpaths.map(subpath =>
    downsampleEvenly(
      subpath,
      Math.max(2, Math.floor(subpath.length * fraction)),
    ),
  );
}
