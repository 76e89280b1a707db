export const CREATE_ROUTE_TABLES = [
  // The large JSON columns come last, so that a list does not read them.
  `CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('gpx', 'built', 'activity')),
    createdAt TEXT NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL,
    routingProfile TEXT NOT NULL,
    cueSource TEXT NOT NULL,
    outline TEXT NOT NULL,
    plan TEXT,
    climbs TEXT NOT NULL,
    cues TEXT NOT NULL,
    profile TEXT NOT NULL
  )`,
  `CREATE TABLE routeChunks (
    routeId TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    startIndex INTEGER NOT NULL,
    path TEXT NOT NULL,
    PRIMARY KEY (routeId, startIndex)
  )`,
];
