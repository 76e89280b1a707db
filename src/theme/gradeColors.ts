import {ZONE_COLORS} from './colors';

const LOW_GRADE_COLOR = '#8FC7F2';

/** In ascending order of `minGradePct`. */
export const GRADE_BANDS = [
  {minGradePct: 2, color: ZONE_COLORS[2]},
  {minGradePct: 5, color: ZONE_COLORS[3]},
  {minGradePct: 7, color: ZONE_COLORS[4]},
  {minGradePct: 9, color: ZONE_COLORS[5]},
];

export function getGradeColor(gradePct: number): string {
  const band = GRADE_BANDS.findLast(({minGradePct}) => gradePct >= minGradePct);
  return band?.color ?? LOW_GRADE_COLOR;
}
