import type {Cue, Turn} from '../../../contract/geo';
import type {Maneuver} from './valhalla';

/** `maneuverTypes` are Valhalla's. The others, such as departing or merging, need no cue. */
const TURN_DEFINITIONS: Record<Turn, {text: string; maneuverTypes: number[]}> =
  {
    straight: {text: 'Continue straight', maneuverTypes: [8, 17, 22]},
    slightLeft: {text: 'Bear left', maneuverTypes: [16]},
    left: {text: 'Turn left', maneuverTypes: [15]},
    sharpLeft: {text: 'Turn sharp left', maneuverTypes: [14]},
    slightRight: {text: 'Bear right', maneuverTypes: [9]},
    right: {text: 'Turn right', maneuverTypes: [10]},
    sharpRight: {text: 'Turn sharp right', maneuverTypes: [11]},
    keepLeft: {text: 'Keep left', maneuverTypes: [19, 21, 24]},
    keepRight: {text: 'Keep right', maneuverTypes: [18, 20, 23]},
    uTurn: {text: 'Make a U-turn', maneuverTypes: [12, 13]},
    roundabout: {text: 'Follow the roundabout', maneuverTypes: [26]},
    ferry: {text: 'Take the ferry', maneuverTypes: [28]},
    arrive: {text: 'Arrive at your destination', maneuverTypes: []},
  };

const TURNS_BY_MANEUVER_TYPE = new Map(
  Object.entries(TURN_DEFINITIONS).flatMap(([turn, {maneuverTypes}]) =>
    maneuverTypes.map(type => [type, turn as Turn] as const),
  ),
);

/** Matches "CG-2" and "B 87", which Valhalla lists before a road's name. */
const ROAD_NUMBER_PATTERN = /^\p{Lu}{0,3}[ -]?\d+\w?$/u;

function findStreetName(maneuver?: Maneuver): string | undefined {
  const names = maneuver?.begin_street_names ?? maneuver?.street_names ?? [];
  return names.find(name => !ROAD_NUMBER_PATTERN.test(name)) ?? names[0];
}

export function createCue(cue: Omit<Cue, 'text'>): Cue {
  const action = cue.roundaboutExit
    ? `At the roundabout, take exit ${cue.roundaboutExit}`
    : TURN_DEFINITIONS[cue.turn].text;
  return {
    ...cue,
    text: cue.streetName ? `${action} onto ${cue.streetName}` : action,
  };
}

/** Returns the turns, indexed into the leg's shape, without the arrival. */
export function convertManeuvers(maneuvers: Maneuver[]): Cue[] {
  return maneuvers.flatMap((maneuver, maneuverIndex) => {
    const turn = TURNS_BY_MANEUVER_TYPE.get(maneuver.type);
    const index = maneuver.begin_shape_index;
    if (turn === 'roundabout') {
      // Leaving the roundabout is the next maneuver.
      const streetName = findStreetName(maneuvers[maneuverIndex + 1]);
      return createCue({
        index,
        turn,
        streetName,
        roundaboutExit: maneuver.roundabout_exit_count,
      });
    }
    const streetName =
      turn === 'ferry' || turn === 'uTurn'
        ? undefined
        : findStreetName(maneuver);
    return turn ? createCue({index, turn, streetName}) : [];
  });
}
