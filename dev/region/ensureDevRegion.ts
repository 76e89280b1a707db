import {existsSync} from 'node:fs';
import {createLogger} from '../../server/src/createLogger';
import {openDatabase} from '../../server/src/database/openDatabase';
import {
  type Region,
  findRegion,
} from '../../server/src/region/regionRepository';
import {DEMO_CACHE_DIRECTORY, installDemoRegion} from './installDemoRegion';

function isRealRegion({directory}: Region): boolean {
  return existsSync(directory) && !directory.startsWith(DEMO_CACHE_DIRECTORY);
}

/** Installs the demo region unless a real one is imported. The dev server also runs without one. */
export async function ensureDevRegion(databaseUrl: string): Promise<void> {
  const database = await openDatabase(databaseUrl, createLogger('warn'));
  const region = await findRegion(database);
  if (!region || !isRealRegion(region)) {
    console.log('Preparing the demo region');
    await installDemoRegion(database).catch(error =>
      console.error(
        `Maps and routing are unavailable. ${error.stderr ?? error.message}`,
      ),
    );
  }
  await database.end();
}
