import {readFileSync} from 'node:fs';
import {resolveTestData} from '../../bench/support/testData';

export {resolveTestData};

export function readCorpusFile(relativePath: string) {
  return readFileSync(resolveTestData(`corpus/${relativePath}`));
}

export const EXPECTED = JSON.parse(readCorpusFile('expected.json').toString());
