import truncate from 'lodash/truncate';
import {parseDecimal} from '../../parseDecimal';
import {FTP_RANGE_W} from '../../profile';
import type {Task} from '../../task';
import {
  type Step,
  STEP_DURATION_RANGE_S,
  TARGET_RANGES_PCT,
} from '../../workouts/workout';
import {createTextDecoder} from '../createTextDecoder';
import {ImportError} from '../importError';
import type {FileFormat} from '../importFile';
import {collapseWhitespace} from './collapseWhitespace';
import {appendItem, createRamp, getTotalLength} from './importedSteps';
import {MAX_MESSAGE_COUNT, type ParsedWorkout} from './parsedWorkout';
import {readCourseText} from './readCourseText';

const HEAD_BYTES = 4096;
const LINES_PER_SLICE = 500;
/** Longer than the longest description that is kept. It bounds the work per line. */
const MAX_LINE_LENGTH = 4096;
const LINE_PATTERN = /([^\r\n]*)(?:\r\n?|\n|$)/g;
const UNIT_PATTERN = /^MINUTES\s+(WATTS|PERCENT|FTP)$/i;
const LAP_MARKER_PATTERN = /^\S+\s+LAP\b/i;

/** ERG and MRC differ only in the unit that their header declares. */
export const COURSE_FORMAT: FileFormat = {
  extensions: ['erg', 'mrc'],
  matchesContent: bytes =>
    /^\s*\[COURSE (HEADER|DATA)]/im.test(
      createTextDecoder(bytes).decode(bytes.subarray(0, HEAD_BYTES)),
    ),
};

interface Line {
  lineNumber: number;
  text: string;
}

interface Course {
  /** The last section marker, in uppercase. */
  section: string;
  /** By uppercase key. */
  header: Map<string, string>;
  isInWatts?: boolean;
  isDataComplete: boolean;
  athleteFtpW?: number;
  lastPoint?: {timeS: number; powerPct: number};
  steps: Step[];
  textRows: string[];
}

/** Returns `text` without its comment, and with single spaces. */
function getContent(text: string): string {
  return collapseWhitespace(text.split(';', 1)[0]);
}

function readHeaderLine(course: Course, {text}: Line): void {
  const unit = UNIT_PATTERN.exec(getContent(text))?.[1];
  if (unit) {
    course.isInWatts = unit.toUpperCase() === 'WATTS';
    return;
  }
  const [key, ...valueParts] = collapseWhitespace(text).split('=');
  course.header.set(key.trim().toUpperCase(), valueParts.join('=').trim());
}

function getReferenceFtpW({header, athleteFtpW}: Course): number {
  const value = getContent(header.get('FTP') ?? '');
  const ftpW = value ? parseDecimal(value) : athleteFtpW;
  if (ftpW === undefined) {
    throw new ImportError('ftpRequired');
  }
  if (!(ftpW >= FTP_RANGE_W.min && ftpW <= FTP_RANGE_W.max)) {
    throw new ImportError('invalidValue', {field: 'FTP', value});
  }
  return ftpW;
}

/** Each row is a corner of the power profile, so two rows at different times make a step. */
function readDataLine(course: Course, line: Line): void {
  if (course.isInWatts === undefined) {
    throw new ImportError('missingCourseUnit');
  }
  const [timeText, powerText = ''] = getContent(line.text).split(' ');
  const timeS = Math.round(60 * parseDecimal(timeText));
  const power = parseDecimal(powerText.replace(/%$/, ''));
  const powerPct =
    course.isInWatts && !powerText.endsWith('%')
      ? (100 * power) / getReferenceFtpW(course)
      : power;
  const previous = course.lastPoint ?? {timeS, powerPct};
  const durS = timeS - previous.timeS;
  const isInRange =
    durS <= STEP_DURATION_RANGE_S.max &&
    powerPct <= TARGET_RANGES_PCT.power.max;
  if (!isInRange || durS < 0) {
    throw new ImportError(durS < 0 ? 'courseTimeOrder' : 'invalidCourseRow', {
      lineNumber: line.lineNumber,
      text: truncate(collapseWhitespace(line.text)),
    });
  }
  if (durS > 0) {
    const effort = createRamp('power', previous.powerPct, powerPct);
    appendItem(course.steps, {role: 'work', durS, ...effort});
  }
  course.lastPoint = {timeS, powerPct};
}

function readLine(course: Course, line: Line): void {
  const content = getContent(line.text);
  if (content === '') {
    return;
  }
  if (content.startsWith('[')) {
    course.isDataComplete ||= course.section === '[COURSE DATA]';
    course.section = content.toUpperCase();
  } else if (course.section === '[COURSE HEADER]') {
    readHeaderLine(course, line);
  } else if (
    course.section === '[COURSE DATA]' &&
    !LAP_MARKER_PATTERN.test(content)
  ) {
    readDataLine(course, line);
  } else if (
    course.section === '[COURSE TEXT]' &&
    course.textRows.length <= MAX_MESSAGE_COUNT
  ) {
    course.textRows.push(line.text);
  }
}

/** Watts are relative to the FTP in the header, or to `athleteFtpW` if it has none. */
export function* readCourseFile(
  bytes: Uint8Array,
  athleteFtpW?: number,
): Task<ParsedWorkout> {
  const text = createTextDecoder(bytes).decode(bytes);
  const course: Course = {
    section: '',
    header: new Map(),
    isDataComplete: false,
    athleteFtpW,
    steps: [],
    textRows: [],
  };
  let lineNumber = 0;
  for (const match of text.matchAll(LINE_PATTERN)) {
    lineNumber++;
    const lineText = match[1].slice(0, MAX_LINE_LENGTH);
    readLine(course, {lineNumber, text: lineText.trim()});
    if (lineNumber % LINES_PER_SLICE === 0) {
      yield match.index / text.length;
    }
  }
  if (course.steps.length > 0 && !course.isDataComplete) {
    throw new ImportError('truncated');
  }
  return {
    name: (course.header.get('FILE NAME') ?? '').replace(/\.(erg|mrc)$/i, ''),
    description: course.header.get('DESCRIPTION') ?? '',
    sport: 'ride',
    steps: course.steps,
    messages: readCourseText(course.textRows, getTotalLength(course.steps)),
  };
}
