import {selectUnits} from '../../core/slices/profile.slice';
import {selectSettings} from '../../core/slices/settings.slice';
import type {Interval} from '../../domain/activity/statistics';
import {
  findCompletedSplit,
  FIRST_SPLIT_START,
  type SplitStart,
} from '../../domain/recording/splits';
import {getIntervalDistanceM} from '../../domain/settings';
import {formatSpokenSplit} from '../../i18n/formatSpeech';
import type {AudioQueue} from '../audio/audioQueue';
import type {ControllerContext} from '../controllerContext';
import type {RecorderState} from './recorderEvent';
import type {RecordingController} from './recordingController';

const PROGRESS_KEY = 'split';

/** Speaks the distance, the time and the pace or speed at each split. */
export function announceSplits(
  {store}: ControllerContext,
  recorder: RecordingController,
  audio: AudioQueue,
): void {
  let splitStart = FIRST_SPLIT_START;

  function handleInterval(
    interval: Interval,
    {activity, recording}: RecorderState,
  ): void {
    const units = selectUnits(store.getState());
    const {splitInterval} = selectSettings(store.getState());
    const splitDistanceM = getIntervalDistanceM(
      splitInterval,
      activity.sport,
      units,
    );
    if (splitDistanceM === undefined) {
      return;
    }
    const current = recording.activityStatistics;
    const previous = {
      distanceM: current.distanceM - interval.distanceM,
      movingS: current.movingS - interval.durationS,
    };
    const split = findCompletedSplit(
      splitStart,
      {previous, current},
      splitDistanceM,
    );
    if (split) {
      splitStart = split.end;
      recorder.saveProgress(PROGRESS_KEY, splitStart);
      const text = formatSpokenSplit(split, activity.sport, units);
      audio.enqueueCue({priority: 'split', key: 'split', text});
    }
  }

  recorder.subscribe((event, state) => {
    if (event.type === 'opened') {
      splitStart =
        (event.progress[PROGRESS_KEY] as SplitStart | undefined) ??
        FIRST_SPLIT_START;
    } else if (event.type === 'sampleAdded') {
      handleInterval(event.interval, state);
    }
  });
}
