export const RIDING_POSITIONS = ['upright', 'hoods', 'drops', 'aero'] as const;
export const SURFACES = ['asphalt', 'gravel', 'dirt'] as const;

export type RidingPosition = (typeof RIDING_POSITIONS)[number];
export type Surface = (typeof SURFACES)[number];

export interface Bike {
  id: string;
  name: string;
  massKg: number;
  position: RidingPosition;
  surface: Surface;
  /** Drag area in m². */
  cda: number;
  /** Coefficient of rolling resistance. */
  crr: number;
  wheelCircumferenceM: number;
  /** Smallest first. Empty until the rider enters them. */
  chainringTeeth: number[];
  /** Largest first. Empty until the rider enters them. */
  sprocketTeeth: number[];
}

export const CDA_BY_POSITION: Record<RidingPosition, number> = {
  upright: 0.5,
  hoods: 0.36,
  drops: 0.32,
  aero: 0.26,
};

export const CRR_BY_SURFACE: Record<Surface, number> = {
  asphalt: 0.005,
  gravel: 0.01,
  dirt: 0.016,
};

export const MAX_BIKE_NAME_LENGTH = 40;
export const BIKE_MASS_RANGE_KG = {min: 3, max: 80};
export const CDA_RANGE = {min: 0.1, max: 1};
export const CRR_RANGE = {min: 0.001, max: 0.05};

/** A road bike on 700 × 25 tires. */
export const DEFAULT_BIKE_SETUP: Omit<Bike, 'id' | 'name'> = {
  massKg: 9,
  position: 'hoods',
  surface: 'asphalt',
  cda: CDA_BY_POSITION.hoods,
  crr: CRR_BY_SURFACE.asphalt,
  wheelCircumferenceM: 2.105,
  chainringTeeth: [],
  sprocketTeeth: [],
};
