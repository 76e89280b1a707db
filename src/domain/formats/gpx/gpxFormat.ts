import type {GeoPoint} from '../../geo/point';
import {createTextDecoder} from '../createTextDecoder';
import {ImportError} from '../importError';
import type {FileFormat} from '../importFile';
import {readRootElementName} from '../readXml';

export const GPX_MIME_TYPE = 'application/gpx+xml';
const MAX_BLANK_FILE_BYTES = 1024;

export const GPX_FORMAT: FileFormat = {
  extensions: ['gpx'],
  matchesContent: bytes => readRootElementName(bytes) === 'gpx',
};

function isBlank(bytes: Uint8Array): boolean {
  return (
    bytes.length <= MAX_BLANK_FILE_BYTES &&
    createTextDecoder(bytes).decode(bytes).trim() === ''
  );
}

export function assertGpxContent(bytes: Uint8Array): void {
  if (isBlank(bytes)) {
    throw new ImportError('noTrack');
  }
  if (!GPX_FORMAT.matchesContent(bytes)) {
    throw new ImportError('wrongFormat', {format: 'GPX'});
  }
}

/** Returns NaN for anything but a number. Some programs write their locale's decimal comma. */
export function parseGpxNumber(text: string): number {
  return Number(text) || (text.trim() ? Number(text.replace(',', '.')) : NaN);
}

function parseCoordinate(field: string, maxDeg: number, text = ''): number {
  const valueDeg = parseGpxNumber(text);
  if (!(valueDeg >= -maxDeg && valueDeg <= maxDeg)) {
    throw new ImportError('invalidValue', {field, value: text.slice(0, 30)});
  }
  return valueDeg;
}

/** Absent for a point without a fix, which devices write without coordinates or at 0, 0. */
export function parseGpxPosition(
  attributes: Partial<Record<string, string>>,
): GeoPoint | undefined {
  if (!attributes.lat && !attributes.lon) {
    return undefined;
  }
  const lat = parseCoordinate('latitude', 90, attributes.lat);
  const lon = parseCoordinate('longitude', 180, attributes.lon);
  return lat === 0 && lon === 0 ? undefined : {lat, lon};
}
