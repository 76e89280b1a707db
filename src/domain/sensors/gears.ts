import type {Bike} from '../bike';
import type {GearPosition} from './sensorValues';

export interface Gears extends GearPosition {
  frontTeeth?: number;
  rearTeeth?: number;
  ratio?: number;
  /** The distance that one crank revolution covers. */
  developmentM?: number;
}

/** A list of another length describes another drivetrain, and would give wrong teeth. */
function findTeeth(
  teeth: readonly number[],
  gear: number | undefined,
  gearCount: number | undefined,
): number | undefined {
  return gear !== undefined && teeth.length === gearCount
    ? teeth[gear - 1]
    : undefined;
}

export function resolveGears(position: GearPosition, bike: Bike): Gears {
  // A drivetrain with one chainring reports no front gear.
  const {frontGear = 1, frontGearCount = 1, rearGear, rearGearCount} = position;
  const frontTeeth = findTeeth(bike.chainringTeeth, frontGear, frontGearCount);
  const rearTeeth = findTeeth(bike.sprocketTeeth, rearGear, rearGearCount);
  const ratio = frontTeeth && rearTeeth && frontTeeth / rearTeeth;
  const developmentM = ratio && ratio * bike.wheelCircumferenceM;
  return {...position, frontTeeth, rearTeeth, ratio, developmentM};
}

/** Returns teeth such as "34×25" if they are known, and otherwise positions such as "1/4". */
export function formatGears(gears: Gears): string | undefined {
  const {frontTeeth, rearTeeth, frontGear, rearGear} = gears;
  return frontTeeth && rearTeeth
    ? `${frontTeeth}×${rearTeeth}`
    : [frontGear, rearGear].filter(Boolean).join('/') || undefined;
}
