import {setImmediate} from 'node:timers/promises';
import {startFakeSession} from '../../../dev/simulators/startFakeSession';
import {launchWithSensors} from '../../support/sensorFixtures';
import {ACCOUNT, SimulatedBackend} from './simulatedBackend';

const CLOCK_SHIFT_MS = 3 * 3600 * 1000;

/** Each function injects its fault if `isActive` is true, and otherwise removes it. */
export const PHONE_FAULTS = {
  stalledTimers({device}, isActive) {
    device.clock.areTimersStalled = isActive;
  },
  clockChange({device}, isActive) {
    device.clock.shiftWallClock(isActive ? -CLOCK_SHIFT_MS : CLOCK_SHIFT_MS);
  },
  timeZoneChange({device}, isActive) {
    device.clock.utcOffsetMin = isActive ? -600 : undefined;
  },
  gpsLoss({rider}, isActive) {
    rider.hasSignal = !isActive;
  },
  locationOff({device}, isActive) {
    device.location.setFailure(isActive ? 'disabled' : undefined);
  },
  locationRevoked({device}, isActive) {
    device.permissions.statuses.location = isActive ? 'denied' : 'granted';
    device.location.setFailure(isActive ? 'permissionDenied' : undefined);
    if (!isActive) {
      // The user returns to the app from the system settings.
      device.appState.setInForeground(true);
      device.appState.setInForeground(false);
    }
  },
  bluetoothOff({device}, isActive) {
    device.bluetooth.setPoweredOn(!isActive);
  },
  /** The disk stays full although the app frees its reserve. */
  fullDisk({device}, isActive) {
    device.logger.areErrorsExpected = true;
    device.database.isDiskFull = isActive;
    device.keyValueStorage.isDiskFull = isActive;
  },
  missingSpeechEngine({device}, isActive) {
    device.logger.areErrorsExpected = true;
    device.speech.hasEngine = !isActive;
  },
};

export const BACKEND_FAULTS = {
  slowBackend({backend}, isActive) {
    backend.latencyMs = isActive ? 8000 : 0;
  },
  unresponsiveBackend({backend}, isActive) {
    backend.latencyMs = isActive ? Infinity : 0;
  },
  backendDown({backend}, isActive) {
    backend.isDown = isActive;
  },
  async status401(phone, isActive) {
    phone.backend.errorStatus = isActive ? 401 : undefined;
    if (!isActive) {
      await startFakeSession(phone, ACCOUNT);
    }
  },
  status429({backend}, isActive) {
    backend.errorStatus = isActive ? 429 : undefined;
  },
  status500({backend}, isActive) {
    backend.errorStatus = isActive ? 500 : undefined;
  },
};

/** What the voice says about each fault of the phone that the user must act on. */
export const SPOKEN_WARNINGS = {
  locationOff: 'Location is off. Turn it on to record your track.',
  locationRevoked: 'Location is not allowed. Allow it to record your track.',
  bluetoothOff: 'Bluetooth is off. Turn it on to connect your sensors.',
  fullDisk:
    'Storage is full or failing. Still recording. Free up space and keep the app open.',
};

export async function setFault(phone, faultName: string, isActive: boolean) {
  await {...PHONE_FAULTS, ...BACKEND_FAULTS}[faultName](phone, isActive);
}

/** Launches a signed-in phone that has a `backend` and shares its next activity. */
export async function launchConnectedPhone(sensors = ['heartRate'], options?) {
  const phone = await launchWithSensors(sensors, options);
  phone.backend = new SimulatedBackend(phone.device);
  await startFakeSession(phone, ACCOUNT);
  await phone.runtime.liveTracking.startSharing();
  return phone;
}

/** Records 30 s at 10 m/s with the screen locked. */
export async function launchBackgroundRide(sensors?, options?) {
  const phone = await launchConnectedPhone(sensors, options);
  phone.runtime.recorder.startRecording('ride');
  phone.device.appState.setInForeground(false);
  await phone.moveRider(10, 30);
  await setImmediate();
  return phone;
}

/** Rides on for `durationS` with the fault, and then removes it. */
export async function rideWithFault(phone, faultName: string, durationS = 30) {
  await setFault(phone, faultName, true);
  await phone.advanceTime(durationS);
  await setFault(phone, faultName, false);
}
