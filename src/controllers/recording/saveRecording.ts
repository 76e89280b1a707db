import type {ActivityDetails} from '../../domain/activity/activity';
import {summarizeStatistics} from '../../domain/activity/statistics';
import {completeLap} from '../../domain/recording/laps';
import {getEndT} from '../../domain/recording/recording';
import type {RecordingRepository} from '../../storage/recordingRepository';
import type {RecordingSession} from './recordingSession';

/** Stores what a finished session still holds, and moves its activity into the history. */
export async function saveRecording(
  recordings: RecordingRepository,
  {activity, recording, writer}: RecordingSession,
  details: ActivityDetails,
): Promise<void> {
  await writer.flushChanges();
  await recordings.completeActivity(
    activity.id,
    completeLap(recording, 'finish').events,
    {
      ...details,
      elapsedS: getEndT(recording),
      summary: summarizeStatistics(recording.activityStatistics),
      outline: await recordings.getOutline(activity.id),
    },
  );
}
