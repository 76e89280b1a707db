import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {importActivityFile} from '../../src/controllers/activities/importActivityFile';
import {exportActivity} from '../../src/controllers/sharing/exportActivity';

export async function exportBytes(
  {device, runtime},
  format,
  {activityId = 'activity', scope = 'complete'} = {},
) {
  const {path} = await exportActivity(runtime, {activityId, format, scope});
  return Buffer.from(await device.fileSystem.readFile(path));
}

export function importContent({runtime}, content, chooseSport?) {
  return importActivityFile(
    runtime,
    {name: '', bytes: Buffer.from(content)},
    {chooseSport},
  );
}

/** Imports a file on a new phone, and returns the stored `SavedActivityData`. */
export async function importOnNewPhone(content, chooseSport?) {
  const phone = await launchPhone({profile: {weightKg: 76}});
  const [{activityId}] = await importContent(phone, content, chooseSport);
  return phone.runtime.repositories.activityData.getActivityData(activityId);
}
