import {type Cue, type Turn, TURNS} from '../../../contract/geo';
import type {Maneuver} from './valhalla';

/** Valhalla's other types, such as departing or merging, need no cue. */
const MANEUVER_TYPES: Record<Turn, number[]> = {
  straight: [8, 17, 22],
  slightLeft: [16],
  left: [15],
  sharpLeft: [14],
  slightRight: [9],
  right: [10],
  sharpRight: [11],
  keepLeft: [19, 21, 24],
  keepRight: [18, 20, 23],
  uTurn: [12, 13],
  roundabout: [26],
  ferry: [28],
  arrive: [],
};
/** Matches "CG-2" and "B 87", which Valhalla lists before a road's name. */
const ROAD_NUMBER_PATTERN = /^\p{Lu}{0,3}[ -]?\d+\w?$/u;

function findStreetName(maneuver?: Maneuver): string | undefined {
  const names = maneuver?.begin_street_names ?? maneuver?.street_names ?? [];
  return names.find(name => !ROAD_NUMBER_PATTERN.test(name)) ?? names[0];
}

/** The wording is left to the app's translations. */
export function createCue(cue: Omit<Cue, 'text'>): Cue {
  return {...cue, text: ''};
}

/** Returns the turns, indexed into the leg's shape, without the arrival. */
export function convertManeuvers(maneuvers: Maneuver[]): Cue[] {
  return maneuvers.flatMap((maneuver, maneuverIndex) => {
    const turn = TURNS.find(name =>
      MANEUVER_TYPES[name].includes(maneuver.type),
    );
    const index = maneuver.begin_shape_index;
    switch (turn) {
      case undefined:
        return [];
      case 'roundabout':
        return createCue({
          index,
          turn,
          // Leaving the roundabout is the next maneuver.
          streetName: findStreetName(maneuvers[maneuverIndex + 1]),
          roundaboutExit: maneuver.roundabout_exit_count,
        });
      case 'ferry':
      case 'uTurn':
        return createCue({index, turn});
      default:
        return createCue({index, turn, streetName: findStreetName(maneuver)});
    }
  });
}
