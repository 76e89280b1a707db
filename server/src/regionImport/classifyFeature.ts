import type {PlaceKind} from '../../../contract/geo';
import type {LandKind, LayerName, RoadKind} from '../tiles/mapLayers';

/** About 400 m, or 6 points at zoom 11. */
const LARGE_AREA_DIAGONAL_DEG = 0.004;

/** Only the keys in osmconf.ini are present. */
export type Tags = Record<string, string | null>;

export interface Classification {
  layer: LayerName;
  kind?: string;
  /** Of a water's bounding box. */
  diagonalDeg?: number;
}

/** Returns a function that finds the first kind with a matching tag. */
function createMatcher<Kind extends string>(
  rules: Record<Kind, Record<string, RegExp>>,
): (tags: Tags) => Kind | undefined {
  const conditions = (Object.keys(rules) as Kind[]).flatMap(kind =>
    Object.entries(rules[kind]).map(([key, pattern]) => ({kind, key, pattern})),
  );
  return tags =>
    conditions.find(({key, pattern}) => pattern.test(tags[key] ?? ''))?.kind;
}

const findLandKind = createMatcher<LandKind | 'water'>({
  water: {
    natural: /^water$/,
    landuse: /^(reservoir|basin)$/,
    waterway: /^riverbank$/,
  },
  forest: {landuse: /^forest$/, natural: /^wood$/},
  park: {
    leisure: /^(park|garden|pitch|golf_course)$/,
    landuse: /^(cemetery|recreation_ground|village_green)$/,
  },
  grass: {
    landuse: /^(grass|meadow|orchard|vineyard|allotments)$/,
    natural: /^(grassland|heath|scrub|wetland)$/,
  },
  farmland: {landuse: /^farm(land)?$/},
  urban: {landuse: /^(residential|commercial|retail|industrial|railway)$/},
  rock: {natural: /^(bare_rock|scree|sand|beach)$/},
  glacier: {natural: /^glacier$/},
});

const findRoadKind = createMatcher<RoadKind>({
  motorway: {highway: /^motorway(_link)?$/},
  primary: {highway: /^(trunk|primary)(_link)?$/},
  secondary: {highway: /^(secondary|tertiary)(_link)?$/},
  street: {highway: /^(residential|unclassified|living_street|road)$/},
  service: {highway: /^(service|pedestrian)$/},
  cycleway: {highway: /^cycleway$/},
  track: {highway: /^track$/},
  path: {highway: /^(path|footway|bridleway|steps)$/},
});

export const findPlaceKind = createMatcher<Exclude<PlaceKind, 'street'>>({
  city: {place: /^city$/},
  town: {place: /^town$/},
  village: {place: /^(village|suburb)$/},
  locality: {place: /^(hamlet|quarter|neighbourhood)$/},
  pass: {mountain_pass: /^yes$/},
  peak: {natural: /^(peak|volcano)$/},
  water: {natural: /^(water|bay|beach)$/},
  park: {leisure: /^(park|garden|nature_reserve)$/},
  station: {
    railway: /^(station|halt)$/,
    amenity: /^(bus_station|ferry_terminal)$/,
  },
  bikeShop: {shop: /^bicycle$/},
  food: {
    amenity: /^(cafe|restaurant|pub|bar|biergarten|fast_food|ice_cream)$/,
    shop: /^(bakery|supermarket|convenience)$/,
  },
  lodging: {
    tourism: /^(hotel|hostel|guest_house|camp_site|alpine_hut|wilderness_hut)$/,
  },
  landmark: {
    tourism: /^(attraction|museum|viewpoint|zoo)$/,
    amenity: /^(hospital|place_of_worship|school|theatre|townhall|university)$/,
    historic: /^(castle|monument|ruins)$/,
    leisure: /^(stadium|sports_centre)$/,
    natural: /^saddle$/,
    place: /^(locality|square)$/,
  },
});

const ROAD_LAYERS: Record<RoadKind, LayerName> = {
  motorway: 'mainRoads',
  primary: 'mainRoads',
  secondary: 'mainRoads',
  street: 'streets',
  service: 'streets',
  cycleway: 'paths',
  track: 'paths',
  path: 'paths',
};

function classifyRoad(tags: Tags): Classification | undefined {
  const kind = findRoadKind(tags);
  if (kind === 'path' && tags.bicycle === 'designated') {
    return {layer: 'paths', kind: 'cycleway'};
  }
  // Sidewalks and crossings would double every street.
  return kind && !tags.footway ? {layer: ROAD_LAYERS[kind], kind} : undefined;
}

const findLineLayer = createMatcher({
  rivers: {waterway: /^(river|canal)$/},
  streams: {waterway: /^stream$/},
  railways: {railway: /^(rail|narrow_gauge)$/},
});

export function classifyLine(tags: Tags): Classification | undefined {
  if (tags.highway) {
    return classifyRoad(tags);
  }
  const layer = findLineLayer(tags);
  const isHidden = tags.service || (tags.tunnel && tags.tunnel !== 'no');
  return layer && !isHidden ? {layer} : undefined;
}

export function classifyArea(
  tags: Tags,
  diagonalDeg: number,
): Classification | undefined {
  const isLarge = diagonalDeg >= LARGE_AREA_DIAGONAL_DEG;
  if (tags.building && tags.building !== 'no') {
    return {layer: 'buildings'};
  }
  const kind = findLandKind(tags);
  if (kind === 'water') {
    return {layer: isLarge ? 'largeWater' : 'smallWater', diagonalDeg};
  }
  return kind && {layer: isLarge ? 'largeLand' : 'smallLand', kind};
}
