export const CREATE_ACTIVITY_TABLES = [
  `CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    sport TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'saved')),
    startedAt TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    localDate TEXT AS (date(startedAt, utcOffsetMin || ' minutes')),
    athlete TEXT NOT NULL,
    bikeId TEXT,
    name TEXT,
    notes TEXT,
    searchText TEXT,
    estimateSetup TEXT,
    elapsedS INTEGER,
    summary TEXT,
    outline TEXT
  )`,
  'CREATE INDEX activitiesByStart ON activities (state, startedAt, id)',
  'CREATE INDEX activitiesByDate ON activities (state, localDate)',
  `CREATE TABLE samples (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    t INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    lat REAL,
    lon REAL,
    ele REAL,
    eleAccuracyM REAL,
    speedMs REAL,
    hr INTEGER,
    powerW INTEGER,
    estPowerW INTEGER,
    cadence INTEGER,
    radarCars INTEGER,
    passedCarCount INTEGER,
    PRIMARY KEY (activityId, t)
  ) WITHOUT ROWID`,
  `CREATE TABLE laps (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    startT INTEGER NOT NULL,
    endT INTEGER NOT NULL,
    trigger TEXT NOT NULL,
    summary TEXT NOT NULL,
    PRIMARY KEY (activityId, startT)
  )`,
  `CREATE TABLE pauses (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    startT INTEGER NOT NULL,
    endT INTEGER NOT NULL,
    trigger TEXT NOT NULL,
    PRIMARY KEY (activityId, startT)
  ) WITHOUT ROWID`,
  `CREATE TABLE analyses (
    activityId TEXT NOT NULL PRIMARY KEY REFERENCES activities ON DELETE CASCADE,
    analysis TEXT NOT NULL
  )`,
  `CREATE TABLE bestEfforts (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    kind TEXT NOT NULL,
    span REAL NOT NULL,
    value REAL NOT NULL,
    PRIMARY KEY (activityId, kind, span)
  ) WITHOUT ROWID`,
  'CREATE INDEX bestEffortsByValue ON bestEfforts (kind, span, value)',
  `CREATE TABLE progress (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (activityId, key)
  )`,
];
