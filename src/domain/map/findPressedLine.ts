import minBy from 'lodash/minBy';
import type {GeoPoint} from '../geo/point';
import {projectOntoSegment} from '../geo/projectOntoSegment';
import type {PlanePoint} from '../geo/projection';
import type {MapFrame, Viewport} from './viewport';
import {listVisibleSubpaths} from './visiblePath';

const PRESS_RADIUS = 22;

/** Returns the line nearest to `screenPoint`, if one is within half a touch target. */
export function findPressedLine<Line extends {points: readonly GeoPoint[]}>(
  lines: readonly Line[],
  screenPoint: PlanePoint,
  {viewport, frame}: {viewport: Viewport; frame: MapFrame},
): Line | undefined {
  const candidates = lines.flatMap(line =>
    listVisibleSubpaths(line.points, viewport, frame).flatMap(subpath =>
      subpath.slice(1).map((point, index) => ({
        line,
        ...projectOntoSegment(screenPoint, subpath[index], point),
      })),
    ),
  );
  const nearest = minBy(candidates, 'distance');
  return nearest && nearest.distance <= PRESS_RADIUS ? nearest.line : undefined;
}
