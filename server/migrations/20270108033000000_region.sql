-- Up Migration

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The one row names the region being served.
CREATE TABLE region (
  directory text PRIMARY KEY,
  description jsonb NOT NULL
);

CREATE TABLE places (
  name text NOT NULL,
  -- The name as normalize_place_name returns it.
  search_name text NOT NULL,
  kind text NOT NULL,
  settlement_name text,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);
CREATE INDEX ON places USING gin (search_name gin_trgm_ops);

CREATE FUNCTION normalize_place_name(name text) RETURNS text
  LANGUAGE sql STABLE
  RETURN trim(regexp_replace(lower(unaccent(name)), '[[:punct:][:space:]]+', ' ', 'g'));
