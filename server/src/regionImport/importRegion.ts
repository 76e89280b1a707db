import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import type {Pool} from 'pg';
import {findRegion} from '../region/regionRepository';
import {activateRegion} from './activateRegion';
import {type StepListener, buildRegion} from './buildRegion';
import type {RegionSource} from './regionSource';

interface ImportOptions {
  database: Pool;
  source: RegionSource;
  /** Each import creates a directory of its own in it. */
  parentDirectory: string;
  onStep: StepListener;
}

function removeDirectory(directory: string): Promise<void> {
  // A render in progress can add a file while the directory is being emptied.
  return rm(directory, {recursive: true, force: true, maxRetries: 5});
}

/** Replaces the served region. After a failure, the previous one is still served. */
export async function importRegion({
  database,
  source,
  parentDirectory,
  onStep,
}: ImportOptions): Promise<void> {
  const directory = path.resolve(parentDirectory, randomUUID());
  const previousRegion = await findRegion(database);
  try {
    await buildRegion(source, directory, onStep);
    onStep('Loading places');
    await activateRegion(database, directory);
  } catch (error) {
    await removeDirectory(directory);
    throw error;
  }
  if (
    previousRegion &&
    path.dirname(previousRegion.directory) === path.dirname(directory)
  ) {
    await removeDirectory(previousRegion.directory);
  }
}
