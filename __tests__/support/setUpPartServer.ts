import express from 'express';
import {pack} from 'tar-stream';
import {getOfflinePartPath, listPartTiles} from '../../contract/offlineMaps';
import {getTileFileName} from '../../contract/tiles';
import {startLocalServer} from '../../dev/server/loopback';

export const TILE_SIZE_BYTES = 1024;

export async function createTar(
  entries: [name: string, content: string | Buffer][],
) {
  const archive = pack();
  entries.forEach(([name, content]) => archive.entry({name}, content));
  archive.finalize();
  const chunks = [];
  for await (const chunk of archive) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the manifest of a row of parts of 2 × 2 tiles that starts at `tile`. */
export function createManifest(
  partCount: number,
  tile = {zoom: 16, x: 800, y: 400},
) {
  return {
    bbox: [1, 42, 2, 43],
    isComplete: true,
    estimatedSizeBytes: 18 * 1024 * 1024,
    tileCount: partCount * 4,
    parts: Array.from({length: partCount}, (_, index) => ({
      theme: 'light',
      zoom: tile.zoom,
      minX: tile.x + 2 * index,
      maxX: tile.x + 2 * index + 1,
      minY: tile.y,
      maxY: tile.y + 1,
    })),
  };
}

/** Serves `server.manifest` and its parts. `server.handlers` replaces responses, by path. */
export function setUpPartServer() {
  const server = {};
  const app = express().use(async (request, response) => {
    const {manifest, handlers, requestedPaths} = server;
    const part = manifest.parts.find(
      other => getOfflinePartPath(other) === request.path,
    );
    requestedPaths.push(request.path);
    if (handlers[request.path]) {
      handlers[request.path](response);
    } else if (request.path === '/offline/manifest') {
      response.json(manifest);
    } else if (part) {
      const names = listPartTiles(part).map(getTileFileName);
      response.send(
        await createTar(
          names.map(name => [name, Buffer.alloc(TILE_SIZE_BYTES, name)]),
        ),
      );
    } else {
      response.sendStatus(503);
    }
  });
  beforeAll(async () => Object.assign(server, await startLocalServer(app)));
  beforeEach(() => {
    Object.assign(server, {
      manifest: createManifest(6),
      handlers: {},
      requestedPaths: [],
    });
  });
  afterAll(() => server.stopServer());
  return server;
}
