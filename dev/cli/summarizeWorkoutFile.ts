import type {ImportFile} from '../../src/domain/formats/importFile';
import {readWorkoutFile} from '../../src/domain/formats/workout/readWorkoutFile';
import {completeTask} from '../../src/domain/task';
import {
  createTimeline,
  getTimelineDurationS,
} from '../../src/domain/workouts/timeline';

/** Stands in for the profile's FTP. No printed field depends on it. */
const FTP_W = 250;

export function summarizeWorkoutFile(file: ImportFile): object {
  const workout = completeTask(readWorkoutFile(file, FTP_W));
  const timeline = createTimeline(workout);
  return {
    name: workout.name,
    durationS: getTimelineDurationS(timeline),
    stepCount: timeline.length,
  };
}
