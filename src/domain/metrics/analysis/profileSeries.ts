const MAX_POINT_COUNT = 240;
const INITIAL_SPACING_M = 20;

/** The elevation at equal distances. The spacing doubles whenever the series is full. */
export class ProfileSeries {
  values: readonly number[] = [];
  private spacingM = INITIAL_SPACING_M;

  appendPoint(distanceM: number, eleM: number): void {
    while (distanceM >= this.values.length * this.spacingM) {
      this.values = this.values.concat(eleM);
      if (this.values.length > MAX_POINT_COUNT) {
        this.values = this.values.filter((_, index) => index % 2 === 0);
        this.spacingM *= 2;
      }
    }
  }
}
