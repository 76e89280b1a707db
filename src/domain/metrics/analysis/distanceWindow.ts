interface DistancePoint {
  distanceM: number;
  movingS: number;
}

/** Times the most recent `lengthM` meters. */
export class DistanceWindow {
  durationS?: number;
  bestDurationS?: number;
  private readonly points: DistancePoint[] = [{distanceM: 0, movingS: 0}];

  constructor(private readonly lengthM: number) {}

  appendPoint(point: DistancePoint): void {
    const startM = point.distanceM - this.lengthM;
    this.points.push(point);
    if (startM < 0) {
      return;
    }
    while (this.points[1].distanceM <= startM) {
      this.points.shift();
    }
    const [before, after] = this.points;
    const fraction =
      (startM - before.distanceM) / (after.distanceM - before.distanceM);
    const startS = before.movingS + fraction * (after.movingS - before.movingS);
    this.durationS = point.movingS - startS;
    this.bestDurationS = Math.min(
      this.bestDurationS ?? Infinity,
      this.durationS,
    );
  }
}
