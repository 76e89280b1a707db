import {existsSync} from 'node:fs';
import type {Pool} from 'pg';
import {findRegion} from '../../server/src/region/regionRepository';
import {DEMO_CACHE_DIRECTORY, installDemoRegion} from './installDemoRegion';

/** Installs the demo region unless a real one is imported. The dev server also runs without one. */
export async function ensureDevRegion(database: Pool): Promise<void> {
  const directory = (await findRegion(database))?.directory;
  if (
    directory &&
    existsSync(directory) &&
    !directory.startsWith(DEMO_CACHE_DIRECTORY)
  ) {
    return;
  }
  console.log('Preparing the demo region');
  await installDemoRegion(database).catch(error =>
    console.error(
      `Maps and routing are unavailable. ${error.stderr ?? error.message}`,
    ),
  );
}
