// The entry point of `npm run region:import`.
import {parseArgs} from 'node:util';
import {string} from 'yup';
import {configurationSchema, parseEnvironment} from '../configuration';
import {createLogger} from '../createLogger';
import {openDatabase} from '../database/openDatabase';
import {getRegion} from '../region/regionRepository';
import {importRegion} from './importRegion';
import type {RegionSource} from './regionSource';

const USAGE =
  'Usage: npm run region:import -- FILE.osm.pbf [--elevation DIRECTORY] [--sea FILE]';

const PROGRESS_INTERVAL_MS = 15_000;

const environmentSchema = configurationSchema
  .pick(['DATABASE_URL'])
  .shape({REGION_DIRECTORY: string().default('regions')});

function parseSource(): RegionSource {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {elevation: {type: 'string'}, sea: {type: 'string'}},
  });
  if (positionals.length !== 1 || !positionals[0].endsWith('.pbf')) {
    throw new Error(USAGE);
  }
  return {
    extractPath: positionals[0],
    elevationDirectory: values.elevation,
    seaPath: values.sea,
  };
}

let repeatTimer: NodeJS.Timeout | undefined;

/** Repeats `message` until the next one, because a step can take minutes. */
function printProgress(message: string): void {
  console.log(`${process.uptime().toFixed(0).padStart(5)} s  ${message}`);
  clearTimeout(repeatTimer);
  repeatTimer = setTimeout(
    printProgress,
    PROGRESS_INTERVAL_MS,
    message,
  ).unref();
}

async function runImport(): Promise<void> {
  const source = parseSource();
  const {DATABASE_URL, REGION_DIRECTORY} = parseEnvironment(
    environmentSchema,
    process.env,
  );
  const database = await openDatabase(DATABASE_URL, createLogger('warn'));
  try {
    await importRegion({
      database,
      source,
      parentDirectory: REGION_DIRECTORY,
      onStep: printProgress,
    });
    const {name, directory} = await getRegion(database);
    printProgress(`Serving ${name} from ${directory}`);
  } finally {
    await database.end();
  }
}

// Ctrl-C ends the child processes, whose failure makes this one remove the partial files.
let isCanceled = false;
process.on('SIGINT', () => (isCanceled = true));

runImport().catch(error => {
  console.error(
    isCanceled
      ? 'The import was canceled.'
      : `The import failed. ${error.message || error.code}`,
  );
  process.exitCode = 1;
});
