export const CREATE_OUTGOING_ITEM_TABLE = [
  // activityId is no foreign key: an item can precede its activity, or outlive it.
  `CREATE TABLE outgoingItems (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    accountId TEXT NOT NULL,
    kind TEXT NOT NULL,
    activityId TEXT NOT NULL,
    isUrgent INTEGER NOT NULL,
    failureCount INTEGER NOT NULL DEFAULT 0,
    payload TEXT NOT NULL
  )`,
  'CREATE INDEX outgoingItemsByActivity ON outgoingItems (kind, activityId, accountId)',
  'CREATE INDEX outgoingItemsByFailureCount ON outgoingItems (accountId, kind, failureCount)',
  'CREATE INDEX outgoingItemsByUrgency ON outgoingItems (accountId, isUrgent)',
];
