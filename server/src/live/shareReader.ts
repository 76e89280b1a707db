import polyline from '@mapbox/polyline';
import {
  type LivePoint,
  pickSharedValues,
  SHARE_LIFETIME_MS,
  type ShareSettings,
  type TrackPosition,
  type ViewerUpdate,
} from '../../../contract/live';
import type {ServerDependencies} from '../dependencies';

/** $3 and $4 are the revision and the latest time that the viewer already has. */
const READ_SHARE = `
  SELECT settings, revision, latest_point AS "latestPoint", expires_at AS "expiresAt",
    CASE WHEN revision = $3 THEN '{}' ELSE route END AS route,
    ARRAY(
      SELECT json_build_array(time_ms, lat, lon) FROM live_points
      WHERE token_hash = $1 AND time_ms > CASE WHEN revision = $3 THEN $4::bigint ELSE -1 END
        AND lat IS NOT NULL AND lon IS NOT NULL
      ORDER BY time_ms
    ) AS track
  FROM live_shares WHERE token_hash = $1 AND expires_at > $2`;

interface ShareRow {
  settings: Omit<ShareSettings, 'route'>;
  revision: number;
  latestPoint: LivePoint | null;
  expiresAt: Date;
  route: string[];
  track: TrackPosition[];
}

/** Everything that a viewer receives passes through here. */
function pickVisibleData(
  {settings, latestPoint, expiresAt, route, track}: ShareRow,
  timeMs: number,
): Omit<ViewerUpdate, 'isSnapshot'> {
  const {fields = [], isActive = true, trackStartMs = 0, ...format} = settings;
  if (!isActive) {
    return {isActive, fields: [], track: [], route: []};
  }
  return {
    ...format,
    isActive,
    fields,
    track: fields.includes('position')
      ? track.filter(([pointTimeMs]) => pointTimeMs >= trackStartMs)
      : [],
    route: fields.includes('route')
      ? route.map(section => polyline.decode(section))
      : [],
    ...(latestPoint && {
      latestPoint: {
        ...pickSharedValues(
          latestPoint,
          latestPoint.timeMs >= trackStartMs ? fields : [],
        ),
        ageMs: timeMs + SHARE_LIFETIME_MS - expiresAt.getTime(),
      },
    }),
  };
}

/** Reads one share for one viewer. */
export class ShareReader {
  private revision = -1;
  private latestTimeMs = -1;

  constructor(
    private readonly dependencies: ServerDependencies,
    readonly tokenHash: Buffer,
  ) {}

  /** Revoked, expired and unknown tokens are indistinguishable. */
  async hasEnded(): Promise<boolean> {
    const {clock, database} = this.dependencies;
    const {rowCount} = await database.query(
      'SELECT FROM live_shares WHERE token_hash = $1 AND expires_at > $2',
      [this.tokenHash, new Date(clock.getTimeMs())],
    );
    return rowCount === 0;
  }

  /** Returns the changes since the previous call, or undefined if the share has ended. */
  async readUpdate(): Promise<ViewerUpdate | undefined> {
    const timeMs = this.dependencies.clock.getTimeMs();
    const {rows} = await this.dependencies.database.query<ShareRow>(
      {name: 'readLiveShare', text: READ_SHARE},
      [this.tokenHash, new Date(timeMs), this.revision, this.latestTimeMs],
    );
    const row = rows.at(0);
    if (row === undefined) {
      return undefined;
    }
    const isSnapshot = row.revision !== this.revision;
    this.revision = row.revision;
    this.latestTimeMs = row.latestPoint?.timeMs ?? -1;
    return {isSnapshot, ...pickVisibleData(row, timeMs)};
  }
}
