import {
  submitConsentPage,
  connectTestService,
} from '../../simulators/connectTestService';
import type {ControlGroup} from '../previewSimulation';

/** A browser cannot follow the deep link back into the preview, so these stand in for it. */
export const SERVICE_CONTROLS: ControlGroup = {
  title: 'Fitness service (after sign-in)',
  actions: {
    'Allow the requested access': ({device}) =>
      submitConsentPage(device, 'allow'),
    'Deny the requested access': ({device}) =>
      submitConsentPage(device, 'deny'),
    'Connect Trailbook directly': async simulation =>
      connectTestService(await simulation.loadRuntime()),
  },
};
