import type {ControlGroup} from '../previewSimulation';

export const TIME_CONTROLS: ControlGroup = {
  title: 'Time',
  actions: {
    Freeze: simulation => (simulation.timeFactor = 0),
    '1×': simulation => (simulation.timeFactor = 1),
    '10×': simulation => (simulation.timeFactor = 10),
    '60×': simulation => (simulation.timeFactor = 60),
    'Skip 10 minutes': simulation => simulation.advanceTime(600),
  },
};
