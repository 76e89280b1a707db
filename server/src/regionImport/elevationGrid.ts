const VOID_SAMPLE = -32768;

/** Samples per side at 3 arc seconds and at 1 arc second. */
export const COARSE_GRID_SIZE = 1201;
export const FINE_GRID_SIZE = 3601;

/** One square degree of elevations in meters, in rows from north to south. */
export interface ElevationGrid {
  size: number;
  samples: Int16Array;
}

export function decodeHgt(content: Buffer, fileName: string): ElevationGrid {
  const size = Math.sqrt(content.length / 2);
  if (size !== COARSE_GRID_SIZE && size !== FINE_GRID_SIZE) {
    throw new Error(
      `${fileName} must hold ${COARSE_GRID_SIZE}² or ${FINE_GRID_SIZE}² 16-bit samples, received ${content.length} bytes`,
    );
  }
  const samples = new Int16Array(size * size);
  Buffer.from(samples.buffer).fill(content).swap16();
  return {size, samples};
}

export function encodeHgt({samples}: ElevationGrid): Buffer {
  return Buffer.copyBytesFrom(samples).swap16();
}

/** Interpolates each run of voids between the samples that precede and follow it. */
export function fillVoids({size, samples}: ElevationGrid): ElevationGrid {
  const filledSamples = samples.slice();
  let start = samples.indexOf(VOID_SAMPLE);
  while (start !== -1) {
    const rowEnd = start - (start % size) + size;
    let end = start;
    while (end < rowEnd && samples[end] === VOID_SAMPLE) {
      end++;
    }
    const following = end < rowEnd ? samples[end] : undefined;
    // A run that fills its row continues the row above.
    const first =
      start % size > 0
        ? samples[start - 1]
        : (following ?? filledSamples[start - size] ?? 0);
    const step = ((following ?? first) - first) / (end - start + 1);
    for (let index = start; index < end; index++) {
      filledSamples[index] = Math.round(first + step * (index - start + 1));
    }
    start = samples.indexOf(VOID_SAMPLE, end);
  }
  return {size, samples: filledSamples};
}

/** Interpolates bilinearly. */
export function resampleGrid(grid: ElevationGrid, size: number): ElevationGrid {
  const {samples: source, size: sourceSize} = grid;
  const samples = new Int16Array(size * size);
  const scale = (sourceSize - 1) / (size - 1);
  for (let row = 0; row < size; row++) {
    const sourceRow = Math.min(Math.floor(row * scale), sourceSize - 2);
    const southWeight = row * scale - sourceRow;
    for (let column = 0; column < size; column++) {
      const sourceColumn = Math.min(Math.floor(column * scale), sourceSize - 2);
      const eastWeight = column * scale - sourceColumn;
      const north = sourceRow * sourceSize + sourceColumn;
      const south = north + sourceSize;
      const northM =
        source[north] + (source[north + 1] - source[north]) * eastWeight;
      const southM =
        source[south] + (source[south + 1] - source[south]) * eastWeight;
      samples[row * size + column] = Math.round(
        northM + (southM - northM) * southWeight,
      );
    }
  }
  return {size, samples};
}
