import {pairSensor} from '../../simulators/sensors/pairSensor';
import type {SensorName} from '../../simulators/sensors/simulatedSensors';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

type Action = ControlGroup['actions'][string];

function createPairAction(...names: SensorName[]): Action {
  return async ({device, sensors, loadRuntime}) => {
    const runtime = await loadRuntime();
    for (const name of names) {
      await pairSensor({device, sensors, runtime}, name);
    }
  };
}

/** Without `name`, the action moves every sensor. */
function createRangeAction(isInRange: boolean, name?: SensorName): Action {
  return ({sensors: {devices}}) => {
    const simulators = name ? [devices[name]] : Object.values(devices);
    simulators.forEach(simulator => simulator.setInRange(isInRange));
  };
}

function createCarAction(closingSpeedMs: number): Action {
  return ({sensors}) => {
    const {radar, gardiaRadar, mageneRadar} = sensors.devices;
    [radar, gardiaRadar, mageneRadar]
      .filter(simulator => simulator.isConnected())
      .forEach(simulator => simulator.sendCar({closingSpeedMs}));
  };
}

function setConnectionsRefused(
  {sensors}: PreviewSimulation,
  refusesConnections: boolean,
): void {
  for (const simulator of Object.values(sensors.devices)) {
    simulator.refusesConnections = refusesConnections;
  }
}

export const SENSOR_CONTROLS: ControlGroup = {
  title: 'Sensors',
  actions: {
    'Pair road sensors': createPairAction('heartRate', 'powerMeter', 'radar'),
    'Pair accessories': createPairAction(
      'shifting',
      'tire',
      'longTpms',
      'glasses',
    ),
    'Pair two pedals': createPairAction('leftPedal', 'rightPedal'),
    'Pair a trainer': createPairAction('heartRate', 'trainer'),
    'Pair a footpod': createPairAction('heartRate', 'footpod'),
    'Vary the effort': ({sensors}) => (sensors.isEffortVarying = true),
    'Hold the effort': ({sensors}) => (sensors.isEffortVarying = false),
    'Send a car': createCarAction(10),
    'Send a fast car': createCarAction(20),
    'Move the strap away': createRangeAction(false, 'heartRate'),
    'Move the radar away': createRangeAction(false, 'radar'),
    'Move the trainer away': createRangeAction(false, 'trainer'),
    'Move all sensors away': createRangeAction(false),
    'Bring sensors back': createRangeAction(true),
    'Drain the radar battery': ({sensors}) =>
      sensors.devices.radar.setBatteryLevel(12),
    'Take over the trainer': ({sensors}) =>
      sensors.devices.trainer.revokeControl(),
    'Refuse connections': simulation => setConnectionsRefused(simulation, true),
    'Accept connections': simulation =>
      setConnectionsRefused(simulation, false),
    'Fail the scan': ({device}) => {
      device.logger.areErrorsExpected = true;
      device.bluetooth.failScan();
    },
    'Turn Bluetooth off': ({device}) => device.bluetooth.setPoweredOn(false),
    'Turn Bluetooth on': ({device}) => device.bluetooth.setPoweredOn(true),
  },
};
