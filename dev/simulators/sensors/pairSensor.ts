import type {Runtime} from '../../../src/controllers/createRuntime';
import {flushMicrotasks, type Simulation} from '../simulation';
import type {SensorName, SimulatedSensors} from './simulatedSensors';

/** Scans for a simulated sensor and pairs it, without advancing simulated time. */
export async function pairSensor<Name extends SensorName>(
  phone: Pick<Simulation, 'device' | 'sensors'> & {runtime: Runtime},
  name: Name,
): Promise<SimulatedSensors['devices'][Name]> {
  const {pairing} = phone.runtime;
  const simulator = phone.sensors.devices[name];
  simulator.setInRange(true);
  pairing.startScan();
  phone.device.bluetooth.emitAdvertisements([simulator]);
  pairing.pairDevice(simulator.id);
  pairing.stopScan();
  await flushMicrotasks();
  return simulator;
}
