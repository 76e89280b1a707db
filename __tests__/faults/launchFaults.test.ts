import {setImmediate} from 'node:timers/promises';
import noop from 'lodash/noop';
import {createRuntime} from '../../src/controllers/createRuntime';
import {selectProfile} from '../../src/core/slices/profile.slice';
import {launchRecording, saveSamples} from '../support/recordingFixtures';
import {launchBackgroundRide} from './support/faults';

function throwError() {
  throw new Error('Injected failure');
}

function createPendingPromise() {
  return new Promise(noop);
}

/** Unlike `restartApp`, this lets time pass while the app launches. */
async function restartWhileRiding(phone, durationS: number) {
  await phone.runtime.persistor.flush();
  phone.device.process.terminateProcess();
  const pendingRuntime = createRuntime(phone.device);
  await setImmediate();
  await phone.advanceTime(durationS);
  phone.runtime = await pendingRuntime;
}

it.each([
  ['secureStorage', 'getSecret', 'hangs', createPendingPromise],
  ['secureStorage', 'getSecret', 'throws', throwError],
  ['permissions', 'checkPermission', 'hangs', createPendingPromise],
  ['permissions', 'checkPermission', 'throws', throwError],
  ['bluetooth', 'watchPower', 'throws', throwError],
  ['bluetooth', 'connectDevice', 'throws', throwError],
  ['foregroundService', 'showNotification', 'throws', throwError],
  ['deviceInfo', 'getBatteryPct', 'hangs', createPendingPromise],
])(
  'recovers every second if %s.%s %s',
  async (serviceName, methodName, _description, method) => {
    const phone = await launchBackgroundRide();
    phone.device.logger.areErrorsExpected = true;
    phone.device[serviceName][methodName] = method;

    await restartWhileRiding(phone, 10);

    expect(await saveSamples(phone)).toHaveLength(40);
  },
);

it('ends the first second after a restart on time', async () => {
  const phone = await launchRecording();
  const {clock} = phone.device;
  const sampleTimesMs = [];
  await phone.moveRider(8, 10);
  clock.advanceTime(300);
  await phone.restartApp();
  phone.runtime.recorder.subscribe(
    ({type}) =>
      type === 'sampleAdded' && sampleTimesMs.push(clock.getMonotonicMs()),
  );

  clock.advanceTime(2000);

  expect(sampleTimesMs).toEqual([11_000, 12_000]);
});

describe.each(['{"profile":"{\\"weig', '\0\0\0\0', 'null', '{"bikes":"null"}'])(
  'with the stored state %j',
  text => {
    async function restartWithState(keys: string[]) {
      const phone = await launchRecording('ride', {profile: {weightKg: 61}});
      phone.device.logger.areErrorsExpected = true;
      await phone.moveRider(8, 30);
      await phone.runtime.persistor.flush();
      keys.forEach(key => phone.device.keyValueStorage.values.set(key, text));
      await phone.restartApp();
      return phone;
    }

    it('restores the settings from the copy', async () => {
      const {runtime} = await restartWithState(['persist:root']);

      expect(selectProfile(runtime.store.getState()).weightKg).toBe(61);
    });

    it('recovers the ride although the copy is damaged too', async () => {
      const phone = await restartWithState([
        'persist:root',
        'persist:root:copy',
      ]);

      expect(await saveSamples(phone)).toHaveLength(30);
    });
  },
);

describe.each(['{"recording":{"sta', 'null', '{"recording":{},"timeMs":0}'])(
  'with the checkpoint %j',
  text => {
    async function restartWithCheckpoint(phone) {
      await phone.device.database.execute(
        "UPDATE progress SET value = ? WHERE key = 'recording'",
        [text],
      );
      await phone.restartApp();
    }

    async function recordRide() {
      const phone = await launchRecording();
      await phone.moveRider(10, 41);
      phone.runtime.recorder.completeLap('manual');
      phone.runtime.recorder.pauseRecording();
      await phone.advanceTime(20);
      phone.runtime.recorder.resumeRecording();
      await phone.advanceTime(30);
      await restartWithCheckpoint(phone);
      await phone.advanceTime(31);
      const {id} = await phone.saveActivity();
      return phone.runtime.repositories.activityData.getActivityData(id);
    }

    it('rebuilds the totals from the samples', async () => {
      expect((await recordRide()).activity).toMatchObject({
        movingS: 102,
        elapsedS: 122,
        distanceM: expect.closeTo(1000, -1),
      });
    });

    it('continues the current lap', async () => {
      expect((await recordRide()).laps).toMatchObject([
        {movingS: 41},
        {movingS: 61},
      ]);
    });

    it('stays paused', async () => {
      const phone = await launchRecording();
      await phone.moveRider(10, 10);
      phone.runtime.recorder.pauseRecording();
      await phone.advanceTime(20);

      await restartWithCheckpoint(phone);

      expect((await phone.saveActivity()).movingS).toBe(10);
    });
  },
);

it('recovers the ride if no progress of a feature can be parsed', async () => {
  const phone = await launchBackgroundRide();
  await phone.device.database.execute(
    "UPDATE progress SET value = '{\"' WHERE key <> 'recording'",
  );

  await phone.restartApp();
  await phone.advanceTime(10);

  expect(await saveSamples(phone)).toHaveLength(40);
});
