import isNull from 'lodash/isNull';
import omitBy from 'lodash/omitBy';
import {
  NEARBY_RADIUS_M,
  type NearbyQuery,
  type NearbySegmentsResponse,
  type Segment,
  type SegmentChanges,
} from '../../../contract/segments';
import type {Queryable} from '../database/runTransaction';
import {createRuler} from '../region/geometry';
import type {MeasuredDraft} from './measureSegment';

const MAX_NEARBY_COUNT = 200;
const EARTH_RADIUS_M = 6_371_000;
/** Covers the difference between distances in the projection and on the ellipsoid. */
const COMPLETE_RADIUS_FRACTION = 0.97;

// In every statement, $1 is the id of the requesting account.
const COLUMNS = `id, name, sport, visibility, polyline,
  elevations_m AS "elevationsM", distance_m AS "distanceM",
  json_build_object('lat', start_lat, 'lon', start_lon) AS start,
  pb_s AS "pbS", recent_s AS "recentS", recent_changed_at AS "recentChangedAt",
  CASE WHEN account_id <> $1 THEN 'community'
       WHEN service_id IS NULL THEN 'own' ELSE 'service' END AS source`;
const OWN_CONDITION = 'account_id = $1 AND service_id IS NULL';

/** The segments as one account may see and change them. */
export class SegmentRepository {
  constructor(
    private readonly database: Queryable,
    private readonly accountId: string,
  ) {}

  /** Returns the nearest start first. */
  async findNearbySegments({
    lat,
    lon,
  }: NearbyQuery): Promise<NearbySegmentsResponse> {
    const parallelRadiusM = EARTH_RADIUS_M * Math.cos((lat * Math.PI) / 180);
    const segments = await this.querySegments(
      `SELECT ${COLUMNS} FROM segments
       WHERE start_point <@ circle(project_position($2, $3), $4)
         AND (visibility = 'public' OR account_id = $1)
       ORDER BY start_point <-> project_position($2, $3) LIMIT $5`,
      [lat, lon, NEARBY_RADIUS_M / parallelRadiusM, MAX_NEARBY_COUNT],
    );
    const cutoff = segments.at(MAX_NEARBY_COUNT - 1)?.start;
    const radiusM = cutoff
      ? createRuler([lon, lat]).distance([lon, lat], [cutoff.lon, cutoff.lat])
      : NEARBY_RADIUS_M;
    return {segments, completeRadiusM: COMPLETE_RADIUS_FRACTION * radiusM};
  }

  /** Returns the created and the imported segments. */
  listAccountSegments(): Promise<Segment[]> {
    return this.querySegments(
      `SELECT ${COLUMNS} FROM segments WHERE account_id = $1 ORDER BY name`,
    );
  }

  async countOwnSegments(): Promise<number> {
    const {rows} = await this.database.query<{count: number}>(
      `SELECT count(*)::integer FROM segments WHERE ${OWN_CONDITION}`,
      [this.accountId],
    );
    return rows[0].count;
  }

  async insertSegment(draft: MeasuredDraft): Promise<Segment> {
    const {name, sport, visibility, polyline, distanceM, start} = draft;
    const elevations = JSON.stringify(draft.elevationsM);
    const [segment] = await this.querySegments(
      `INSERT INTO segments (account_id, name, sport, visibility, polyline,
         elevations_m, distance_m, start_lat, start_lon)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${COLUMNS}`,
      [
        name,
        sport,
        visibility,
        polyline,
        elevations,
        distanceM,
        start.lat,
        start.lon,
      ],
    );
    return segment;
  }

  /** Absent unless the account created the segment. */
  async updateSegment(
    segmentId: string,
    {name, visibility}: SegmentChanges,
  ): Promise<Segment | undefined> {
    const [segment] = await this.querySegments(
      `UPDATE segments
       SET name = coalesce($3, name), visibility = coalesce($4, visibility)
       WHERE ${OWN_CONDITION} AND id = $2 RETURNING ${COLUMNS}`,
      [segmentId, name, visibility],
    );
    return segment;
  }

  /** Absent unless the account created the segment. */
  async deleteSegment(segmentId: string): Promise<Segment | undefined> {
    const [segment] = await this.querySegments(
      `DELETE FROM segments WHERE ${OWN_CONDITION} AND id = $2 RETURNING ${COLUMNS}`,
      [segmentId],
    );
    return segment;
  }

  private async querySegments(
    sql: string,
    parameters: unknown[] = [],
  ): Promise<Segment[]> {
    const {rows} = await this.database.query(sql, [
      this.accountId,
      ...parameters,
    ]);
    return rows.map(row => omitBy(row, isNull) as Segment);
  }
}
