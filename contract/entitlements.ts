/** In ascending order: a tier includes everything in the tiers before it. */
export const TIERS = ['free', 'tier1', 'tier2'] as const;

export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;

export const FREE_DATA_SCREEN_COUNT = 3;

/** The lowest tier that includes each paid feature. Everything else is free. */
export const REQUIRED_TIERS = {
  unlimitedDataScreens: 'tier1',
  radar: 'tier1',
  workouts: 'tier1',
  estimatedPower: 'tier1',
  liveSegments: 'tier1',
  offlineMaps: 'tier1',
  liveTracking: 'tier1',
  fitnessTrends: 'tier2',
  seasonCurves: 'tier2',
  wPrimeBalance: 'tier2',
  routeSimulation: 'tier2',
} as const satisfies Record<string, PaidTier>;

export type PaidFeature = keyof typeof REQUIRED_TIERS;

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);
}

export function hasEntitlement(tier: Tier, feature: PaidFeature): boolean {
  return includesTier(tier, REQUIRED_TIERS[feature]);
}
