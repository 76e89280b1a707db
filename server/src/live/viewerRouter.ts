import {readFileSync} from 'node:fs';
import path from 'node:path';
import express, {type Request, type RequestHandler, Router} from 'express';
import helmet from 'helmet';
import template from 'lodash/template';
import {MAX_TILE_ZOOM, MIN_TILE_ZOOM} from '../../../contract/tiles';
import type {ServerDependencies} from '../dependencies';
import {limitByIpAddress, type RateLimit} from '../http/rateLimit';
import {hashToken} from '../secrets';
import {ShareChangeListener} from './shareChangeListener';
import {ShareReader} from './shareReader';
import {streamShare} from './streamShare';

const VIEWER_DIRECTORY = path.join(__dirname, '../../viewer');
const APP_ASSETS_DIRECTORY = path.join(__dirname, '../../../assets');
const STATIC_DIRECTORIES = {
  '/viewer': path.join(VIEWER_DIRECTORY, 'public'),
  '/viewer/fonts': path.join(APP_ASSETS_DIRECTORY, 'fonts'),
  '/viewer/icon': path.join(APP_ASSETS_DIRECTORY, 'icon'),
  '/viewer/leaflet': path.dirname(require.resolve('leaflet')),
};

const VIEWS_PER_IP_ADDRESS: RateLimit = {
  name: 'viewsPerIpAddress',
  maxRequestCount: 300,
  windowS: 60,
};

const allowOnlyOwnOrigin = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'self'"],
    frameAncestors: ["'none'"],
    // Leaflet cancels a tile's request by assigning it a data URL.
    imgSrc: ["'self'", 'data:'],
  },
});

const preventStorage: RequestHandler = (_request, response, next) => {
  response.set({'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex'});
  next();
};

export function createViewerRouter(dependencies: ServerDependencies): Router {
  const {configuration, shutdownSignal} = dependencies;
  const router = Router();
  const limitViews = limitByIpAddress(dependencies, VIEWS_PER_IP_ADDRESS);
  const renderPage = template(
    readFileSync(path.join(VIEWER_DIRECTORY, 'page.html'), 'utf8'),
  );
  const changes = new ShareChangeListener(dependencies);
  changes.listenUntilShutdown();

  function createReader({params}: Request): ShareReader {
    return new ShareReader(dependencies, hashToken(String(params.token)));
  }

  for (const [urlPath, directory] of Object.entries(STATIC_DIRECTORIES)) {
    router.use(urlPath, express.static(directory));
  }
  router.use('/l', allowOnlyOwnOrigin, preventStorage);

  router.get('/l/:token', limitViews, async (request, response) => {
    response.send(
      renderPage({
        basePath: new URL(`${configuration.PUBLIC_URL}/`).pathname,
        state: (await createReader(request).hasEnded()) ? 'ended' : 'loading',
        minTileZoom: MIN_TILE_ZOOM,
        maxTileZoom: MAX_TILE_ZOOM,
      }),
    );
  });

  router.get('/l/:token/events', limitViews, (request, response) =>
    streamShare(response, {
      reader: createReader(request),
      changes,
      shutdownSignal,
    }),
  );

  return router;
}
