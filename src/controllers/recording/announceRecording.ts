import {selectUnits} from '../../core/slices/profile.slice';
import {selectSettings} from '../../core/slices/settings.slice';
import {formatSpokenLap} from '../../i18n/formatSpeech';
import type {AudioQueue} from '../audio/audioQueue';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from './recordingController';

/** Confirms pauses and manual laps by sound, for a phone in a pocket. */
export function announceRecording(
  {store}: ControllerContext,
  recorder: RecordingController,
  audio: AudioQueue,
): void {
  recorder.subscribe((event, {activity}) => {
    if (event.type === 'paused' || event.type === 'resumed') {
      const sound = event.type === 'paused' ? 'pause' : 'resume';
      audio.enqueueCue({priority: 'split', key: 'pause', sound});
    } else if (
      event.type === 'lapCompleted' &&
      event.lap.trigger === 'manual'
    ) {
      const state = store.getState();
      const text = selectSettings(state).isLapAnnounced
        ? formatSpokenLap(event, activity.sport, selectUnits(state))
        : undefined;
      audio.enqueueCue({priority: 'split', key: 'lap', sound: 'lap', text});
    }
  });
}
