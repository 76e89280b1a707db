/** A time-weighted running total of one reading. */
export interface Aggregate {
  /** The sum of value × seconds. */
  sum: number;
  durationS: number;
  min: number;
  max: number;
}

/** An absent `value` leaves the aggregate unchanged. */
export function addToAggregate(
  aggregate: Aggregate | undefined,
  value: number | undefined,
  durationS: number,
): Aggregate | undefined {
  if (value === undefined || durationS === 0) {
    return aggregate;
  }
  if (aggregate === undefined) {
    return {sum: value * durationS, durationS, min: value, max: value};
  }
  return {
    sum: aggregate.sum + value * durationS,
    durationS: aggregate.durationS + durationS,
    min: Math.min(aggregate.min, value),
    max: Math.max(aggregate.max, value),
  };
}

export function getAverage(
  aggregate: Aggregate | undefined,
): number | undefined {
  return aggregate && aggregate.sum / aggregate.durationS;
}
