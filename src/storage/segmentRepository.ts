import type {Segment} from '../../contract/segments';
import type {Database} from '../device/database';
import type {GeoPoint} from '../domain/geo/point';
import {mergeServiceTimes} from '../domain/segments/effort';
import type {CachedSegment} from '../domain/segments/segment';
import {createUpsert} from './sql';

const PAGE_SIZE = 200;
const MAX_COMMUNITY_SEGMENT_COUNT = 5000;

export type SegmentStart = Pick<Segment, 'id' | 'source'> & GeoPoint;

interface SegmentRow {
  sequence: number;
  segment: string;
  best: string | null;
  recent: string | null;
}

interface CacheUpdate {
  segments: Segment[];
  removedIds: string[];
  /** These are never evicted. */
  starredIds: readonly string[];
  timeMs: number;
}

function createEffortQuery(order: string): string {
  return `SELECT json_object('elapsedS', elapsedS, 'startMs', startMs, 'splitsS', json(splitsS))
    FROM segmentEfforts WHERE segmentId = segments.id ORDER BY ${order} LIMIT 1`;
}

const SEGMENT_QUERY = `SELECT sequence, segment,
  (${createEffortQuery('elapsedS, startMs')}) AS best,
  (${createEffortQuery('startMs DESC')}) AS recent FROM segments`;

function parseSegmentRow(row: SegmentRow): CachedSegment {
  const segment: Segment = JSON.parse(row.segment);
  const best = row.best ? JSON.parse(row.best) : undefined;
  const recent = row.recent ? JSON.parse(row.recent) : undefined;
  // Immer does not traverse a frozen object, which spares it every split.
  return Object.freeze({
    ...segment,
    ...mergeServiceTimes({best, recent}, recent?.startMs, segment),
    sequence: row.sequence,
  });
}

/** The cache of the server's segments. */
export class SegmentRepository {
  constructor(private readonly database: Database) {}

  /** Ascends by `sequence`. It reads in pages, so that parsing never blocks the UI. */
  async listSegments(): Promise<CachedSegment[]> {
    const segments: CachedSegment[] = [];
    let rows;
    do {
      rows = await this.database.execute<SegmentRow>(
        `${SEGMENT_QUERY} WHERE sequence > ? ORDER BY sequence LIMIT ?`,
        [segments.at(-1)?.sequence ?? 0, PAGE_SIZE],
      );
      segments.push(...rows.map(parseSegmentRow));
    } while (rows.length === PAGE_SIZE);
    return segments;
  }

  async findSegment(segmentId: string): Promise<CachedSegment | undefined> {
    const [row] = await this.database.execute<SegmentRow>(
      `${SEGMENT_QUERY} WHERE id = ?`,
      [segmentId],
    );
    return row && parseSegmentRow(row);
  }

  listStarts(): Promise<SegmentStart[]> {
    return this.database.execute<SegmentStart>(
      'SELECT id, source, lat, lon FROM segments',
    );
  }

  /** Past the size limit, it evicts the community segments that were fetched longest ago. */
  updateCache({
    segments,
    removedIds,
    starredIds,
    timeMs,
  }: CacheUpdate): Promise<void> {
    return this.database.executeBatch([
      ...segments.map(segment =>
        createUpsert('segments', {
          id: segment.id,
          source: segment.source,
          lat: segment.start.lat,
          lon: segment.start.lon,
          fetchedAtMs: timeMs,
          segment: JSON.stringify(segment),
        }),
      ),
      {
        sql: 'DELETE FROM segments WHERE id IN (SELECT value FROM json_each(?))',
        parameters: [JSON.stringify(removedIds)],
      },
      {
        sql: `DELETE FROM segments WHERE id IN (
          SELECT id FROM segments
          WHERE source = 'community' AND id NOT IN (SELECT value FROM json_each(?))
          ORDER BY fetchedAtMs DESC LIMIT -1 OFFSET ${MAX_COMMUNITY_SEGMENT_COUNT})`,
        parameters: [JSON.stringify(starredIds)],
      },
    ]);
  }
}
