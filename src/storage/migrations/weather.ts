export const CREATE_WEATHER_TABLE = [
  `CREATE TABLE weatherRecords (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    t INTEGER NOT NULL,
    weather TEXT NOT NULL,
    PRIMARY KEY (activityId, t)
  ) WITHOUT ROWID`,
];
