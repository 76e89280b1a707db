export const CREATE_TRAINING_TABLES = [
  `CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    sport TEXT NOT NULL,
    goal TEXT,
    steps TEXT NOT NULL
  )`,
  // workoutId has no foreign key, because built-in workouts are not stored.
  `CREATE TABLE planDays (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL,
    workoutId TEXT NOT NULL,
    planId TEXT,
    weekNumber INTEGER
  )`,
  'CREATE INDEX planDaysByDate ON planDays (date)',
  `CREATE TABLE workoutResults (
    id INTEGER PRIMARY KEY,
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    planDayId INTEGER REFERENCES planDays ON DELETE SET NULL,
    result TEXT NOT NULL
  )`,
  'CREATE INDEX workoutResultsByActivity ON workoutResults (activityId)',
  'CREATE INDEX workoutResultsByPlanDay ON workoutResults (planDayId)',
  // A day is done while a saved activity refers to it, so no flag can go stale.
  `CREATE VIEW completedPlanDays AS
    SELECT planDayId, max(activityId) AS activityId
    FROM workoutResults JOIN activities ON activities.id = activityId
    WHERE state = 'saved' AND planDayId IS NOT NULL GROUP BY planDayId`,
];
