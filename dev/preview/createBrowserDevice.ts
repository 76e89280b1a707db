import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import {FakeDevice} from '../fakes/fakeDevice';
import {connectBrowserFiles} from './connectBrowserFiles';

const SNAPSHOT_KEY = 'device';
const SNAPSHOT_INTERVAL_MS = 1000;

interface DeviceSnapshot {
  databaseBytes: Uint8Array;
  values: Map<string, string>;
  secrets: Map<string, string>;
  timeMs: number;
}

export function saveDeviceSnapshot(device: FakeDevice): Promise<void> {
  const snapshot: DeviceSnapshot = {
    databaseBytes: device.database.exportBytes(),
    values: device.keyValueStorage.values,
    secrets: device.secureStorage.secrets,
    timeMs: device.clock.getTimeMs(),
  };
  return set(SNAPSHOT_KEY, snapshot);
}

/** Returns a device whose storage survives a reload, as a phone's survives a restart. */
export async function createBrowserDevice(): Promise<FakeDevice> {
  const sqlJs = await initSqlJs({locateFile: fileName => `/${fileName}`});
  const snapshot = await get<DeviceSnapshot>(SNAPSHOT_KEY);
  const device = new FakeDevice({
    connection: new sqlJs.Database(snapshot?.databaseBytes),
    // metro.config.js forwards this path to the dev server.
    serverUrl: `${window.location.origin}/api`,
    // Simulated time can be ahead of real time.
    timeMs: Math.max(Date.now(), snapshot?.timeMs ?? 0),
  });
  device.keyValueStorage.values = snapshot?.values ?? new Map();
  device.secureStorage.secrets = snapshot?.secrets ?? new Map();
  await connectBrowserFiles(device);
  const timerId = setInterval(
    () => saveDeviceSnapshot(device),
    SNAPSHOT_INTERVAL_MS,
  );
  device.process.onTermination(() => clearInterval(timerId));
  return device;
}
