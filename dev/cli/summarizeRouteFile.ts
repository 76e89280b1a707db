import {convertGpxToRoute} from '../../src/domain/formats/gpx/convertGpxToRoute';
import {readGpx} from '../../src/domain/formats/gpx/readGpx';
import type {ImportFile} from '../../src/domain/formats/importFile';
import {countTurns} from '../../src/domain/routes/route';
import {completeTask} from '../../src/domain/task';

export function summarizeRouteFile({name, bytes}: ImportFile): object {
  const gpx = completeTask(readGpx(bytes));
  const route = completeTask(convertGpxToRoute(gpx, name));
  return {
    name: gpx.name,
    distanceM: route.distanceM,
    ascentM: route.ascentM,
    pointCount: route.points.length,
    cueCount: countTurns(route.cues),
  };
}
