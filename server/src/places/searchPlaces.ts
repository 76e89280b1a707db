import type {Pool} from 'pg';
import type {Place, PlaceSearchRequest} from '../../../contract/geo';
import {runTransaction} from '../database/runTransaction';

const MAX_PLACE_COUNT = 10;
/** The share of the query's trigrams that a name must contain. */
const STRICT_SIMILARITY = 0.66;
/** Two swapped letters can leave only 2 of a six-letter name's 7 trigrams. */
const FALLBACK_SIMILARITY = 0.15;
/** levenshtein accepts 255 characters, and unaccent can lengthen a query. */
const MAX_COMPARED_LENGTH = 100;

const SEARCH_SQL = `
  SELECT name, kind, settlement_name AS "settlementName", lat, lon, round(distance_m) AS "distanceM"
  FROM places,
    left(normalize_place_name($1), ${MAX_COMPARED_LENGTH}) AS query,
    LATERAL (
      SELECT 6371000 * acos(least(1, greatest(-1,
        sind(lat) * sind($2) + cosd(lat) * cosd($2) * cosd(lon - $3)))) AS distance_m
    ) AS great_circle,
    levenshtein(query, left(search_name, length(query))) AS typo_count
  WHERE normalize_place_name($1) <% search_name
    AND (typo_count <= 2 OR word_similarity(query, search_name) >= 0.4)
  ORDER BY
    -- The query matches a part of the name, all of it, or its start.
    word_similarity(query, search_name)
    + 0.5 * similarity(query, search_name)
    - 0.3 * typo_count / length(query)
    -- The settlement follows the name, as in an address.
    + CASE WHEN strpos(query, ' ' || normalize_place_name(settlement_name)) > 0 THEN 0.25 ELSE 0 END
    + CASE kind WHEN 'city' THEN 0.25 WHEN 'town' THEN 0.2 WHEN 'village' THEN 0.15 ELSE 0 END
    - 0.04 * ln(1 + distance_m / 1000) DESC,
    name
  LIMIT ${MAX_PLACE_COUNT}`;

type PlaceSearch = Required<PlaceSearchRequest>;

function queryPlaces(
  database: Pool,
  {query, lat, lon}: PlaceSearch,
  minSimilarity: number,
): Promise<Place[]> {
  // PostgreSQL's text cannot hold a NUL character.
  const text = query.normalize().replaceAll('\0', '');
  return runTransaction(database, async client => {
    await client.query(
      `SET LOCAL pg_trgm.word_similarity_threshold = ${minSimilarity}`,
    );
    const {rows} = await client.query<Place>(SEARCH_SQL, [text, lat, lon]);
    return rows.map(place => ({
      ...place,
      settlementName: place.settlementName ?? undefined,
    }));
  });
}

/** The loose search reads far more rows, so it runs only if the strict one finds nothing. */
export async function searchPlaces(
  database: Pool,
  search: PlaceSearch,
): Promise<Place[]> {
  const places = await queryPlaces(database, search, STRICT_SIMILARITY);
  return places.length > 0
    ? places
    : queryPlaces(database, search, FALLBACK_SIMILARITY);
}
