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
import {attachMessages} from './attachMessages';
import {collapseWhitespace} from './collapseWhitespace';
import {assignRoles, getTotalLength} from './importedSteps';
import {MAX_MESSAGE_COUNT} from './parsedWorkout';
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

interface ImportedWorkout extends WorkoutContent {
  /** True if a message or a cadence target of the file could not be kept. */
  hasOmissions: boolean;
}

/** `ftpW` is needed only for a file in watts that does not state its own FTP. */
export function* readWorkoutFile(
  file: ImportFile,
  ftpW?: number,
): Task<ImportedWorkout> {
  const {readContent} = selectImporter(READERS, file);
  const parsed = yield* readContent(file.bytes, ftpW);
  const {sport, steps, messages, hasInvalidCadence = false} = parsed;
  if (steps.length === 0) {
    throw new ImportError('noSteps');
  }
  const name = collapseWhitespace(parsed.name || removeExtension(file.name));
  const totalLength = getTotalLength(steps);
  const validMessages = messages
    .slice(0, MAX_MESSAGE_COUNT)
    .filter(({offset}) => offset < totalLength);
  return {
    name: truncate(name, {length: MAX_WORKOUT_NAME_LENGTH}),
    description: truncate(parsed.description, {
      length: MAX_WORKOUT_DESCRIPTION_LENGTH,
    }),
    sport,
    steps: attachMessages(
      assignRoles(steps),
      validMessages.filter(({text}) => text.trim() !== ''),
    ),
    hasOmissions: hasInvalidCadence || validMessages.length < messages.length,
  };
}
