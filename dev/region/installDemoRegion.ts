import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import type {Pool} from 'pg';
import {activateRegion} from '../../server/src/regionImport/activateRegion';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = [
  'dev/region',
  'server/src/regionImport',
  'server/src/tiles',
];

export const DEMO_CACHE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'artifacts/demoRegion',
);

function hashSources(): string {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES) {
    readdirSync(path.join(ROOT_DIRECTORY, directory), {
      recursive: true,
      encoding: 'utf8',
    })
      .filter(name => path.extname(name) && !name.endsWith('.test.ts'))
      .forEach(name =>
        hash.update(readFileSync(path.join(ROOT_DIRECTORY, directory, name))),
      );
  }
  return hash.digest('hex').slice(0, 12);
}

/** Returns the directory of the demo region, which is built once per version of its sources. */
async function prepareDemoRegion(): Promise<string> {
  const directory = path.join(DEMO_CACHE_DIRECTORY, hashSources());
  if (!existsSync(directory)) {
    // The generator is several times slower inside Jest's sandbox.
    await promisify(execFile)(
      process.execPath,
      [
        '--import',
        'tsx',
        path.join(__dirname, 'buildDemoRegion.ts'),
        directory,
      ],
      {cwd: ROOT_DIRECTORY},
    );
  }
  return directory;
}

/** Makes a server with `database` serve the demo region. */
export async function installDemoRegion(database: Pool): Promise<void> {
  await activateRegion(database, await prepareDemoRegion());
}
