import range from 'lodash/range';
import {JUNCTIONS} from './junctions';
import {type Course, type Position, interpolatePosition} from './plane';

export interface Road extends Course {
  tags: Record<string, string>;
}

type JunctionName = keyof typeof JUNCTIONS;

const ROAD_CLASSES = {
  primary: {highway: 'primary'},
  secondary: {highway: 'secondary'},
  tertiary: {highway: 'tertiary'},
  street: {highway: 'residential'},
  roundabout: {highway: 'primary', junction: 'roundabout'},
  cycleway: {highway: 'cycleway', foot: 'yes', surface: 'asphalt'},
  gravel: {highway: 'track', surface: 'gravel'},
};

/** As a fraction of the spacing between two hairpins. */
const HAIRPIN_RADIUS = 0.13;

function createHairpins(
  from: Position,
  to: Position,
  count: number,
): Position[] {
  return range(count).flatMap(index => {
    const leftM = (-1) ** index * (255 + 85 * Math.sin(index * 2.3 + count));
    const getPosition = (offset: number, reach: number): Position =>
      interpolatePosition(
        from,
        to,
        (index + 0.5 + offset) / count,
        leftM * reach,
      );
    return [
      getPosition(-HAIRPIN_RADIUS, 0.75),
      getPosition(-HAIRPIN_RADIUS, 1),
      getPosition(HAIRPIN_RADIUS, 1),
      getPosition(HAIRPIN_RADIUS, 0.75),
    ];
  });
}

function defineRoad(
  name: string,
  roadClass: keyof typeof ROAD_CLASSES,
  [from, to]: [JunctionName, JunctionName],
  via: Position[] = [],
): Road {
  const tags = {...ROAD_CLASSES[roadClass], ...(name && {name})};
  return {tags, from: JUNCTIONS[from], via, to: JUNCTIONS[to]};
}

// prettier-ignore
export const ROADS = {
  marketStreet: defineRoad('Market Street', 'primary', ['westGate', 'eastGate'], [[-300, -20], [250, 70]]),
  roundaboutApproach: defineRoad('Market Street', 'primary', ['eastGate', 'roundaboutWest']),
  roundaboutSouth: defineRoad('', 'roundabout', ['roundaboutWest', 'roundaboutEast'], [[880, 52], [892, 40], [908, 40], [920, 52]]),
  roundaboutNortheast: defineRoad('', 'roundabout', ['roundaboutEast', 'roundaboutNorth'], [[920, 68], [908, 80]]),
  roundaboutNorthwest: defineRoad('', 'roundabout', ['roundaboutNorth', 'roundaboutWest'], [[892, 80], [880, 68]]),
  bridgeStreet: defineRoad('Bridge Street', 'tertiary', ['westGate', 'townBridge'], [[-950, -200]]),
  bridge: defineRoad('Bridge Street', 'tertiary', ['townBridge', 'southBank'], [[-900, -750]]),
  millLane: defineRoad('Mill Lane', 'street', ['eastGate', 'mill'], [[770, -200]]),
  riversideTown: defineRoad('Riverside Path', 'cycleway', ['mill', 'townBridge'], [[400, -450], [0, -410], [-500, -480]]),
  riversideWest: defineRoad('Riverside Path', 'cycleway', ['townBridge', 'lido'], [[-1400, -560], [-1850, -520], [-2200, -330]]),
  riversideEast: defineRoad('Riverside Path', 'cycleway', ['mill', 'pradelFork'], [[1900, -490], [3000, -210], [3800, -350]]),

  lidoRoad: defineRoad('Lake Road', 'primary', ['westGate', 'lido'], [[-1600, 120]]),
  northShoreEast: defineRoad('Lake Road', 'primary', ['lido', 'miralEast'], [[-3300, -200], [-3900, 130]]),
  miralStreet: defineRoad('Lake Road', 'primary', ['miralEast', 'miralWest']),
  northShoreWest: defineRoad('Lake Road', 'primary', ['miralWest', 'lakeEnd'], [[-5900, -300], [-6800, -380], [-7500, -800]]),
  southShoreWest: defineRoad('South Shore Road', 'tertiary', ['lakeEnd', 'sorellaWest'], [[-7700, -1800], [-7100, -2300]]),
  sorellaStreet: defineRoad('South Shore Road', 'tertiary', ['sorellaWest', 'sorellaEast']),
  belvedereClimb: defineRoad('South Shore Road', 'tertiary', ['sorellaEast', 'belvedere'], [[-5200, -2050], [-4700, -2550]]),
  belvedereDescent: defineRoad('South Shore Road', 'tertiary', ['belvedere', 'southBank'], [[-3100, -2600], [-2600, -1750], [-1600, -1550]]),

  lowerValley: defineRoad('Valley Road', 'primary', ['lakeEnd', 'brunnEast'], [[-8500, -1500], [-9500, -1750]]),
  brunnStreet: defineRoad('Valley Road', 'primary', ['brunnEast', 'brunnWest']),
  westExit: defineRoad('Valley Road', 'primary', ['brunnWest', 'westEnd'], [[-12200, -2700], [-13400, -2750]]),
  middleValley: defineRoad('Valley Road', 'primary', ['roundaboutEast', 'pradelFork'], [[1800, -50], [2900, 250]]),
  upperValley: defineRoad('Valley Road', 'primary', ['pradelFork', 'casturaWest'], [[5500, -450], [7000, -200]]),
  casturaStreet: defineRoad('Valley Road', 'primary', ['casturaWest', 'casturaEast']),
  eastExit: defineRoad('Valley Road', 'primary', ['casturaEast', 'eastEnd'], [[11000, -1000], [13000, -2150]]),

  passApproach: defineRoad('Corvo Pass Road', 'secondary', ['roundaboutNorth', 'passFoot'], [[920, 450], [1350, 650]]),
  lowerHairpins: defineRoad('Corvo Pass Road', 'secondary', ['passFoot', 'alp'], [...createHairpins([1700, 1200], [2300, 2200], 6), [2350, 2500]]),
  upperHairpins: defineRoad('Corvo Pass Road', 'secondary', ['alp', 'summit'], [[3500, 3050], [3550, 3700], ...createHairpins([3900, 4000], [4500, 4800], 5), [4750, 4950]]),
  passDescent: defineRoad('Corvo Pass Road', 'secondary', ['summit', 'northFork'], [[5600, 5750], ...createHairpins([6250, 5900], [6750, 6300], 3), [7300, 6550]]),

  lowerMuraun: defineRoad('Müraun Road', 'secondary', ['casturaEast', 'northFork'], [[9250, 800], [10000, 2600], [9700, 4600], [8900, 6000]]),
  upperMuraun: defineRoad('Müraun Road', 'secondary', ['northFork', 'muraunSouth'], [[7850, 7950]]),
  muraunStreet: defineRoad('Müraun Road', 'secondary', ['muraunSouth', 'muraunNorth']),
  northExit: defineRoad('Müraun Road', 'secondary', ['muraunNorth', 'northEnd'], [[5500, 10600], [3200, 12100]]),
  lowerPradel: defineRoad('Pradél Road', 'tertiary', ['pradelFork', 'pradelNorth'], [[4100, -1200], [3600, -3200], [4400, -5200]]),
  pradelStreet: defineRoad('Pradél Road', 'tertiary', ['pradelNorth', 'pradelSouth']),
  southExit: defineRoad('Pradél Road', 'tertiary', ['pradelSouth', 'southEnd'], [[3200, -9000], [3900, -12000]]),
  lowerArven: defineRoad('Arven Road', 'tertiary', ['miralWest', 'arvenSouth'], [[-5250, 900], [-6100, 2800], [-5700, 4500]]),
  arvenStreet: defineRoad('Arven Road', 'tertiary', ['arvenSouth', 'arvenNorth']),
  northwestExit: defineRoad('Arven Road', 'tertiary', ['arvenNorth', 'northwestEnd'], [[-7800, 8500], [-8000, 12000]]),
  alpTrack: defineRoad('Larch Forest Track', 'gravel', ['alp', 'arvenSouth'], [[2300, 3300], [1200, 2700], [400, 3000], [-500, 2300], [-1500, 3100], [-2600, 2900], [-3700, 4300], [-5000, 4700], [-5600, 5300]]),
  belvedereTrack: defineRoad('Charcoal Track', 'gravel', ['belvedere', 'pradelNorth'], [[-3600, -3400], [-2200, -3500], [-1200, -4400], [300, -4000], [1500, -5100], [3200, -5300]]),
} satisfies Record<string, Road>;
