import type {BoundingBox, PlaceKind} from '../../../contract/geo';
import {
  EMPTY_BBOX,
  type Position,
  hasOverlap,
  joinBoundingBoxes,
} from '../region/geometry';
import type {MapnikFeature} from '../tiles/mapnik';
import {
  type Tags,
  classifyArea,
  classifyLine,
  findPlaceKind,
} from './classifyFeature';
import type {LayerWriter} from './layerWriter';
import type {ImportedPlace} from './placeFile';

const UNLABELED_KINDS: PlaceKind[] = ['food', 'landmark', 'lodging', 'water'];

export function getCenter([west, south, east, north]: BoundingBox): {
  lat: number;
  lon: number;
} {
  return {lat: (south + north) / 2, lon: (west + east) / 2};
}

/** Sorts an extract's features into map layers and searchable places. */
export class FeatureImporter {
  readonly places: ImportedPlace[] = [];
  roadBbox = EMPTY_BBOX;

  constructor(private readonly layers: LayerWriter) {}

  addPoint(feature: MapnikFeature): void {
    this.addPlace(feature.attributes(), feature.extent());
  }

  addLine(feature: MapnikFeature): void {
    const tags = feature.attributes();
    const classification = classifyLine(tags);
    if (classification === undefined) {
      return;
    }
    const geometryJson = feature.geometry().toJSON();
    this.layers.addFeature(classification, tags.name ?? '', geometryJson);
    if (tags.highway) {
      this.roadBbox = joinBoundingBoxes(this.roadBbox, feature.extent());
    }
    if (tags.highway && tags.name) {
      const line: Position[] = JSON.parse(geometryJson).coordinates;
      const [lon, lat] = line[Math.floor(line.length / 2)];
      this.places.push({name: tags.name, kind: 'street', lat, lon});
    }
  }

  addArea(feature: MapnikFeature): void {
    const tags = feature.attributes();
    const bbox = feature.extent();
    const diagonalDeg = Math.hypot(bbox[2] - bbox[0], bbox[3] - bbox[1]);
    const classification = classifyArea(tags, diagonalDeg);
    if (classification) {
      this.layers.addFeature(
        classification,
        tags.name ?? '',
        feature.geometry().toJSON(),
      );
    }
    this.addPlace(tags, bbox);
  }

  /** Call after the lines, which determine the region's extent. */
  addSea(feature: MapnikFeature): void {
    if (hasOverlap(feature.extent(), this.roadBbox)) {
      this.layers.addFeature({layer: 'sea'}, '', feature.geometry().toJSON());
    }
  }

  private addPlace(tags: Tags, bbox: BoundingBox): void {
    const kind = tags.name && findPlaceKind(tags);
    if (!tags.name || !kind) {
      return;
    }
    const {lat, lon} = getCenter(bbox);
    this.places.push({name: tags.name, kind, lat, lon});
    if (!UNLABELED_KINDS.includes(kind)) {
      const geometry = {type: 'Point', coordinates: [lon, lat]};
      this.layers.addFeature(
        {layer: 'labels', kind},
        tags.name,
        JSON.stringify(geometry),
      );
    }
  }
}
