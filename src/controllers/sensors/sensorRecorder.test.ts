import {
  getCurrentSample,
  launchWithSensors,
} from '../../../__tests__/support/sensorFixtures';
import {saveBike, selectActiveBike} from '../../core/slices/bikes.slice';
import {setPreferredSource} from '../../core/slices/sensors.slice';

describe('stale readings', () => {
  it('records no heart rate after 5 s without a packet', async () => {
    const phone = await launchWithSensors(['heartRate'], {sport: 'ride'});
    await phone.moveRider(8, 3);

    phone.sensors.devices.heartRate.isSilent = true;
    await phone.moveRider(8, 5);

    expect(getCurrentSample(phone).hr).toBeUndefined();
  });

  it.each([
    [2, 90],
    [3, 0],
  ])(
    'reads %i s of identical crank packets as %i rpm',
    async (durationS, rpm) => {
      const phone = await launchWithSensors(['cadence'], {sport: 'ride'});
      await phone.moveRider(8, 4);

      phone.sensors.effort.cadence = 0;
      await phone.moveRider(8, durationS);

      expect(getCurrentSample(phone).cadence).toBe(rpm);
    },
  );
});

describe('two power sources', () => {
  // The pedals read 200 W and the trainer 150 W.
  async function launchWithTwoSources(sport = 'indoorRide') {
    const phone = await launchWithSensors(['trainer', 'powerMeter'], {sport});
    phone.runtime.trainer.setTarget({mode: 'power', powerW: 150});
    await phone.moveRider(8, 5);
    return phone;
  }

  function preferTrainer({runtime, sensors}) {
    const sensorId = sensors.devices.trainer.id;
    runtime.store.dispatch(setPreferredSource({role: 'power', sensorId}));
  }

  it('prefers the power meter by default', async () => {
    const phone = await launchWithTwoSources();

    expect(getCurrentSample(phone).powerW).toBe(200);
  });

  it("follows the rider's choice", async () => {
    const phone = await launchWithTwoSources();

    preferTrainer(phone);
    await phone.advanceTime(1);

    expect(getCurrentSample(phone).powerW).toBe(150);
  });

  it('falls back on the other during a dropout', async () => {
    const phone = await launchWithTwoSources();

    phone.sensors.devices.powerMeter.setInRange(false);
    await phone.advanceTime(1);

    expect(getCurrentSample(phone).powerW).toBe(150);
  });

  it('ignores the trainer on an outdoor ride', async () => {
    const phone = await launchWithTwoSources('ride');

    preferTrainer(phone);
    await phone.advanceTime(1);

    expect(getCurrentSample(phone).powerW).toBe(200);
  });
});

it('takes cadence from a power meter', async () => {
  const phone = await launchWithSensors(['powerMeter'], {sport: 'ride'});

  await phone.moveRider(8, 3);

  expect(getCurrentSample(phone).cadence).toBe(90);
});

it("records a footpod's strides as steps", async () => {
  const phone = await launchWithSensors(['footpod'], {sport: 'run'});

  await phone.moveRider(3, 2);

  expect(getCurrentSample(phone).cadence).toBe(180);
});

it('auto-pauses after 3 s while heart rate keeps arriving', async () => {
  const phone = await launchWithSensors(['heartRate'], {sport: 'ride'});
  await phone.moveRider(8, 20);

  await phone.moveRider(0, 60);

  expect((await phone.saveActivity()).movingS).toBe(23);
});

it('records on sensor packets while timers are stalled', async () => {
  const phone = await launchWithSensors(['heartRate'], {sport: 'indoorRide'});

  phone.device.clock.areTimersStalled = true;
  await phone.advanceTime(10);

  expect(getCurrentSample(phone)).toMatchObject({t: 9, hr: 140});
});

it("scales wheel speed by the bike's wheel size", async () => {
  const phone = await launchWithSensors(['speed'], {sport: 'indoorRide'});
  const {store} = phone.runtime;
  const bike = selectActiveBike(store.getState());
  store.dispatch(saveBike({...bike, wheelCircumferenceM: 2.3}));

  // Four revolutions a second of the simulated 2.105 m wheel.
  await phone.moveRider(8.42, 5);

  expect(getCurrentSample(phone).speedMs).toBeCloseTo(9.2, 1);
});

it.each([
  ['disconnected', (speed, isAbsent) => speed.setInRange(!isAbsent)],
  ['silent', (speed, isAbsent) => (speed.isSilent = isAbsent)],
  ['not triggered', (speed, isAbsent) => (speed.hasSlippedMagnet = isAbsent)],
])(
  'counts 3 km with the wheel sensor %s in the middle kilometer',
  async (_, setAbsent) => {
    const phone = await launchWithSensors(['speed'], {sport: 'ride'});

    for (const isAbsent of [false, true, false]) {
      setAbsent(phone.sensors.devices.speed, isAbsent);
      await phone.moveRider(10, 100);
    }

    // The sensor's first packet, and its first after the gap, only set a baseline.
    expect(Math.abs(getCurrentSample(phone).distanceM - 2990)).toBeLessThan(10);
  },
);

it('records an indoor ride from power alone with location denied', async () => {
  const phone = await launchWithSensors(['powerMeter'], {
    profile: {weightKg: 75},
  });
  phone.device.permissions.statuses.location = 'denied';
  await phone.restartApp();
  // (84 kg × 9.81 × 0.005 × 10 + 0.5 × 1.225 × 0.36 × 10³) ÷ 0.976 holds 10 m/s.
  phone.sensors.effort.powerW = 268;
  await phone.advanceTime(2);

  phone.runtime.recorder.startRecording('indoorRide');
  await phone.advanceTime(100);

  expect((await phone.saveActivity()).distanceM).toBeCloseTo(1000, 0);
});
