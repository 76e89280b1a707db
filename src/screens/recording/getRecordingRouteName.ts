import type {ActiveRecording} from '../../core/slices/recording.slice';

/** Returns the screen on which an open activity continues. */
export function getRecordingRouteName({
  status,
}: ActiveRecording): 'Recording' | 'SaveActivity' {
  return status === 'finished' ? 'SaveActivity' : 'Recording';
}
