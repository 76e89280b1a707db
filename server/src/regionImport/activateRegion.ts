import {createReadStream} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {Pool} from 'pg';
import {from as createCopyStream} from 'pg-copy-streams';
import {runTransaction} from '../database/runTransaction';

export const DESCRIPTION_FILE_NAME = 'region.json';
export const PLACE_FILE_NAME = 'places.csv';

/** Switches routing, tiles and places to the built region in `directory`, in one transaction. */
export async function activateRegion(
  database: Pool,
  directory: string,
): Promise<void> {
  const description = await readFile(
    path.join(directory, DESCRIPTION_FILE_NAME),
    'utf8',
  );
  await runTransaction(database, async client => {
    // The lock admits readers. DELETE, unlike TRUNCATE, does too.
    await client.query(`
      LOCK region IN EXCLUSIVE MODE;
      DELETE FROM region;
      DELETE FROM places;
      CREATE TEMPORARY TABLE imported_places (
        name text, kind text, settlement_name text, lat float8, lon float8
      ) ON COMMIT DROP`);
    await pipeline(
      createReadStream(path.join(directory, PLACE_FILE_NAME)),
      client.query(createCopyStream('COPY imported_places FROM STDIN CSV')),
    );
    await client.query(`
      INSERT INTO places
      SELECT name, normalize_place_name(name), kind, settlement_name, lat, lon
      FROM imported_places;
      ANALYZE places`);
    await client.query('INSERT INTO region VALUES ($1, $2)', [
      directory,
      description,
    ]);
  });
}
