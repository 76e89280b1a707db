/** Each reason is a key under `errors` in `i18n/en/files.json`. */
type ImportErrorReason =
  | 'compressed'
  | 'courseTimeOrder'
  | 'damaged'
  | 'ftpRequired'
  | 'invalidCourseRow'
  | 'invalidValue'
  | 'malformedXml'
  | 'missingAttribute'
  | 'missingCourseUnit'
  | 'newerBackup'
  | 'noActivity'
  | 'noSteps'
  | 'notBackup'
  | 'noTimes'
  | 'noTrack'
  | 'singlePosition'
  | 'tooLarge'
  | 'tooManySteps'
  | 'truncated'
  | 'unknownStep'
  | 'unreadable'
  | 'unsupportedSport'
  | 'wrongFormat';

/** A file was rejected. `formatImportError` returns the message for the user. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    /** The values that the message interpolates. */
    readonly parameters: Record<string, string | number> = {},
  ) {
    super(`The file was rejected with reason ${reason}`);
  }
}
