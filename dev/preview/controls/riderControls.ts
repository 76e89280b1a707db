import type {ControlGroup} from '../previewSimulation';

export const RIDER_CONTROLS: ControlGroup = {
  title: 'Rider',
  actions: {
    Ride: ({rider}) => (rider.speedMs = 9),
    Run: ({rider}) => (rider.speedMs = 3.2),
    Stop: ({rider}) => (rider.speedMs = 0),
    'Leave the route': ({rider}) => (rider.lateralOffsetM = 60),
    'Rejoin the route': ({rider}) => (rider.lateralOffsetM = 0),
    'Lose GPS': ({rider}) => (rider.hasSignal = false),
    'Regain GPS': ({rider}) => (rider.hasSignal = true),
  },
};
