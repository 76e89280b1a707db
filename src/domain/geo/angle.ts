export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the angle equivalent to `angleDeg` that is nearest to `referenceDeg`. */
export function unwrapAngleDeg(angleDeg: number, referenceDeg: number): number {
  return angleDeg - 360 * Math.round((angleDeg - referenceDeg) / 360);
}

/** Returns the equivalent angle from -180 up to 180. */
export function wrapAngleDeg(angleDeg: number): number {
  // An import calls this for every point, nearly always with an angle in range.
  return angleDeg >= -180 && angleDeg < 180
    ? angleDeg
    : unwrapAngleDeg(angleDeg, 0);
}
