import {interpolateValue} from '../../interpolateValue';

interface DistancePoint {
  distanceM: number;
  timeS: number;
}

/** Times the most recent `lengthM` meters. */
export class DistanceWindow {
  durationS?: number;
  bestDurationS?: number;
  private readonly points: DistancePoint[] = [{distanceM: 0, timeS: 0}];

  constructor(private readonly lengthM: number) {}

  /** Any time since the previous point beyond `movingS` was spent standing. */
  appendPoint(point: DistancePoint, movingS: number): void {
    const previous = this.points[this.points.length - 1];
    if (point.timeS - movingS > previous.timeS) {
      this.points.push({...previous, timeS: point.timeS - movingS});
    }
    this.points.push(point);
    if (point.distanceM >= this.lengthM) {
      this.durationS =
        point.timeS - this.advanceStart(point.distanceM - this.lengthM);
      this.bestDurationS = Math.min(
        this.bestDurationS ?? Infinity,
        this.durationS,
      );
    }
  }

  /** Drops the points that `startM` no longer needs, and returns the time at which it was passed. */
  private advanceStart(startM: number): number {
    while (this.points[1].distanceM <= startM) {
      this.points.shift();
    }
    const [before, after] = this.points;
    const fraction =
      (startM - before.distanceM) / (after.distanceM - before.distanceM);
    return interpolateValue(before.timeS, after.timeS, fraction);
  }
}
