import type {Database} from '../device/database';
import {createInsert} from './sql';

interface ItemKey {
  accountId: string;
  kind: string;
  activityId: string;
}

/** An absent field matches every item. */
export type ItemFilter = Partial<ItemKey>;

export interface OutgoingItem<Payload> {
  id: number;
  activityId: string;
  payload: Payload;
}

function createCondition(filter: ItemFilter): {
  condition: string;
  parameters: string[];
} {
  const entries = Object.entries(filter).filter(
    ([, value]) => value !== undefined,
  );
  return {
    condition: entries.map(([column]) => `${column} = ?`).join(' AND '),
    parameters: entries.map(([, value]) => value),
  };
}

export class OutgoingItemRepository {
  constructor(private readonly database: Database) {}

  insertItem(key: ItemKey, payload: unknown, isUrgent: boolean): Promise<void> {
    return this.database.executeBatch([
      createInsert('outgoingItems', {
        ...key,
        isUrgent: Number(isUrgent),
        payload: JSON.stringify(payload),
      }),
    ]);
  }

  async countItems(filter: ItemFilter): Promise<number> {
    const {condition, parameters} = createCondition(filter);
    const [{itemCount}] = await this.database.execute<{itemCount: number}>(
      `SELECT count(*) AS itemCount FROM outgoingItems WHERE ${condition}`,
      parameters,
    );
    return itemCount;
  }

  async hasUrgentItem(accountId: string): Promise<boolean> {
    const rows = await this.database.execute(
      'SELECT id FROM outgoingItems WHERE accountId = ? AND isUrgent = 1 LIMIT 1',
      [accountId],
    );
    return rows.length > 0;
  }

  /** Returns the oldest items of one activity, preferring the activity with the fewest failures. */
  async listNextItems<Payload>(
    {accountId, kind}: Omit<ItemKey, 'activityId'>,
    limit: number,
  ): Promise<OutgoingItem<Payload>[]> {
    const rows = await this.database.execute<OutgoingItem<string>>(
      `SELECT id, activityId, payload FROM outgoingItems
       WHERE accountId = ? AND kind = ? AND activityId = (
         SELECT activityId FROM outgoingItems WHERE accountId = ? AND kind = ?
         ORDER BY failureCount, id LIMIT 1
       ) ORDER BY id LIMIT ?`,
      [accountId, kind, accountId, kind, limit],
    );
    return rows.map(row => ({...row, payload: JSON.parse(row.payload)}));
  }

  recordFailure(key: ItemKey): Promise<void> {
    const {condition, parameters} = createCondition(key);
    return this.database.executeBatch([
      {
        sql: `UPDATE outgoingItems SET failureCount = failureCount + 1 WHERE ${condition}`,
        parameters,
      },
    ]);
  }

  deleteItems(
    filter: ItemFilter,
    maxId = Number.MAX_SAFE_INTEGER,
  ): Promise<void> {
    const {condition, parameters} = createCondition(filter);
    return this.database.executeBatch([
      {
        sql: `DELETE FROM outgoingItems WHERE ${condition} AND id <= ?`,
        parameters: [...parameters, maxId],
      },
    ]);
  }
}
