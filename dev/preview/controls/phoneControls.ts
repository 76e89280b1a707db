import {clear} from 'idb-keyval';
import {saveDeviceSnapshot} from '../createBrowserDevice';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

const DAY_MS = 24 * 60 * 60 * 1000;

async function restartApp(
  {device}: PreviewSimulation,
  downtimeMs: number,
): Promise<void> {
  device.process.terminateProcess();
  device.clock.advanceTime(downtimeMs);
  await saveDeviceSnapshot(device);
  window.location.reload();
}

async function reinstallApp({device}: PreviewSimulation): Promise<void> {
  device.process.terminateProcess();
  await clear();
  window.location.reload();
}

function setStorageFaults(
  {device}: PreviewSimulation,
  {isDiskFull = false, hasReadFailure = false},
): void {
  device.logger.areErrorsExpected = isDiskFull || hasReadFailure;
  device.database.isDiskFull = isDiskFull;
  device.database.hasReadFailure = hasReadFailure;
}

export const PHONE_CONTROLS: ControlGroup = {
  title: 'Phone',
  actions: {
    'Go offline': ({device}) => device.connectivity.setOnline(false),
    'Go online': ({device}) => device.connectivity.setOnline(true),
    'Fill the storage': simulation =>
      setStorageFaults(simulation, {isDiskFull: true}),
    'Fail storage reads': simulation =>
      setStorageFaults(simulation, {hasReadFailure: true}),
    'Repair the storage': simulation => setStorageFaults(simulation, {}),
    'Restart the app': simulation => restartApp(simulation, 0),
    'Restart a day later': simulation => restartApp(simulation, DAY_MS),
    'Reinstall the app': reinstallApp,
  },
};
