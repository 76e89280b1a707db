import {observeStore} from '../../core/observeStore';
import {selectIsRecording} from '../../core/selectors/recording';
import {
  selectHasWarning,
  type Warning,
  WARNINGS,
} from '../../core/selectors/warnings';
import {i18n} from '../../i18n/i18n';
import type {AudioQueue} from '../audio/audioQueue';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from './recordingController';

/** Limits the announcements of an intermittent fault. */
const MIN_INTERVAL_MS = 60_000;
const REMINDER_INTERVAL_MS = 10 * 60_000;
/** These lose the track, so they are repeated for as long as they last. */
const REPEATED_WARNINGS: Warning[] = [
  'writeFailure',
  'locationDenied',
  'locationApproximate',
  'locationDisabled',
];

interface Announcement {
  timeMs: number;
  /** Whether the fault has ended since. */
  isResolved: boolean;
}

function getDueMs(warning: Warning, previous?: Announcement): number {
  if (previous === undefined) {
    return 0;
  }
  if (previous.isResolved) {
    return previous.timeMs + MIN_INTERVAL_MS;
  }
  return REPEATED_WARNINGS.includes(warning)
    ? previous.timeMs + REMINDER_INTERVAL_MS
    : Infinity;
}

/** Sounds and speaks each fault that the user must act on, for a phone in a pocket. */
export function announceWarnings(
  {device, store}: ControllerContext,
  recorder: RecordingController,
  audio: AudioQueue,
): void {
  const announcements = new Map<Warning, Announcement>();

  function enqueueWarning(name: Warning | 'interruption'): void {
    const text = i18n.t('warnings:spoken', {
      title: i18n.t(`warnings:${name}.title`),
      message: i18n.t(`warnings:${name}.message`),
    });
    audio.enqueueCue({priority: 'warning', key: name, sound: 'warning', text});
  }

  function checkWarning(warning: Warning): void {
    const state = store.getState();
    const timeMs = device.clock.getMonotonicMs();
    const previous = announcements.get(warning);
    if (!selectHasWarning(state, warning)) {
      if (previous) {
        previous.isResolved = true;
      }
    } else if (
      // Until recovery, the store can hold a recording that SQLite does not have.
      recorder.getState() &&
      selectIsRecording(state) &&
      timeMs >= getDueMs(warning, previous)
    ) {
      announcements.set(warning, {timeMs, isResolved: false});
      enqueueWarning(warning);
    }
  }

  // Without location updates, iOS may suspend the app before the next second ends.
  for (const warning of WARNINGS) {
    observeStore(
      store,
      state => selectHasWarning(state, warning),
      () => checkWarning(warning),
    );
  }
  recorder.subscribe(({type}) => {
    if (type === 'updated') {
      WARNINGS.forEach(checkWarning);
    } else if (type === 'interrupted') {
      enqueueWarning('interruption');
    } else if (type === 'closed') {
      announcements.clear();
    }
  });
}
