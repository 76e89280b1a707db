import type {Database, SqlStatement} from '../device/database';
import type {Analysis, DerivedData} from '../domain/analysis/analysis';
import type {
  BestEffort,
  RankedEffort,
  SeasonEffort,
} from '../domain/analysis/bestEfforts';
import {createRowsDelete} from './activityRows';
import {createInsert, createUpsert} from './sql';

/** About 1 m in a coordinate. Further digits would only take up storage. */
const FRACTION_DIGITS = 5;

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number'
    ? Number(value.toFixed(FRACTION_DIGITS))
    : value;
}

/** Replaces the analysis and the best efforts of an activity. */
export function listAnalysisStatements(
  activityId: string,
  {analysis, bestEfforts}: DerivedData,
): SqlStatement[] {
  return [
    createUpsert('analyses', {
      activityId,
      analysis: JSON.stringify(analysis, roundNumber),
    }),
    createRowsDelete('bestEfforts', activityId),
    ...bestEfforts.map(effort =>
      createInsert('bestEfforts', {activityId, ...effort}),
    ),
  ];
}

export class AnalysisRepository {
  constructor(private readonly database: Database) {}

  /** Absent from Save until the analysis has been calculated. */
  async findAnalysis(activityId: string): Promise<Analysis | undefined> {
    const [row] = await this.database.execute<{analysis: string}>(
      'SELECT analysis FROM analyses WHERE activityId = ?',
      [activityId],
    );
    return row && JSON.parse(row.analysis);
  }

  saveAnalysis(activityId: string, derivedData: DerivedData): Promise<void> {
    return this.database.executeBatch(
      listAnalysisStatements(activityId, derivedData),
    );
  }

  async listUnanalyzedActivityIds(): Promise<string[]> {
    const rows = await this.database.execute<{id: string}>(
      `SELECT id FROM activities
       WHERE state = 'saved' AND id NOT IN (SELECT activityId FROM analyses)
       ORDER BY startedAt DESC`,
    );
    return rows.map(({id}) => id);
  }

  /** Ranks on each read, so that a record passes on when its activity is trimmed or deleted. */
  async listBestEfforts(activityId: string): Promise<RankedEffort[]> {
    const rows = await this.database.execute<BestEffort & {isRecord: number}>(
      `SELECT kind, span, value, activityId = (
         SELECT activityId FROM bestEfforts JOIN activities ON id = activityId
         WHERE kind = effort.kind AND span = effort.span
         ORDER BY value DESC, startedAt LIMIT 1
       ) AS isRecord
       FROM bestEfforts AS effort WHERE activityId = ? ORDER BY kind, span`,
      [activityId],
    );
    return rows.map(row => ({...row, isRecord: row.isRecord === 1}));
  }

  listSeasonEfforts(): Promise<SeasonEffort[]> {
    // With max(), SQLite takes `activityId` from the row that has the maximum.
    return this.database.execute<SeasonEffort>(
      `SELECT CAST(substr(localDate, 1, 4) AS INTEGER) AS year,
         kind, span, max(value) AS value, activityId
       FROM bestEfforts JOIN activities ON id = activityId
       GROUP BY year, kind, span ORDER BY span, year`,
    );
  }
}
