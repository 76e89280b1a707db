import minBy from 'lodash/minBy';
import range from 'lodash/range';
import seedrandom from 'seedrandom';
import {createFractalNoise} from './noise';
import {type OsmFeature, createArea, createNode, createWay} from './osmFeature';
import {
  type Position,
  dropElevation,
  interpolatePosition,
  measureSpanM,
  roundCorners,
  traceCourse,
} from './plane';
import {BLOCK_LENGTH_M, type Settlement} from './settlements';

// prettier-ignore
const CROSS_STREET_NAMES = ['Chapel Lane', 'Well Lane', 'School Street', 'Forge Lane', 'Baker Street', 'Tower Street', 'Church Street', 'Castle Street', 'Fountain Street', 'Weaver Lane', 'Post Street', 'Dairy Lane', 'Cooper Lane', 'Barn Lane', 'Sawyer Lane'];
// prettier-ignore
const PARALLEL_STREET_NAMES = ['Meadow Way', 'Garden Street', 'Tannery Street', 'Linden Avenue', 'Orchard Street', 'Larch Street', 'Gentian Way', 'Vineyard Way', 'Panorama Way'];
const HOUSE_FRACTIONS = [0.26, 0.5, 0.74];

interface StreetGrid {
  columns: number[];
  /** Row 0 is the main road; positive rows lie to its left. */
  listRows(column: number): number[];
  getCorner(column: number, row: number): Position;
}

function createStreetGrid({
  name,
  road,
  leftBlockCount,
  rightBlockCount,
}: Settlement): StreetGrid {
  const roadLine = traceCourse(road).map(dropElevation);
  const [start, end] = [roadLine[0], roadLine[roadLine.length - 1]];
  const blockCount = Math.round(measureSpanM(start, end) / BLOCK_LENGTH_M);
  const getShear = createFractalNoise(`${name} shear`, 1100, 2);
  const getStretch = createFractalNoise(`${name} stretch`, 1100, 2);
  return {
    columns: range(1, blockCount),
    listRows(column) {
      const width = Math.sin((Math.PI * column) / blockCount) ** 0.7;
      return range(
        -Math.round(rightBlockCount * width),
        Math.round(leftBlockCount * width) + 1,
      );
    },
    getCorner(column, row) {
      const axisPosition = interpolatePosition(start, end, column / blockCount);
      const [x, y] =
        minBy(roadLine, vertex => measureSpanM(vertex, axisPosition)) ?? start;
      const [offsetX, offsetY] = interpolatePosition(
        [0, 0],
        [end[0] - start[0], end[1] - start[1]],
        0,
        row * BLOCK_LENGTH_M,
      );
      const position: Position = [x + offsetX, y + offsetY];
      const distortionM = 48 * Math.sqrt(Math.abs(row));
      return [
        position[0] + distortionM * getShear(position),
        position[1] + distortionM * getStretch(position),
      ];
    },
  };
}

export function createHouses(
  line: Position[],
  getRandom: () => number,
): OsmFeature[] {
  const sites = line
    .slice(1)
    .flatMap((to, index) =>
      HOUSE_FRACTIONS.flatMap(fraction =>
        [-1, 1].map(side => ({from: line[index], to, fraction, side})),
      ),
    );
  return sites
    .filter(() => getRandom() < 0.72)
    .map(({from, to, fraction, side}) => {
      const halfWidth = 0.05 + 0.045 * getRandom();
      const frontM = side * (9 + 3 * getRandom());
      const backM = frontM + side * (9 + 6 * getRandom());
      const outline = [
        interpolatePosition(from, to, fraction - halfWidth, frontM),
        interpolatePosition(from, to, fraction + halfWidth, frontM),
        interpolatePosition(from, to, fraction + halfWidth, backM),
        interpolatePosition(from, to, fraction - halfWidth, backM),
      ];
      return createArea(outline, {building: 'yes'});
    });
}

function createOutline({columns, listRows, getCorner}: StreetGrid): Position[] {
  return roundCorners([
    getCorner(0.3, 0.1),
    ...columns.map(column =>
      getCorner(column, Math.max(...listRows(column)) + 0.6),
    ),
    getCorner(columns.length + 0.7, 0.1),
    ...columns
      .map(column => getCorner(column, listRows(column)[0] - 0.6))
      .reverse(),
  ]);
}

/** Omits some blocks of a street, which breaks up the grid. */
function splitStreet(
  line: Position[],
  gapProbability: number,
  getRandom: () => number,
): Position[][] {
  const sections: Position[][] = [[]];
  for (const corner of line) {
    sections[sections.length - 1].push(corner);
    if (getRandom() < gapProbability) {
      sections.push([]);
    }
  }
  return sections.filter(section => section.length > 1);
}

function createStreets(
  lines: Position[][],
  names: string[],
  gapProbability = 0,
): OsmFeature[] {
  const getRandom = seedrandom(lines.join());
  return lines.flatMap((line, index) =>
    splitStreet(line, gapProbability, getRandom).flatMap(section => [
      createWay(section, {highway: 'residential', name: names[index]}),
      ...createHouses(section, getRandom),
    ]),
  );
}

export function createSettlementFeatures(settlement: Settlement): OsmFeature[] {
  const {name, place, leftBlockCount, rightBlockCount} = settlement;
  const grid = createStreetGrid(settlement);
  const {columns, listRows, getCorner} = grid;
  const traceRow = (row: number): Position[] =>
    columns
      .filter(column => listRows(column).includes(row))
      .map(column => getCorner(column, row));
  const crossStreets = columns.map(column =>
    listRows(column).map(row => getCorner(column, row)),
  );
  const parallelStreets = range(-rightBlockCount, leftBlockCount + 1)
    .filter(row => row !== 0)
    .map(traceRow);

  return [
    createNode(getCorner((columns.length + 1) / 2, 1.5), {place, name}),
    createArea(createOutline(grid), {landuse: 'residential'}),
    ...createStreets(crossStreets, CROSS_STREET_NAMES),
    ...createStreets(parallelStreets, PARALLEL_STREET_NAMES, 0.38),
    ...createHouses(traceRow(0), seedrandom(name)),
  ];
}
