-- Up Migration

CREATE UNLOGGED TABLE weather_cells (
  cell text PRIMARY KEY,
  weather jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
