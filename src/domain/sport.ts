export const SPORTS = ['ride', 'run', 'indoorRide'] as const;

export type Sport = (typeof SPORTS)[number];

export const OUTDOOR_SPORTS: readonly Sport[] = ['ride', 'run'];
export const CYCLING_SPORTS: readonly Sport[] = ['ride', 'indoorRide'];

export function isOutdoorSport(sport: Sport): boolean {
  return OUTDOOR_SPORTS.includes(sport);
}

export function isCyclingSport(sport: Sport): boolean {
  return CYCLING_SPORTS.includes(sport);
}
