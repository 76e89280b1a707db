/** One value per second, newest last. `null` is a missing reading (JSON-safe). */
export type RollingWindow = readonly (number | null)[];

export const ROLLING_WINDOW_S = 30;

export function appendToWindow(
  values: RollingWindow,
  value: number | undefined,
  durationS: number,
): RollingWindow {
  if (value === undefined && values.length === 0) {
    return values;
  }
  const addedCount = Math.min(durationS, ROLLING_WINDOW_S);
  const nextValues = values.slice(
    Math.max(0, values.length + addedCount - ROLLING_WINDOW_S),
  );
  for (let index = 0; index < addedCount; index++) {
    nextValues.push(value ?? null);
  }
  return nextValues;
}

/** Averages the last `durationS` seconds. Absent if the newest one is missing. */
export function getWindowAverage(
  values: RollingWindow,
  durationS: number,
): number | undefined {
  if (values.length === 0 || values[values.length - 1] === null) {
    return undefined;
  }
  let sum = 0;
  let count = 0;
  const startIndex = Math.max(0, values.length - durationS);
  for (let index = startIndex; index < values.length; index++) {
    const value = values[index];
    if (value !== null) {
      sum += value;
      count++;
    }
  }
  return sum / count;
}
