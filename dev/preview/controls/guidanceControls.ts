import {selectFollowedRoute} from '../../../src/core/selectors/guidance';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

async function moveRiderToRoute({
  loadRuntime,
  rider,
}: PreviewSimulation): Promise<void> {
  const {store} = await loadRuntime();
  const route = selectFollowedRoute(store.getState());
  if (route) {
    rider.setTrack(route.points);
  }
}

export const GUIDANCE_CONTROLS: ControlGroup = {
  title: 'Navigation (while following a route)',
  actions: {
    'Move to the start of the route': moveRiderToRoute,
    'Move 180 m off the route': ({rider}) => (rider.lateralOffsetM = 180),
  },
};
