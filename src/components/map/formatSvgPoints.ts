import type {PlanePoint} from '../../domain/geo/projection';

export function formatSvgPoints(points: readonly PlanePoint[]): string {
  return points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
