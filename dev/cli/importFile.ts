import {readFile, stat} from 'node:fs/promises';
import {basename} from 'node:path';
import {parseArgs} from 'node:util';
import {FIT_FORMAT} from '../../src/domain/formats/fit/fitFormat';
import {GPX_FORMAT} from '../../src/domain/formats/gpx/gpxFormat';
import {
  assertImportSize,
  type FileFormat,
  type ImportFile,
  selectImporter,
} from '../../src/domain/formats/importFile';
import {WORKOUT_FORMAT} from '../../src/domain/formats/workout/readWorkoutFile';
import {runCommand} from './runCommand';
import {summarizeActivityFile} from './summarizeActivityFile';
import {summarizeRouteFile} from './summarizeRouteFile';
import {summarizeWorkoutFile} from './summarizeWorkoutFile';

const USAGE = 'Usage: npm run -s import-file -- FILE';

interface Importer {
  format: FileFormat;
  summarizeFile(file: ImportFile): object | Promise<object>;
}

const IMPORTERS: Importer[] = [
  {format: GPX_FORMAT, summarizeFile: summarizeRouteFile},
  {format: FIT_FORMAT, summarizeFile: summarizeActivityFile},
  {format: WORKOUT_FORMAT, summarizeFile: summarizeWorkoutFile},
];

async function importFile(path: string): Promise<object> {
  assertImportSize((await stat(path)).size);
  const file = {name: basename(path), bytes: await readFile(path)};
  return selectImporter(IMPORTERS, file).summarizeFile(file);
}

runCommand(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  return importFile(positionals[0]);
});
