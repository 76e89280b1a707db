import type {Clock} from '../../device/clock';
import {runTask} from '../../device/runTask';
import type {ActivityHeader} from '../../domain/activity/activity';
import {rebuildRecording} from '../../domain/recording/rebuildRecording';
import {INITIAL_RECORDING} from '../../domain/recording/recording';
import type {Checkpoint} from '../../domain/recording/recovery';
import {pauseRecording} from '../../domain/recording/transitions';
import type {
  Progress,
  UnfinishedActivity,
} from '../../storage/recordingRepository';
import type {Repositories} from '../../storage/repositories';
import {CHECKPOINT_KEY} from './recordingSession';

export interface StoredRecording {
  activity: ActivityHeader;
  checkpoint: Checkpoint;
  progress: Progress;
}

function isCheckpoint(value: unknown): value is Checkpoint {
  const {recording, timeMs} = Object(value);
  return (
    Number.isFinite(timeMs) &&
    Object.entries(INITIAL_RECORDING).every(
      ([field, initialValue]) =>
        recording?.[field]?.constructor === initialValue.constructor,
    )
  );
}

async function rebuildCheckpoint(
  {activities}: Repositories,
  clock: Clock,
  {header, isPaused}: UnfinishedActivity,
): Promise<Checkpoint> {
  const rows = {
    samples: await activities.listSamples(header.id),
    pauses: await activities.listPauses(header.id),
    laps: await activities.listLaps(header.id),
  };
  const recording = await runTask(rebuildRecording(header, rows), clock);
  return {
    recording: isPaused
      ? pauseRecording(recording, 'manual').recording
      : recording,
    timeMs: Date.parse(header.startedAt) + recording.sample.t * 1000,
  };
}

/** Reads the activity that an earlier process left open. A damaged checkpoint is rebuilt from the samples. */
export async function loadStoredRecording(
  repositories: Repositories,
  clock: Clock,
): Promise<StoredRecording | undefined> {
  const activity = await repositories.recordings.findUnfinishedActivity();
  if (activity === undefined) {
    return undefined;
  }
  const {header, progress} = activity;
  const storedCheckpoint = progress[CHECKPOINT_KEY];
  const checkpoint = isCheckpoint(storedCheckpoint)
    ? storedCheckpoint
    : await rebuildCheckpoint(repositories, clock, activity);
  return {activity: header, checkpoint, progress};
}
