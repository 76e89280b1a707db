import {estimatePowerW, type RiderModel} from '../estimatedPower';

const MAX_SPEED_MS = 40;
const TOLERANCE_MS = 0.001;

/** Returns the speed that `powerW` holds in still air, by bisection. */
export function solveSpeedMs(
  riderModel: RiderModel,
  powerW: number,
  gradePct = 0,
): number {
  let lowMs = 0;
  let highMs = MAX_SPEED_MS;
  while (highMs - lowMs > TOLERANCE_MS) {
    const speedMs = (lowMs + highMs) / 2;
    const conditions = {speedMs, gradePct, headwindMs: 0};
    if (estimatePowerW(riderModel, conditions) < powerW) {
      lowMs = speedMs;
    } else {
      highMs = speedMs;
    }
  }
  return lowMs;
}
