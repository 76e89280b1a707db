import {
  addToAggregate,
  type Aggregate,
  getAverage,
} from '../../activity/aggregate';

export const CHART_DURATION_S = 600;
const BUCKET_DURATION_S = 5;
const BUCKET_COUNT = CHART_DURATION_S / BUCKET_DURATION_S;

/** The last 10 minutes of moving time, as averages over 5 s. */
export class LiveChartSeries {
  /** Replaced once per bucket, so that a chart is redrawn only then. `null` is a gap. */
  values: readonly (number | null)[] = [];
  private bucket?: Aggregate;
  private bucketS = 0;

  appendValue(value: number | undefined, durationS: number): void {
    for (let second = 0; second < durationS; second++) {
      this.bucket = addToAggregate(this.bucket, value, 1);
      this.bucketS++;
      if (this.bucketS === BUCKET_DURATION_S) {
        this.completeBucket();
      }
    }
  }

  private completeBucket(): void {
    const average = getAverage(this.bucket);
    if (average !== undefined || this.values.length > 0) {
      this.values = this.values.slice(1 - BUCKET_COUNT).concat(average ?? null);
    }
    this.bucket = undefined;
    this.bucketS = 0;
  }
}
