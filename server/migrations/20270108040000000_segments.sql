-- Up Migration

-- Mercator preserves angles, so the order of distances around a position is correct.
CREATE FUNCTION project_position(lat float8, lon float8) RETURNS point
  LANGUAGE sql IMMUTABLE
  AS 'SELECT point(radians(lon), asinh(tan(radians(lat))))';

CREATE TABLE segments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  sport text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'public')),
  polyline text NOT NULL,
  elevations_m json NOT NULL,
  distance_m float8 NOT NULL,
  start_lat float8 NOT NULL,
  start_lon float8 NOT NULL,
  start_point point GENERATED ALWAYS AS (project_position(start_lat, start_lon)) STORED,
  -- The remaining columns are NULL unless the segment was imported.
  service_id text CHECK (service_id IS NULL OR visibility = 'private'),
  pb_s float8,
  recent_s float8,
  recent_changed_at timestamptz,
  FOREIGN KEY (account_id, service_id) REFERENCES service_connections ON DELETE CASCADE
);

CREATE INDEX segments_by_start ON segments USING gist (start_point);
CREATE INDEX segments_by_account ON segments (account_id, service_id);
