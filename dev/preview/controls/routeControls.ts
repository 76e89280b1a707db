import {writeRouteGpx} from '../../../src/domain/formats/gpx/writeRouteGpx';
import {
  analyzeRoute,
  type RouteDraft,
} from '../../../src/domain/routes/analyzeRoute';
import {completeTask} from '../../../src/domain/task';
import {formatCue} from '../../../src/i18n/formatCue';
import {
  createLakeLoop,
  createPassClimb,
  createPassLoop,
  createTownRun,
  type DemoTrack,
} from '../../region/demoTracks';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

function createDraft({name, points}: DemoTrack): RouteDraft {
  return {
    ...completeTask(analyzeRoute(points)),
    name,
    source: 'gpx',
    routingProfile: 'gravel',
  };
}

async function addDemoRoutes({loadRuntime}: PreviewSimulation): Promise<void> {
  const {routes} = await loadRuntime();
  await routes.addRoute({
    ...createDraft(createTownRun()),
    routingProfile: 'foot',
  });
  for (const track of [createLakeLoop(), createPassLoop(), createPassClimb()]) {
    await routes.addRoute(createDraft(track));
  }
}

async function openGpxFile({device}: PreviewSimulation): Promise<void> {
  const chunks = completeTask(
    writeRouteGpx(createDraft(createLakeLoop()), formatCue),
  );
  const text = await new Blob(
    chunks.map(chunk => new Uint8Array(chunk)),
  ).text();
  const {uri} = device.fileSystem.addExternalFile('lake.gpx', text);
  device.linking.incomingUrls.emit(uri);
}

export const ROUTE_CONTROLS: ControlGroup = {
  title: 'Routes',
  actions: {
    'Add demo routes': addDemoRoutes,
    'Open a GPX file from another app': openGpxFile,
  },
};
