// Both tables hold the results of uploads. errorCode is NULL after a success.
export const CREATE_UPLOAD_TABLES = [
  `CREATE TABLE activityShares (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    serviceId TEXT NOT NULL,
    serviceName TEXT NOT NULL,
    errorCode TEXT,
    PRIMARY KEY (activityId, serviceId)
  )`,
  `CREATE TABLE activityBackups (
    activityId TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    accountId TEXT NOT NULL,
    errorCode TEXT,
    PRIMARY KEY (activityId, accountId)
  )`,
];
