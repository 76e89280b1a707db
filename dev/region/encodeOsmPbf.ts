// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
import {deflateSync} from 'node:zlib';
import chunk from 'lodash/chunk';
import Pbf from 'pbf';
import type {OsmFeature, Tags} from './osmFeature';
import {type Position, convertToGeoPoint} from './plane';

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER_TYPE = 1;

interface OsmNode {
  id: number;
  tags: Tags;
  position: Position;
}

/** A way with its node ids, or a multipolygon with its way ids, the outer one first. */
interface OsmParent {
  id: number;
  tags: Tags;
  memberIds: number[];
}

type StringIndexer = (text: string) => number;

class ElementTable {
  readonly nodes = new Map<string, OsmNode>();
  readonly ways: OsmParent[] = [];
  readonly relations: OsmParent[] = [];

  addFeature(feature: OsmFeature): void {
    if (feature.type === 'node') {
      this.addNode(feature.position).tags = feature.tags;
    } else if (feature.type === 'way') {
      this.addWay(feature.line, feature.tags);
    } else {
      this.relations.push({
        id: this.relations.length + 1,
        tags: {type: 'multipolygon', ...feature.tags},
        memberIds: feature.rings.map(ring => this.addWay(ring, {})),
      });
    }
  }

  private addNode(position: Position): OsmNode {
    const key = position.map(valueM => Math.round(valueM * 100)).join();
    const node = this.nodes.get(key) ?? {
      id: this.nodes.size + 1,
      tags: {},
      position,
    };
    this.nodes.set(key, node);
    return node;
  }

  private addWay(line: Position[], tags: Tags): number {
    const id = this.ways.length + 1;
    const memberIds = line.map(position => this.addNode(position).id);
    this.ways.push({id, tags, memberIds});
    return id;
  }
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeMessage(writeFields: (message: Pbf) => void): Uint8Array {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeBlob(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage(message => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage(message => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function writeNodes(
  group: Pbf,
  nodes: OsmNode[],
  getIndex: StringIndexer,
): void {
  const points = nodes.map(node => convertToGeoPoint(node.position));
  const encodeAxis = (axis: 'lat' | 'lon'): number[] =>
    encodeDeltas(
      points.map(point => Math.round(point[axis] * UNITS_PER_DEGREE)),
    );
  const tagIndexes = nodes.flatMap(({tags}) => [
    ...Object.entries(tags).flat().map(getIndex),
    0,
  ]);
  const denseNodes = encodeMessage(message => {
    message.writePackedSVarint(1, encodeDeltas(nodes.map(node => node.id)));
    message.writePackedSVarint(8, encodeAxis('lat'));
    message.writePackedSVarint(9, encodeAxis('lon'));
    message.writePackedVarint(10, tagIndexes);
  });
  group.writeBytesField(2, denseNodes);
}

function writeIdAndTags(
  message: Pbf,
  {id, tags}: OsmParent,
  getIndex: StringIndexer,
): void {
  message.writeVarintField(1, id);
  message.writePackedVarint(2, Object.keys(tags).map(getIndex));
  message.writePackedVarint(3, Object.values(tags).map(getIndex));
}

function writeWays(
  group: Pbf,
  ways: OsmParent[],
  getIndex: StringIndexer,
): void {
  for (const way of ways) {
    const content = encodeMessage(message => {
      writeIdAndTags(message, way, getIndex);
      message.writePackedSVarint(8, encodeDeltas(way.memberIds));
    });
    group.writeBytesField(3, content);
  }
}

function writeRelations(
  group: Pbf,
  relations: OsmParent[],
  getIndex: StringIndexer,
): void {
  for (const relation of relations) {
    const {memberIds} = relation;
    const roles = memberIds.map((_, index) => (index ? 'inner' : 'outer'));
    const content = encodeMessage(message => {
      writeIdAndTags(message, relation, getIndex);
      message.writePackedVarint(8, roles.map(getIndex));
      message.writePackedSVarint(9, encodeDeltas(memberIds));
      message.writePackedVarint(10, Array(roles.length).fill(WAY_MEMBER_TYPE));
    });
    group.writeBytesField(4, content);
  }
}

function encodeBlocks<T>(
  elements: T[],
  writeGroup: (group: Pbf, elements: T[], getIndex: StringIndexer) => void,
): Buffer[] {
  return chunk(elements, ELEMENTS_PER_BLOCK).map(blockElements => {
    // Index 0 is reserved as a delimiter.
    const strings = [''];
    const getIndex: StringIndexer = text =>
      strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
    const group = encodeMessage(message =>
      writeGroup(message, blockElements, getIndex),
    );
    const stringTable = encodeMessage(message =>
      strings.forEach(text => message.writeStringField(1, text)),
    );
    const block = encodeMessage(message => {
      message.writeBytesField(1, stringTable);
      message.writeBytesField(2, group);
    });
    return encodeBlob('OSMData', block);
  });
}

export function encodeOsmPbf(features: OsmFeature[]): Buffer {
  const table = new ElementTable();
  features.forEach(feature => table.addFeature(feature));
  const header = encodeMessage(message => {
    message.writeStringField(4, 'OsmSchema-V0.6');
    message.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    encodeBlob('OSMHeader', header),
    ...encodeBlocks([...table.nodes.values()], writeNodes),
    ...encodeBlocks(table.ways, writeWays),
    ...encodeBlocks(table.relations, writeRelations),
  ]);
}
