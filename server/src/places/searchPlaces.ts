import type {Pool} from 'pg';
import type {Place, PlaceSearchRequest} from '../../../contract/geo';
import {runTransaction} from '../database/runTransaction';

const MAX_PLACE_COUNT = 10;
/** Two swapped letters in a six-letter name leave 3 of its 7 trigrams. */
const MIN_WORD_SIMILARITY = 0.35;

// The score adds how well the query matches part of the name, how well it matches all of it, and
// the size of a settlement. It subtracts the logarithm of the great-circle distance in kilometers.
const SEARCH_SQL = `
  SELECT name, kind, settlement_name AS "settlementName", lat, lon, round(distance_m) AS "distanceM"
  FROM places,
    normalize_place_name($1) AS query,
    LATERAL (
      SELECT 6371000 * acos(least(1, greatest(-1,
        sind(lat) * sind($2) + cosd(lat) * cosd($2) * cosd(lon - $3)))) AS distance_m
    ) AS distance
  WHERE normalize_place_name($1) <% search_name
  ORDER BY
    word_similarity(query, search_name)
    + 0.5 * similarity(query, search_name)
    + CASE kind WHEN 'city' THEN 0.25 WHEN 'town' THEN 0.2 WHEN 'village' THEN 0.15 ELSE 0 END
    - 0.04 * ln(1 + distance_m / 1000) DESC,
    name
  LIMIT ${MAX_PLACE_COUNT}`;

export function searchPlaces(
  database: Pool,
  {query, lat, lon}: Required<PlaceSearchRequest>,
): Promise<Place[]> {
  return runTransaction(database, async client => {
    await client.query(
      `SET LOCAL pg_trgm.word_similarity_threshold = ${MIN_WORD_SIMILARITY}`,
    );
    // PostgreSQL's text cannot hold a NUL character.
    const {rows} = await client.query<Place>(SEARCH_SQL, [
      query.normalize().replaceAll('\0', ''),
      lat,
      lon,
    ]);
    return rows.map(place => ({
      ...place,
      settlementName: place.settlementName ?? undefined,
    }));
  });
}
