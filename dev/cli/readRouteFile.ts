import {readFile, stat} from 'node:fs/promises';
import {basename} from 'node:path';
import {convertGpxToRoute} from '../../src/domain/formats/gpx/convertGpxToRoute';
import {readGpx} from '../../src/domain/formats/gpx/readGpx';
import {assertImportSize} from '../../src/domain/formats/importFile';
import type {RouteDraft} from '../../src/domain/routes/analyzeRoute';
import {completeTask} from '../../src/domain/task';

export async function readRouteFile(path: string): Promise<RouteDraft> {
  assertImportSize((await stat(path)).size);
  const gpx = completeTask(readGpx(await readFile(path)));
  return completeTask(convertGpxToRoute(gpx, basename(path)));
}
