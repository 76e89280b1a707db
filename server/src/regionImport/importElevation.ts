import {mkdirSync, readFileSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {hasOverlap} from '../region/geometry';
import type {Region} from '../region/regionRepository';
import {createValhallaConfiguration} from '../routing/valhalla';
import {LAYER_DIRECTORY, parseSquareDegree} from '../tiles/mapLayers';
import {loadMapnik} from '../tiles/mapnik';
import {
  COARSE_GRID_SIZE,
  type ElevationGrid,
  FINE_GRID_SIZE,
  decodeHgt,
  encodeHgt,
  fillVoids,
  resampleGrid,
} from './elevationGrid';
import {shadeTerrain} from './hillshade';

const HGT_FILE_PATTERN = /^[NS]\d{2}[EW]\d{3}(\.\w+)?\.hgt(\.gz)?$/i;

function readGrid(filePath: string): ElevationGrid {
  const content = readFileSync(filePath);
  return fillVoids(
    decodeHgt(
      /\.gz$/i.test(filePath) ? gunzipSync(content) : content,
      filePath,
    ),
  );
}

function writeHillshade(
  {directory, bbox}: Region,
  name: string,
  grid: ElevationGrid,
): void {
  const pixels = shadeTerrain(
    resampleGrid(grid, COARSE_GRID_SIZE),
    parseSquareDegree(name),
    bbox,
  );
  const image = loadMapnik().Image.fromBufferSync(
    COARSE_GRID_SIZE,
    COARSE_GRID_SIZE,
    pixels,
  );
  writeFileSync(
    path.join(directory, LAYER_DIRECTORY, `${name}.tif`),
    image.encodeSync('tiff:method=tiled:tile_width=64:tile_height=64'),
  );
}

/** Writes a hillshade, and the fine grid that Valhalla requires, for each file that overlaps the region. */
export function importElevation(
  elevationDirectory: string,
  region: Region,
): void {
  const fileNames = readdirSync(elevationDirectory).filter(
    fileName =>
      HGT_FILE_PATTERN.test(fileName) &&
      hasOverlap(parseSquareDegree(fileName), region.bbox),
  );
  if (fileNames.length === 0) {
    throw new Error(
      `${elevationDirectory} has no .hgt or .hgt.gz file that overlaps the bbox ${region.bbox}`,
    );
  }
  const outputDirectory = createValhallaConfiguration(region.directory)
    .additional_data.elevation;
  mkdirSync(outputDirectory);
  for (const fileName of fileNames) {
    const [name] = fileName.toUpperCase().split('.');
    const grid = readGrid(path.join(elevationDirectory, fileName));
    writeFileSync(
      path.join(outputDirectory, `${name}.hgt`),
      encodeHgt(resampleGrid(grid, FINE_GRID_SIZE)),
    );
    writeHillshade(region, name, grid);
  }
}
