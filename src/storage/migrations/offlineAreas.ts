export const CREATE_OFFLINE_AREA_TABLES = [
  `CREATE TABLE offlineAreas (
    id TEXT PRIMARY KEY,
    routeId TEXT,
    name TEXT NOT NULL,
    bbox TEXT NOT NULL,
    state TEXT NOT NULL,
    failure TEXT,
    sizeMb REAL NOT NULL,
    estimatedSizeMb REAL NOT NULL,
    tileCount INTEGER NOT NULL,
    storedTileCount INTEGER NOT NULL,
    storedPartCount INTEGER NOT NULL,
    downloadedAt TEXT
  )`,
  `CREATE TABLE offlineManifests (
    areaId TEXT PRIMARY KEY REFERENCES offlineAreas ON DELETE CASCADE,
    parts TEXT NOT NULL
  )`,
  // Deleted areas whose files may still exist.
  'CREATE TABLE offlineAreaTombstones (areaId TEXT PRIMARY KEY)',
];
