import {loadDemoHistory} from '../../demo/demoHistory';
import type {ControlGroup} from '../previewSimulation';

export const HISTORY_CONTROLS: ControlGroup = {
  title: 'History',
  actions: {
    'Load a demo history': async simulation =>
      loadDemoHistory(await simulation.loadRuntime()),
    'Load a demo week': async simulation =>
      loadDemoHistory(await simulation.loadRuntime(), 7),
  },
};
