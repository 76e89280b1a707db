import path from 'node:path';
import type {RegionResponse} from '../../../contract/geo';
import {EMPTY_BBOX} from '../region/geometry';
import {LAYER_DIRECTORY} from '../tiles/mapLayers';
import {type MapnikFeature, loadMapnik} from '../tiles/mapnik';
import {FeatureImporter, getCenter} from './featureImporter';
import {LayerWriter} from './layerWriter';
import {findLargestSettlement, mergePlaces, writePlaceFile} from './placeFile';
import type {RegionSource} from './regionSource';

/** The process crashes if a datasource is garbage-collected while its features are read. */
const openDatasources = new Set<object>();

function readFeatures(
  options: Record<string, string | number>,
  onFeature: (feature: MapnikFeature) => void,
): void {
  const datasource = new (loadMapnik().Datasource)({type: 'ogr', ...options});
  openDatasources.add(datasource);
  const features = datasource.featureset();
  for (let feature = features?.next(); feature; feature = features?.next()) {
    onFeature(feature);
  }
  openDatasources.delete(datasource);
}

/** Writes the map layers and the place file. */
export function importFeatures(
  {extractPath, seaPath}: RegionSource,
  regionDirectory: string,
): Pick<RegionResponse, 'bbox' | 'center'> {
  process.env.OSM_CONFIG_FILE = path.join(__dirname, 'osmconf.ini');
  process.env.CPL_TMPDIR = regionDirectory;
  // GDAL warns about each polygon that the extract's border cuts.
  process.env.CPL_LOG = path.join(regionDirectory, 'gdal.log');
  const layers = new LayerWriter(path.join(regionDirectory, LAYER_DIRECTORY));
  const importer = new FeatureImporter(layers);
  // Selecting with `layer` instead returns no polygons from a large extract.
  const selectTable = (table: string): Record<string, string> => ({
    file: extractPath,
    layer_by_sql: `SELECT * FROM ${table}`,
    extent: '-180,-90,180,90',
  });
  readFeatures(selectTable('lines'), feature => importer.addLine(feature));
  if (importer.roadBbox === EMPTY_BBOX) {
    throw new Error(`${extractPath} contains no roads, or is truncated`);
  }
  readFeatures(selectTable('points'), feature => importer.addPoint(feature));
  readFeatures(selectTable('multipolygons'), feature =>
    importer.addArea(feature),
  );
  if (seaPath) {
    readFeatures({file: seaPath, layer_by_index: 0}, feature =>
      importer.addSea(feature),
    );
  }
  layers.finishLayers();

  const places = mergePlaces(importer.places);
  writePlaceFile(regionDirectory, places);
  const {lat, lon} =
    findLargestSettlement(places) ?? getCenter(importer.roadBbox);
  return {bbox: importer.roadBbox, center: {lat, lon}};
}
