import {parseDecimal} from '../../parseDecimal';
import {collapseWhitespace} from './collapseWhitespace';
import type {FileMessage} from './parsedWorkout';

/** A time, a text and an optional display duration, separated by single spaces. */
const SPACED_ROW_PATTERN = /^(\S+) ?(.*?)(?: [\d.,]+)?$/;

function parseRow(row: string): FileMessage {
  const [timeText = '', text = ''] = row.includes('\t')
    ? row.split(/\t+/)
    : (SPACED_ROW_PATTERN.exec(collapseWhitespace(row)) ?? []).slice(1);
  return {offset: parseDecimal(timeText), text};
}

/**
 * Reads the rows of `[COURSE TEXT]`. No header states the unit of their times:
 * TrainerRoad and GoldenCheetah write whole seconds, other editors decimal minutes.
 */
export function readCourseText(
  rows: string[],
  durationS: number,
): FileMessage[] {
  const messages = rows.map(parseRow);
  const isInMinutes =
    rows.some(row => /^\d*[.,]\d/.test(row)) &&
    !messages.some(({offset}) => 60 * offset > durationS);
  return messages.map(({offset, text}) => ({
    offset: Math.round(isInMinutes ? 60 * offset : offset),
    text,
  }));
}
