import Flatbush from 'flatbush';
import type {Segment} from '../../../contract/segments';
import type {GeoPoint} from '../geo/point';
import {projectDistance, projectPoint} from '../geo/projection';

/** Finds segments by id, and by their start through an R-tree. */
export class SegmentIndex<Item extends Segment = Segment> {
  private readonly segmentsById: Map<string, Item>;
  /** Absent without segments, because Flatbush cannot be empty. */
  private readonly tree?: Flatbush;

  constructor(private readonly segments: readonly Item[]) {
    this.segmentsById = new Map(segments.map(segment => [segment.id, segment]));
    if (segments.length > 0) {
      this.tree = new Flatbush(segments.length);
      for (const {start} of segments) {
        const {x, y} = projectPoint(start);
        this.tree.add(x, y);
      }
      this.tree.finish();
    }
  }

  findSegment(segmentId: string): Item | undefined {
    return this.segmentsById.get(segmentId);
  }

  /** Returns the segments that start within `radiusM` of `point`, nearest first. */
  listNearbySegments(
    point: GeoPoint,
    radiusM: number,
    maxCount = Infinity,
  ): Item[] {
    const {x, y} = projectPoint(point);
    const radius = projectDistance(radiusM, point.lat);
    const indexes = this.tree?.neighbors(x, y, maxCount, radius) ?? [];
    return indexes.map(index => this.segments[index]);
  }
}
