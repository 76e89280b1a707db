import {execFileSync} from 'node:child_process';
import {closeSync, openSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {getLayerFileName} from '../tiles/mapLayers';
import {loadMapnik} from '../tiles/mapnik';
import type {Classification} from './classifyFeature';

/** Streams features into one GeoJSON file per layer. A layer without features gets no file. */
export class LayerWriter {
  private readonly descriptorsByPath = new Map<string, number>();

  constructor(private readonly outputDirectory: string) {}

  addFeature(
    {layer, ...attributes}: Classification,
    name: string,
    geometryJson: string,
  ): void {
    const filePath = path.join(this.outputDirectory, getLayerFileName(layer));
    const openDescriptor = this.descriptorsByPath.get(filePath);
    const descriptor = openDescriptor ?? openSync(filePath, 'w');
    this.descriptorsByPath.set(filePath, descriptor);
    const prefix =
      openDescriptor === undefined
        ? '{"type":"FeatureCollection","features":['
        : ',';
    const properties = JSON.stringify({...attributes, name});
    writeFileSync(
      descriptor,
      `${prefix}\n{"type":"Feature","properties":${properties},"geometry":${geometryJson}}`,
    );
  }

  /** Closes the files and writes a spatial index beside each. */
  finishLayers(): void {
    for (const [filePath, descriptor] of this.descriptorsByPath) {
      writeFileSync(descriptor, '\n]}');
      closeSync(descriptor);
      execFileSync(loadMapnik().settings.paths.mapnik_index, [filePath], {
        stdio: 'pipe',
      });
    }
  }
}
