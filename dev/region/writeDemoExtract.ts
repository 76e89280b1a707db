import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {RegionSource} from '../../server/src/regionImport/regionSource';
import {encodeOsmPbf} from './encodeOsmPbf';
import {createFarmland} from './farmland';
import {createLandcover} from './landcover';
import {createLandmarks} from './landmarks';
import {createMountainFeatures} from './mountainFeatures';
import {createWay} from './osmFeature';
import {dropElevation, traceCourse} from './plane';
import {ROADS} from './roads';
import {createSettlementFeatures} from './settlementFeatures';
import {SETTLEMENTS} from './settlements';
import {createElevationFile, createTerrain} from './terrain';
import {createWaterFeatures} from './waters';

/** Writes the fictional region as an OpenStreetMap extract and an elevation file. */
export async function writeDemoExtract(
  outputDirectory: string,
): Promise<RegionSource> {
  const terrain = createTerrain();
  const features = [
    ...Object.values(ROADS).map(road =>
      createWay(traceCourse(road).map(dropElevation), road.tags),
    ),
    ...SETTLEMENTS.flatMap(createSettlementFeatures),
    ...createWaterFeatures(),
    ...createLandmarks(),
    ...createMountainFeatures(terrain),
    ...createFarmland(terrain),
    ...createLandcover(terrain),
  ];
  const extractPath = path.join(outputDirectory, 'runa-valley.osm.pbf');
  const {fileName, content} = createElevationFile(terrain);
  await writeFile(extractPath, encodeOsmPbf(features));
  await writeFile(path.join(outputDirectory, fileName), content);
  return {extractPath, elevationDirectory: outputDirectory};
}
