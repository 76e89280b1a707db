const UINT16_MODULUS = 65_536;
const STOP_TIMEOUT_MS = 3000;

/** The last wheel or crank revolution that a sensor has seen. */
export interface RevolutionEvent {
  count: number;
  /** In ticks, modulo 65536. */
  eventTime: number;
  ticksPerS: number;
}

export interface RevolutionRate {
  baseline: RevolutionEvent;
  /** The monotonic time at which `baseline` arrived. */
  baselineMs: number;
  revolutionsPerS?: number;
  /** The plausible revolutions since the first event. */
  totalCount: number;
}

interface CounterRules {
  /** True for a 16-bit count. A 32-bit count that decreases has been reset. */
  hasRollover: boolean;
  maxRevolutionsPerS: number;
}

export function createRevolutionEvent(
  count: number | undefined,
  eventTime: number | undefined,
  ticksPerS: number,
): RevolutionEvent | undefined {
  return count === undefined || eventTime === undefined
    ? undefined
    : {count, eventTime, ticksPerS};
}

function subtractUint16(value: number, previousValue: number): number {
  return (value - previousValue + UINT16_MODULUS) % UINT16_MODULUS;
}

/** Sensors repeat their last event between revolutions, so only a timeout means 0. */
export function getRevolutionsPerS(
  rate: RevolutionRate,
  timeMs: number,
): number | undefined {
  return timeMs - rate.baselineMs >= STOP_TIMEOUT_MS ? 0 : rate.revolutionsPerS;
}

export function updateRevolutionRate(
  rate: RevolutionRate | undefined,
  {event, timeMs}: {event: RevolutionEvent; timeMs: number},
  {hasRollover, maxRevolutionsPerS}: CounterRules,
): RevolutionRate {
  if (rate === undefined) {
    return {baseline: event, baselineMs: timeMs, totalCount: 0};
  }
  const {baseline, baselineMs, totalCount} = rate;
  if (event.count === baseline.count) {
    return rate;
  }
  const count = hasRollover
    ? subtractUint16(event.count, baseline.count)
    : event.count - baseline.count;
  const durationS =
    subtractUint16(event.eventTime, baseline.eventTime) / event.ticksPerS;
  const rolloverPeriodMs = (1000 * UINT16_MODULUS) / event.ticksPerS;
  const isPlausible =
    count > 0 &&
    count <= maxRevolutionsPerS * durationS &&
    timeMs - baselineMs < rolloverPeriodMs;
  return {
    baseline: event,
    baselineMs: timeMs,
    revolutionsPerS: isPlausible
      ? count / durationS
      : getRevolutionsPerS(rate, timeMs),
    totalCount: isPlausible ? totalCount + count : totalCount,
  };
}
