export const CREATE_ACTIVITY_TABLES = [
  `CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    sport TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'saved')),
    startedAt TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    athlete TEXT NOT NULL,
    bikeId TEXT,
    name TEXT,
    notes TEXT,
    elapsedS INTEGER,
    summary TEXT,
    outline TEXT
  )`,
  'CREATE INDEX activitiesByStart ON activities (state, startedAt, id)',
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
  `CREATE TABLE progress (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (activityId, key)
  )`,
];
