import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Resolves a path inside the directory of real recordings, routes and map extracts. */
export function resolveTestData(relativePath: string) {
  if (!process.env.TEST_DATA_DIRECTORY) {
    throw new Error('TEST_DATA_DIRECTORY must name the test data directory');
  }
  return path.resolve(process.env.TEST_DATA_DIRECTORY, relativePath);
}

export function readCorpusFile(relativePath: string) {
  return readFileSync(resolveTestData(`corpus/${relativePath}`));
}

export const EXPECTED = JSON.parse(readCorpusFile('expected.json').toString());
