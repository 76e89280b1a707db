// The files in 1.0.0/ were written by that release, and must never be edited. Its
// user rode north at 10 m/s, 200 W and 140 bpm, with a route, a workout, a segment
// from 100 to 500 m, and live tracking. One ride of 60 s is saved, and a second
// one has been recording for 30 s. Distance counts from the first fix, at 10 m.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {FakeDevice} from '../../dev/fakes/fakeDevice';
import {SimulatedPhone} from '../../dev/simulators/simulatedPhone';
import {createRuntime} from '../../src/controllers/createRuntime';

export const SAVED_ACTIVITY_ID = '04f542fd-0630-4ebd-878c-12e3749489c9';
export const ROUTE_ID = 'ddeaae8e-e0c6-439b-8655-452d85300af9';

const STORED_AT = '2026-09-12T08:11:40Z';
const STORED_SESSION = '{"accountId":"1","token":"token"}';

export function readReleasedFile(fileName: string) {
  return readFileSync(path.join(__dirname, '1.0.0', fileName));
}

/** Launches today's code, offline, on the storage that the release left. */
export async function launchUpdatedPhone() {
  const connection = new (await initSqlJs()).Database();
  connection.exec(String(readReleasedFile('database.sql')));
  const device = new FakeDevice({connection, timeMs: Date.parse(STORED_AT)});
  device.keyValueStorage.values.set(
    'persist:root',
    String(readReleasedFile('persistedState.txt')),
  );
  device.secureStorage.secrets.set('session', STORED_SESSION);
  device.connectivity.setOnline(false);
  // The simulated sensors must exist before the runtime connects to them.
  const phone = new SimulatedPhone(device, undefined);
  phone.runtime = await createRuntime(device);
  return phone;
}
