import {FILE_CONTENT_TYPES} from '../../../contract/files';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {runTask, type TaskOptions} from '../../device/runTask';
import type {SavedActivityData} from '../../domain/activity/activityData';
import {applyPrivacyZones} from '../../domain/activity/applyPrivacyZones';
import {writeFit} from '../../domain/formats/fit/writeFit';
import {writeActivityGpx} from '../../domain/formats/gpx/writeActivityGpx';
import {
  type SharableFile,
  writeExportFile,
} from '../../storage/shareExportFile';
import type {ControllerContext} from '../controllerContext';

export type ActivityFileFormat = keyof typeof FILE_CONTENT_TYPES;

export interface ExportRequest {
  activityId: string;
  format: ActivityFileFormat;
  /** `shared` leaves out the notes, and the positions inside privacy zones. */
  scope: 'complete' | 'shared';
}

/** Returns the activity as other people may see it. */
export async function loadSharedData(
  {device, repositories, store}: ControllerContext,
  activityId: string,
): Promise<SavedActivityData> {
  const data = await repositories.activityData.getActivityData(activityId);
  const zones = selectPrivacyZones(store.getState());
  const activity = {...data.activity, notes: ''};
  return runTask(applyPrivacyZones({...data, activity}, zones), device.clock);
}

/** Writes the activity to a file for the share sheet. */
export async function exportActivity(
  context: ControllerContext,
  {activityId, format, scope}: ExportRequest,
  options?: TaskOptions,
): Promise<SharableFile> {
  const {device, repositories} = context;
  const data =
    scope === 'shared'
      ? await loadSharedData(context, activityId)
      : await repositories.activityData.getActivityData(activityId);
  const chunks =
    format === 'fit'
      ? [await runTask(writeFit(data), device.clock, options)]
      : await runTask(writeActivityGpx(data), device.clock, options);
  return writeExportFile(device, {
    title: `${data.activity.localDate} ${data.activity.name}`,
    extension: format,
    mimeType: FILE_CONTENT_TYPES[format],
    chunks,
  });
}
