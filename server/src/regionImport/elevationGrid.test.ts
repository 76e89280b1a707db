import fc from 'fast-check';
import {decodeHgt, fillVoids, resampleGrid} from './elevationGrid';

const VOID = -32768;

function createGrid(rows: number[][]) {
  return {size: rows.length, samples: Int16Array.from(rows.flat())};
}

it('reads big-endian samples', () => {
  const content = Buffer.alloc(2 * 1201 ** 2, Buffer.from([0x01, 0x02]));

  expect(decodeHgt(content, 'N42E001.hgt').samples[0]).toBe(258);
});

it('names a file of the wrong size', () => {
  expect(() => decodeHgt(Buffer.alloc(1000), 'N42E001.hgt')).toThrow(
    /N42E001.hgt must hold .* received 1000 bytes/,
  );
});

it.each([
  ['between its neighbors', [100, VOID, 300], [100, 200, 300]],
  ['at the edge from its only neighbor', [VOID, 50, VOID], [50, 50, 50]],
  ['of a whole row from the row above', [VOID, VOID, VOID], [70, 70, 70]],
])('fills a void %s', (_name, row, expectedRow) => {
  const otherRow = [70, 70, 70];

  expect(fillVoids(createGrid([otherRow, row, otherRow]))).toEqual(
    createGrid([otherRow, expectedRow, otherRow]),
  );
});

it('leaves no void', () => {
  const rowArbitrary = fc.array(fc.oneof(fc.constant(VOID), fc.nat(4000)), {
    minLength: 4,
    maxLength: 4,
  });

  fc.assert(
    fc.property(fc.array(rowArbitrary, {minLength: 4, maxLength: 4}), rows => {
      expect(
        Math.min(...fillVoids(createGrid(rows)).samples),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});

it('resamples bilinearly', () => {
  const grid = createGrid([
    [0, 100],
    [200, 300],
  ]);

  expect(resampleGrid(grid, 3)).toEqual(
    createGrid([
      [0, 50, 100],
      [100, 150, 200],
      [200, 250, 300],
    ]),
  );
});
