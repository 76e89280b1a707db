import {writeFile} from 'node:fs/promises';
import {extname} from 'node:path';
import {exportActivity} from '../../src/controllers/sharing/exportActivity';
import type {SimulatedPhone} from '../simulators/simulatedPhone';

/** Exports an activity as the app does, in the format that the extension of `path` names. */
export async function saveExport(
  {device, runtime}: SimulatedPhone,
  activityId: string,
  path: string,
): Promise<void> {
  const format = extname(path).slice(1).toLowerCase();
  if (format !== 'fit' && format !== 'gpx') {
    throw new RangeError(`--export must end in .fit or .gpx, received ${path}`);
  }
  const file = await exportActivity(runtime, {
    activityId,
    format,
    scope: 'complete',
  });
  await writeFile(path, await device.fileSystem.readFile(file.path));
}
