import type {ExternalFile} from '../../device/documentPicker';

const FILE_URL_PATTERN = /^(file|content):/i;
/** An Android content URL often ends in a number instead of a name. */
const FILE_NAME_PATTERN = /[^/:]+\.\w+$/;

/** Some Android apps do not encode the path, which can then contain a bare percent sign. */
function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

/** Returns the file that "Open with" delivered. Absent for any other link. */
export function parseFileUrl(url: string): ExternalFile | undefined {
  if (!FILE_URL_PATTERN.test(url)) {
    return undefined;
  }
  const path = decodePath(url.split('?')[0]);
  return {uri: url, name: path.match(FILE_NAME_PATTERN)?.[0] ?? ''};
}
