import {ImportError} from '../../src/domain/formats/importError';
import {formatImportError} from '../../src/i18n/formatImportError';

/** Prints the result as one JSON object, or the error's message with exit code 1. */
export function runCommand(command: () => Promise<object>): void {
  command().then(
    result =>
      console.log(JSON.stringify(result, (_key, value) => value ?? null)),
    (error: Error) => {
      console.error(
        error instanceof ImportError ? formatImportError(error) : error.message,
      );
      process.exitCode = 1;
    },
  );
}
