import type {Clock} from '../device/clock';
import type {Database, SqlStatement} from '../device/database';
import {runTask, type TaskOptions} from '../device/runTask';
import type {RouteCues} from '../domain/routes/analyzeRoute';
import type {Route, RouteSummary} from '../domain/routes/route';
import {POINT_BATCH_SIZE, type RoutePath} from '../domain/routes/routePath';
import type {Task} from '../domain/task';
import {convertRow, createInsert} from './sql';

/** Parsing this many chunks blocks for about one frame. */
const CHUNKS_PER_QUERY = 10;

function* createRouteInserts(route: Route): Task<SqlStatement[]> {
  const {points, distancesM, plan, climbs, cues, profile, ...columns} = route;
  const statements = [
    createInsert('routes', {
      ...columns,
      plan: plan && JSON.stringify(plan),
      climbs: JSON.stringify(climbs),
      cues: JSON.stringify(cues),
      profile: JSON.stringify(profile),
    }),
  ];
  for (let start = 0; start < points.length; start += POINT_BATCH_SIZE) {
    yield start / points.length;
    const chunk: RoutePath = {
      points: points.slice(start, start + POINT_BATCH_SIZE),
      distancesM: distancesM.slice(start, start + POINT_BATCH_SIZE),
    };
    statements.push(
      createInsert('routeChunks', {
        routeId: route.id,
        startIndex: start,
        path: JSON.stringify(chunk),
      }),
    );
  }
  return statements;
}

/** Points are stored in chunks, so that a long route never blocks the UI while it is converted. */
export class RouteRepository {
  constructor(private readonly database: Database) {}

  /** Returns the newest route first. */
  async listRoutes(): Promise<RouteSummary[]> {
    const rows = await this.database.execute(
      `SELECT id, name, source, createdAt, distanceM, ascentM, outline
       FROM routes ORDER BY createdAt DESC, rowid DESC`,
    );
    return rows.map(row => convertRow<RouteSummary>(row));
  }

  /** Straight lines between taps follow no road, so those routes are left out. */
  async listRouteIdsAwaitingCues(): Promise<string[]> {
    const rows = await this.database.execute<{id: string}>(
      `SELECT id FROM routes
       WHERE cueSource = 'geometry' AND (plan IS NULL OR plan ->> 'isSnapped')
       ORDER BY rowid DESC`,
    );
    return rows.map(({id}) => id);
  }

  async findRoute(routeId: string): Promise<Route | undefined> {
    const path = await this.readPath(routeId);
    // Read last, so that a route deleted meanwhile is absent instead of partial.
    const [row] = await this.database.execute(
      'SELECT * FROM routes WHERE id = ?',
      [routeId],
    );
    return (
      row && {
        ...convertRow<Route>(row),
        ...path,
        plan: row.plan === null ? undefined : JSON.parse(row.plan as string),
        climbs: JSON.parse(row.climbs as string),
        cues: JSON.parse(row.cues as string),
        profile: JSON.parse(row.profile as string),
      }
    );
  }

  async insertRoute(
    route: Route,
    clock: Clock,
    options?: TaskOptions,
  ): Promise<void> {
    const statements = await runTask(createRouteInserts(route), clock, options);
    await this.database.executeBatch(statements);
  }

  renameRoute(routeId: string, name: string): Promise<void> {
    return this.database.executeBatch([
      {
        sql: 'UPDATE routes SET name = ? WHERE id = ?',
        parameters: [name, routeId],
      },
    ]);
  }

  replaceCues(routeId: string, {cues, cueSource}: RouteCues): Promise<void> {
    return this.database.executeBatch([
      {
        sql: 'UPDATE routes SET cues = ?, cueSource = ? WHERE id = ?',
        parameters: [JSON.stringify(cues), cueSource, routeId],
      },
    ]);
  }

  deleteRoute(routeId: string): Promise<void> {
    return this.database.executeBatch([
      {sql: 'DELETE FROM routes WHERE id = ?', parameters: [routeId]},
    ]);
  }

  private async readPath(routeId: string): Promise<RoutePath> {
    const path: RoutePath = {points: [], distancesM: []};
    let chunks;
    do {
      chunks = await this.listChunks(routeId, path.points.length);
      for (const {points, distancesM} of chunks) {
        path.points.push(...points);
        path.distancesM.push(...distancesM);
      }
    } while (chunks.length === CHUNKS_PER_QUERY);
    return path;
  }

  private async listChunks(
    routeId: string,
    startIndex: number,
  ): Promise<RoutePath[]> {
    const rows = await this.database.execute<{path: string}>(
      `SELECT path FROM routeChunks WHERE routeId = ? AND startIndex >= ?
       ORDER BY startIndex LIMIT ?`,
      [routeId, startIndex, CHUNKS_PER_QUERY],
    );
    return rows.map(({path}) => JSON.parse(path));
  }
}
