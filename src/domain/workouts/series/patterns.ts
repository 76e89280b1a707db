import type {Effort} from '../workout';
import type {Series} from './series';
import {createRest, createWork, joinWithRest} from './steps';

/** The warm-up and cool-down of each easy template. */
const EASY_TEMPLATE_MIN = 10;

interface Pattern extends Pick<Series, 'description' | 'template'> {
  title: string;
}

interface IntervalPattern extends Pattern, Pick<Series, 'rows'> {
  work: Effort;
  /** Defaults to the template's. */
  rest?: Effort;
}

/** Returns "90 min", "2 h" or "2 h 30". */
function formatMinutes(durationMin: number): string {
  if (durationMin < 120) {
    return `${durationMin} min`;
  }
  const hoursText = `${Math.floor(durationMin / 60)} h`;
  return durationMin % 60 ? `${hoursText} ${durationMin % 60}` : hoursText;
}

/** One effort inside an easy template. `totalsMin` includes the template. */
export function defineContinuous({
  title,
  work,
  totalsMin,
  ...series
}: Pattern & {work: Effort; totalsMin: number[]}): Series {
  return {
    ...series,
    rows: totalsMin.map(totalMin => [totalMin]),
    formatName: totalMin => `${title} ${formatMinutes(totalMin)}`,
    createMainSet: totalMin => [createWork(totalMin - EASY_TEMPLATE_MIN, work)],
  };
}

/** Rows: total minutes including an easy template, minutes at `finish`. */
export function defineFastFinish({
  title,
  work,
  finish,
  ...series
}: IntervalPattern & {finish: Effort}): Series {
  return {
    ...series,
    formatName: totalMin => `${title} ${formatMinutes(totalMin)}`,
    createMainSet: (totalMin, finishMin) => [
      createWork(totalMin - finishMin - EASY_TEMPLATE_MIN, work),
      createWork(finishMin, finish),
    ],
  };
}

/** Rows: repetitions, work minutes, rest minutes. A single repetition has no rest. */
export function defineIntervals({
  title,
  work,
  template,
  rest = template.rest,
  ...series
}: IntervalPattern): Series {
  return {
    ...series,
    template,
    formatName: (repeat, workMin) =>
      repeat === 1
        ? `${title} ${workMin} min`
        : `${title} ${repeat} × ${workMin}`,
    createMainSet(repeat, workMin, restMin) {
      const step = createWork(workMin, work);
      return repeat === 1
        ? [step]
        : [{repeat, steps: [step, createRest(restMin, rest)]}];
    },
  };
}

/** Rows: repetitions, work seconds, rest seconds. */
export function defineShortIntervals(pattern: IntervalPattern): Series {
  const series = defineIntervals(pattern);
  return {
    ...series,
    formatName: (repeat, workS) => `${pattern.title} ${repeat} × ${workS} s`,
    createMainSet: (repeat, workS, restS) =>
      series.createMainSet(repeat, workS / 60, restS / 60),
  };
}

/** Rows: repetitions, work minutes including the start, rest minutes. */
export function defineHardStarts({
  start,
  startS,
  ...pattern
}: IntervalPattern & {start: Effort; startS: number}): Series {
  return {
    ...defineIntervals(pattern),
    createMainSet: (repeat, workMin, restMin) => [
      {
        repeat,
        steps: [
          createWork(startS / 60, start),
          createWork(workMin - startS / 60, pattern.work),
          createRest(restMin, pattern.template.rest),
        ],
      },
    ],
  };
}

/** Rows: the minutes of each interval. */
export function defineLadder({
  title,
  work,
  restMin,
  ...series
}: IntervalPattern & {restMin: number}): Series {
  return {
    ...series,
    formatName: (...durationsMin) => `${title} ${durationsMin.join('-')}`,
    createMainSet: (...durationsMin) =>
      joinWithRest(
        durationsMin.map(workMin => createWork(workMin, work)),
        createRest(restMin, series.template.rest),
      ),
  };
}

/** Consecutive efforts without rest. Rows: the minutes at each of `efforts`. */
export function defineStages({
  title,
  efforts,
  ...series
}: Pattern & Pick<Series, 'rows'> & {efforts: Effort[]}): Series {
  return {
    ...series,
    formatName: (...durationsMin) => `${title} ${durationsMin.join('-')}`,
    createMainSet: (...durationsMin) =>
      efforts.map((effort, index) => createWork(durationsMin[index], effort)),
  };
}
