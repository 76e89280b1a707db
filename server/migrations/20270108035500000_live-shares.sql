-- Up Migration

CREATE TABLE live_shares (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  activity_id text NOT NULL,
  settings jsonb NOT NULL,
  route text[] NOT NULL DEFAULT '{}',
  -- Increases with each change that viewers cannot apply by extending their track.
  revision integer NOT NULL DEFAULT 0,
  point_count integer NOT NULL DEFAULT 0,
  latest_time_ms bigint NOT NULL DEFAULT -1,
  latest_point jsonb,
  -- A fixed lifetime after the server's time of the latest point, so it also gives that point's age.
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON live_shares (account_id);

-- Viewers see only the latest figures, so older points keep only their position.
CREATE TABLE live_points (
  token_hash bytea NOT NULL REFERENCES live_shares ON DELETE CASCADE,
  time_ms bigint NOT NULL,
  lat double precision,
  lon double precision,
  PRIMARY KEY (token_hash, time_ms)
);

-- A trigger also covers expiry and the deletion of an account. PointNotifier announces points.
CREATE FUNCTION notify_live_share_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live_share_changes', encode(OLD.token_hash, 'hex'));
  RETURN NULL;
END
$$;

CREATE TRIGGER notify_viewers AFTER UPDATE OF settings OR DELETE ON live_shares
  FOR EACH ROW EXECUTE FUNCTION notify_live_share_change();
