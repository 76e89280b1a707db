const STEP_DURATION_S = 30;
/** Heart rate needs several minutes to settle, which distorts a shorter first half. */
const MIN_DURATION_S = 20 * 60;

/** Compares the output per heartbeat in the two halves of an activity. */
export class DecouplingTracker {
  /** Positive if the second half gave less output per heartbeat. */
  decouplingPct?: number;
  private outputSum = 0;
  private hrSum = 0;
  private durationS = 0;
  private readonly stepTotals: {outputSum: number; hrSum: number}[] = [];

  /** `output` is power on a bike and speed on a run. */
  appendReading(output: number, hr: number, durationS: number): void {
    this.outputSum += output * durationS;
    this.hrSum += hr * durationS;
    this.durationS += durationS;
    if (this.durationS >= (this.stepTotals.length + 1) * STEP_DURATION_S) {
      this.stepTotals.push({outputSum: this.outputSum, hrSum: this.hrSum});
      this.decouplingPct = this.compareHalves();
    }
  }

  private compareHalves(): number | undefined {
    if (this.durationS < MIN_DURATION_S) {
      return undefined;
    }
    const first = this.stepTotals[Math.floor(this.stepTotals.length / 2) - 1];
    const firstRatio = first.outputSum / first.hrSum;
    const secondRatio =
      (this.outputSum - first.outputSum) / (this.hrSum - first.hrSum);
    return firstRatio > 0 ? 100 * (1 - secondRatio / firstRatio) : undefined;
  }
}
