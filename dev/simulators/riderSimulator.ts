import sortedLastIndex from 'lodash/sortedLastIndex';
import {
  type GeoPoint,
  measureBearingDeg,
  measureDistanceM,
  movePoint,
} from '../../src/domain/geo/point';
import type {Fix} from '../../src/domain/recording/fix';
import type {FakeLocation} from '../fakes/fakeLocation';

export interface TrackPoint extends GeoPoint {
  ele?: number;
}

/** Moves along a track and reports fixes. It repeats a closed track and stops at the end of an open one. */
export class RiderSimulator {
  speedMs = 0;
  /** How far to the right of the track the rider is. */
  lateralOffsetM = 0;
  hasSignal = true;
  /** The distance along the track. */
  positionM = 0;
  private track: readonly TrackPoint[] = [];
  private cumulativeDistancesM: number[] = [];

  constructor(
    private readonly location: FakeLocation,
    track: readonly TrackPoint[],
  ) {
    this.setTrack(track);
  }

  /** Places the rider at the start of `track`, which needs at least two points. */
  setTrack(track: readonly TrackPoint[]): void {
    let distanceM = 0;
    this.track = track;
    this.positionM = 0;
    this.cumulativeDistancesM = track.map((point, index) => {
      distanceM += measureDistanceM(track[index - 1] ?? point, point);
      return distanceM;
    });
  }

  advanceSecond(): void {
    const lastIndex = this.track.length - 1;
    const lengthM = this.cumulativeDistancesM[lastIndex];
    const isLoop = measureDistanceM(this.track[0], this.track[lastIndex]) < 1;
    const speedMs = isLoop
      ? this.speedMs
      : Math.min(this.speedMs, lengthM - this.positionM);
    this.positionM = isLoop
      ? (this.positionM + speedMs) % lengthM
      : this.positionM + speedMs;
    if (this.hasSignal) {
      this.location.emitFix(this.createFix(speedMs));
    }
  }

  private createFix(speedMs: number): Fix {
    const index =
      Math.min(
        sortedLastIndex(this.cumulativeDistancesM, this.positionM),
        this.track.length - 1,
      ) - 1;
    const [from, to] = [this.track[index], this.track[index + 1]];
    const offsetM = this.positionM - this.cumulativeDistancesM[index];
    const fraction = offsetM / (measureDistanceM(from, to) || 1);
    const headingDeg = measureBearingDeg(from, to);
    const point = movePoint(from, offsetM, headingDeg);
    return {
      ...movePoint(point, this.lateralOffsetM, headingDeg + 90),
      ele:
        from.ele === undefined || to.ele === undefined
          ? undefined
          : from.ele + fraction * (to.ele - from.ele),
      accuracyM: 5,
      speedMs,
      headingDeg,
    };
  }
}
