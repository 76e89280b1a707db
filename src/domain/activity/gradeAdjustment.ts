import clamp from 'lodash/clamp';

const LEVEL_COST_J_PER_KG_M = 3.6;
/** From the fifth power of the slope down to the constant. */
const COST_COEFFICIENTS = [
  155.4,
  -30.4,
  -43.3,
  46.3,
  19.5,
  LEVEL_COST_J_PER_KG_M,
];
/** The range that the polynomial was fitted to. */
const MAX_SLOPE = 0.45;

/** Returns the energy cost of running at `gradePct` relative to level ground (Minetti et al., 2002). */
export function getRunningCostFactor(gradePct: number): number {
  const slope = clamp(gradePct / 100, -MAX_SLOPE, MAX_SLOPE);
  const cost = COST_COEFFICIENTS.reduce(
    (total, coefficient) => total * slope + coefficient,
  );
  return cost / LEVEL_COST_J_PER_KG_M;
}
