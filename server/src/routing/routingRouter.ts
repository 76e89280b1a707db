import path from 'node:path';
import {Router} from 'express';
import {
  GEO_PATHS,
  routeRequestSchema,
  trackCuesRequestSchema,
} from '../../../contract/geo';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/parseInput';
import {type RateLimit, limitByIpAddress} from '../http/rateLimit';
import {
  type Position,
  assertLengthLimit,
  containsPosition,
  decodeLine,
} from '../region/geometry';
import {createOutsideRegionError, getRegion} from '../region/regionRepository';
import {WorkerPool} from '../region/workerPool';
import type {RoutingTasks} from './routingWorker';

const ROUTING_WORKER_COUNT = 3;
const ROUTING_TIMEOUT_MS = 60_000;
const ROUTING_REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: 'routingRequestsPerIpAddress',
  maxRequestCount: 600,
  windowS: 300,
};

export function createRoutingRouter(dependencies: ServerDependencies): Router {
  const {database, shutdownSignal} = dependencies;
  const router = Router();
  const limitRate = limitByIpAddress(
    dependencies,
    ROUTING_REQUESTS_PER_IP_ADDRESS,
  );
  const workers = new WorkerPool<RoutingTasks>({
    scriptPath: path.join(__dirname, 'routingWorker.ts'),
    maxWorkerCount: ROUTING_WORKER_COUNT,
    timeoutMs: ROUTING_TIMEOUT_MS,
    shutdownSignal,
  });

  router.post(GEO_PATHS.route, limitRate, async (request, response) => {
    const routeRequest = parseInput(routeRequestSchema, request.body);
    const region = await getRegion(database);
    const line = routeRequest.waypoints.map(({lat, lon}): Position => [
      lon,
      lat,
    ]);
    const outsideIndex = line.findIndex(
      position => !containsPosition(region.bbox, position),
    );
    if (outsideIndex !== -1) {
      throw createOutsideRegionError(region, `waypoints[${outsideIndex}]`);
    }
    assertLengthLimit(line);
    const routeJson = await workers.runTask(
      'planRouteAsJson',
      region.directory,
      routeRequest,
    );
    response.type('json').end(routeJson);
  });

  router.post(GEO_PATHS.trackCues, limitRate, async (request, response) => {
    const {profile, polyline} = parseInput(
      trackCuesRequestSchema,
      request.body,
    );
    const line = decodeLine(polyline);
    assertLengthLimit(line);
    const region = await getRegion(database);
    if (!line.some(position => containsPosition(region.bbox, position))) {
      throw createOutsideRegionError(region, 'polyline');
    }
    response.json(
      await workers.runTask('matchTrack', region.directory, {profile, line}),
    );
  });

  return router;
}
