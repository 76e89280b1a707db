import type {Bike} from './bike';

const GRAVITY_MS2 = 9.81;
const AIR_DENSITY_KG_M3 = 1.225;
const DRIVETRAIN_EFFICIENCY = 0.976;

export interface RiderModel extends Pick<Bike, 'cda' | 'crr'> {
  /** Rider plus bike. */
  totalMassKg: number;
}

export interface RidingConditions {
  speedMs: number;
  gradePct: number;
  headwindMs: number;
}

export function createRiderModel(
  {massKg, cda, crr}: Pick<Bike, 'massKg' | 'cda' | 'crr'>,
  weightKg: number,
): RiderModel {
  return {totalMassKg: massKg + weightKg, cda, crr};
}

/** Returns air density × drag area, the form in which trainers take drag. */
export function getWindCoefficientKgPerM(cda: number): number {
  return AIR_DENSITY_KG_M3 * cda;
}

/** Returns the power at the pedals that holds a steady speed. */
export function estimatePowerW(
  {totalMassKg, cda, crr}: RiderModel,
  {speedMs, gradePct, headwindMs}: RidingConditions,
): number {
  const slopeRad = Math.atan(gradePct / 100);
  const roadForceN =
    totalMassKg * GRAVITY_MS2 * (crr * Math.cos(slopeRad) + Math.sin(slopeRad));
  // Drag keeps the sign of the air speed: a tailwind faster than the rider pushes.
  const airSpeedMs = speedMs + headwindMs;
  const dragForceN =
    0.5 * AIR_DENSITY_KG_M3 * cda * airSpeedMs * Math.abs(airSpeedMs);
  return Math.max(
    0,
    ((roadForceN + dragForceN) * speedMs) / DRIVETRAIN_EFFICIENCY,
  );
}
