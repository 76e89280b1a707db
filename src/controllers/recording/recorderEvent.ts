import type {ActivityHeader} from '../../domain/activity/activity';
import type {Recording, RecordingEvent} from '../../domain/recording/recording';
import type {Progress} from '../../storage/recordingRepository';

export interface RecorderState {
  activity: ActivityHeader;
  recording: Recording;
}

export type RecorderEvent =
  | RecordingEvent
  /** Also after a restart, with the `progress` that features had saved. */
  | {type: 'opened'; isRecovered: boolean; progress: Progress}
  /** Follows the other events of each second and each command, in pauses too. */
  | {type: 'updated'}
  /** The recording was paused because the process did not run for minutes. */
  | {type: 'interrupted'}
  | {type: 'closed'; outcome: 'saved' | 'discarded'};

export type RecorderListener = (
  event: RecorderEvent,
  state: RecorderState,
) => void;
