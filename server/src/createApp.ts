import express, {type Express} from 'express';
import helmet from 'helmet';
import {createAccountRouter} from './accounts/accountRouter';
import {createBillingRouter} from './billing/billingRouter';
import type {ServerDependencies} from './dependencies';
import {createFileRouter} from './files/fileRouter';
import {createErrorHandler, rejectUnknownRoute} from './http/errorHandler';
import {createHealthRouter} from './http/healthRouter';
import {createRequestLogger} from './http/requestLogger';
import {createLiveRouter} from './live/liveRouter';
import {createViewerRouter} from './live/viewerRouter';
import {createOfflineMapRouter} from './offlineMaps/offlineMapRouter';
import {createPlaceRouter} from './places/placeRouter';
import {createRegionRouter} from './region/regionRouter';
import {createRoutingRouter} from './routing/routingRouter';
import {createSegmentRouter} from './segments/segmentRouter';
import {createAuthorizationRouter} from './services/authorizationRouter';
import {createServiceRouter} from './services/serviceRouter';
import {createTileRouter} from './tiles/tileRouter';
import {createWeatherRouter} from './weather/weatherRouter';

const MAX_JSON_BODY_SIZE = '2mb';

/** Routers declare their full paths, so that the log has the whole route pattern. */
export function createApp(dependencies: ServerDependencies): Express {
  const {configuration, logger} = dependencies;
  const app = express();
  app.set('trust proxy', configuration.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(express.json({limit: MAX_JSON_BODY_SIZE}));

  app.use(createHealthRouter(dependencies));
  app.use(createRegionRouter(dependencies));
  app.use(createRoutingRouter(dependencies));
  app.use(createPlaceRouter(dependencies));
  app.use(createTileRouter(dependencies));
  app.use(createOfflineMapRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createBillingRouter(dependencies));
  app.use(createFileRouter(dependencies));
  app.use(createServiceRouter(dependencies));
  app.use(createAuthorizationRouter(dependencies));
  app.use(createWeatherRouter(dependencies));
  app.use(createLiveRouter(dependencies));
  app.use(createViewerRouter(dependencies));
  app.use(createSegmentRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
