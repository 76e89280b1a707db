/** Running totals of the last `capacityS` seconds in a ring buffer, so that any window costs O(1). */
export class RollingSeries {
  private readonly sums: Float64Array;
  private readonly readingCounts: Uint32Array;
  private secondCount = 0;

  constructor(private readonly capacityS: number) {
    this.sums = new Float64Array(capacityS + 1);
    this.readingCounts = new Uint32Array(capacityS + 1);
  }

  appendValue(value: number | undefined, durationS: number): void {
    for (let count = Math.min(durationS, this.capacityS); count > 0; count--) {
      const previousIndex = this.getIndex(0);
      this.secondCount++;
      const index = this.getIndex(0);
      this.sums[index] = this.sums[previousIndex] + (value ?? 0);
      this.readingCounts[index] =
        this.readingCounts[previousIndex] + (value === undefined ? 0 : 1);
    }
  }

  /** Averages the readings of the last `windowS` seconds, if there are any. */
  getAverage(windowS: number): number | undefined {
    const readingCount = this.sumWindow(this.readingCounts, windowS);
    return readingCount === 0
      ? undefined
      : this.sumWindow(this.sums, windowS) / readingCount;
  }

  /** Counts a missing reading as 0, so that a gap cannot raise a peak. Absent before `windowS`. */
  getSustainedAverage(windowS: number): number | undefined {
    return this.secondCount < windowS
      ? undefined
      : this.sumWindow(this.sums, windowS) / windowS;
  }

  private sumWindow(totals: ArrayLike<number>, windowS: number): number {
    return totals[this.getIndex(0)] - totals[this.getIndex(windowS)];
  }

  private getIndex(ageS: number): number {
    return Math.max(0, this.secondCount - ageS) % this.sums.length;
  }
}
