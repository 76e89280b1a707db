import type {Position} from './plane';

export type Tags = Record<string, string>;

/** Ways that contain an equal position share a node there. */
export type OsmFeature =
  | {type: 'node'; tags: Tags; position: Position}
  | {type: 'way'; tags: Tags; line: Position[]}
  | {type: 'multipolygon'; tags: Tags; rings: Position[][]};

export function createNode(position: Position, tags: Tags): OsmFeature {
  return {type: 'node', tags, position};
}

export function createWay(line: Position[], tags: Tags): OsmFeature {
  return {type: 'way', tags, line};
}

export function createArea(outline: Position[], tags: Tags): OsmFeature {
  return createWay([...outline, outline[0]], tags);
}
