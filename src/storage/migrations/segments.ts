export const CREATE_SEGMENT_TABLES = [
  `CREATE TABLE segments (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    source TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetchedAtMs INTEGER NOT NULL,
    segment TEXT NOT NULL
  )`,
  `CREATE TABLE segmentEfforts (
    segmentId TEXT NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    startT REAL NOT NULL,
    startMs REAL NOT NULL,
    elapsedS REAL NOT NULL,
    splitsS TEXT NOT NULL,
    PRIMARY KEY (segmentId, activityId, startT)
  )`,
  'CREATE INDEX segmentEffortsByActivity ON segmentEfforts (activityId)',
  // An activity has been searched for the segments up to lastSequence. Trimming
  // changes its startedAt or elapsedS, which invalidates the row.
  `CREATE TABLE segmentSearches (
    activityId TEXT NOT NULL PRIMARY KEY REFERENCES activities ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    elapsedS INTEGER NOT NULL,
    lastSequence INTEGER NOT NULL
  )`,
];
