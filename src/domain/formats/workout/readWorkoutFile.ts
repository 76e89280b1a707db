import truncate from 'lodash/truncate';
import type {Task} from '../../task';
import {
  MAX_WORKOUT_DESCRIPTION_LENGTH,
  MAX_WORKOUT_NAME_LENGTH,
  type WorkoutContent,
} from '../../workouts/workout';
import {ImportError} from '../importError';
import {
  type FileFormat,
  type ImportFile,
  removeExtension,
  selectImporter,
} from '../importFile';
import {assignRoles} from './importedSteps';
import {COURSE_FORMAT, readCourseFile} from './readCourseFile';
import {readZwo, ZWO_FORMAT} from './readZwo';

const READERS: {format: FileFormat; readContent: typeof readCourseFile}[] = [
  {format: ZWO_FORMAT, readContent: readZwo},
  {format: COURSE_FORMAT, readContent: readCourseFile},
];

export const WORKOUT_FORMAT: FileFormat = {
  extensions: READERS.flatMap(({format}) => format.extensions),
  matchesContent: bytes =>
    READERS.some(({format}) => format.matchesContent(bytes)),
};

/** `ftpW` is needed only for a file in watts that does not state its own FTP. */
export function* readWorkoutFile(
  file: ImportFile,
  ftpW?: number,
): Task<WorkoutContent> {
  const {readContent} = selectImporter(READERS, file);
  const {name, description, sport, steps} = yield* readContent(
    file.bytes,
    ftpW,
  );
  if (steps.length === 0) {
    throw new ImportError('noSteps');
  }
  const title = (name || removeExtension(file.name))
    .replace(/[\s\0]+/g, ' ')
    .trim();
  return {
    name: truncate(title, {length: MAX_WORKOUT_NAME_LENGTH}),
    description: truncate(description, {
      length: MAX_WORKOUT_DESCRIPTION_LENGTH,
    }),
    sport,
    steps: assignRoles(steps),
  };
}
