import once from 'lodash/once';
import truncate from 'lodash/truncate';
import {v4 as createUuid} from 'uuid';
import {selectProfile} from '../../core/slices/profile.slice';
import {
  createItemOptions,
  createStepOptions,
} from '../../device/createStepOptions';
import {runTask, type TaskOptions} from '../../device/runTask';
import {
  MAX_ACTIVITY_NAME_LENGTH,
  MAX_ACTIVITY_NOTES_LENGTH,
} from '../../domain/activity/activity';
import type {ActivityData} from '../../domain/activity/activityData';
import {convertToSamples} from '../../domain/formats/activity/convertToSamples';
import {
  type ActivityDraft,
  readActivityFile,
} from '../../domain/formats/activity/readActivityFile';
import type {ImportFile} from '../../domain/formats/importFile';
import {createAthlete} from '../../domain/profile';
import type {Sport} from '../../domain/sport';
import {formatDefaultActivityName} from '../../i18n/formatDate';
import {findSameActivity} from '../../storage/findSameActivity';
import type {ControllerContext} from '../controllerContext';
import type {ActivityContext} from './activityContext';

const READING_FRACTION = 0.5;

interface ImportOptions extends TaskOptions {
  /** Called at most once per file, if neither a track nor its speed tells the sport. */
  chooseSport(): Promise<Sport>;
}

export interface ImportedActivity {
  activityId: string;
  /** If true, nothing was stored and `activityId` names the existing activity. */
  isDuplicate: boolean;
}

function createActivity(
  {device, store}: ControllerContext,
  {startedAt, name = '', notes, ...draft}: ActivityDraft,
  sport: Sport,
): ActivityData['activity'] {
  const startMs = Date.parse(startedAt);
  const utcOffsetMin =
    draft.utcOffsetMin ?? device.clock.getUtcOffsetMin(startMs);
  const header = {id: createUuid(), sport, startedAt, utcOffsetMin};
  return {
    ...header,
    athlete: createAthlete(selectProfile(store.getState()), startMs),
    name:
      truncate(name.replace(/\s+/g, ' '), {length: MAX_ACTIVITY_NAME_LENGTH}) ||
      formatDefaultActivityName(header),
    notes: truncate(notes, {length: MAX_ACTIVITY_NOTES_LENGTH}),
  };
}

async function importDraft(
  context: ActivityContext,
  draft: ActivityDraft,
  {chooseSport, ...options}: ImportOptions,
): Promise<ImportedActivity> {
  const {activities, device, repositories} = context;
  const existingId = await findSameActivity(repositories.activities, draft);
  if (existingId) {
    return {activityId: existingId, isDuplicate: true};
  }
  const {records, distancesM, pauses, laps} = draft;
  const sport = draft.sport ?? (await chooseSport());
  const activity = createActivity(context, draft, sport);
  const samples = await runTask(
    convertToSamples(records, distancesM, sport),
    device.clock,
    {signal: options.signal},
  );
  await activities.importActivity(
    {activity, samples, pauses, laps, weatherRecords: []},
    options,
  );
  return {activityId: activity.id, isDuplicate: false};
}

/** Stores the activities of a FIT or GPX file. Rejects with `ImportError` if it has none. */
export async function importActivityFile(
  context: ActivityContext,
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportedActivity[]> {
  const drafts = await runTask(
    readActivityFile(file),
    context.device.clock,
    createStepOptions(options, 0, READING_FRACTION),
  );
  const storingOptions = createStepOptions(options, READING_FRACTION, 1);
  const chooseSport = once(() => options.chooseSport());
  const results: ImportedActivity[] = [];
  for (const [index, draft] of drafts.entries()) {
    const itemOptions = createItemOptions(storingOptions, index, drafts.length);
    results.push(
      await importDraft(context, draft, {...itemOptions, chooseSport}),
    );
  }
  return results;
}
