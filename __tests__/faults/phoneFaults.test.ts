import range from 'lodash/range';
import {
  selectProfile,
  updateProfile,
} from '../../src/core/slices/profile.slice';
import {saveSamples} from '../support/recordingFixtures';
import {getCurrentSample} from '../support/sensorFixtures';
import {
  launchBackgroundRide,
  PHONE_FAULTS,
  rideWithFault,
  setFault,
} from './support/faults';

describe.each(Object.keys(PHONE_FAULTS))('a ride with %s', faultName => {
  let samples;

  beforeAll(async () => {
    const phone = await launchBackgroundRide();
    await rideWithFault(phone, faultName, 20);
    await phone.advanceTime(30);
    samples = await saveSamples(phone);
  });

  it('keeps every second', () => {
    expect(samples.map(({t}) => t)).toEqual(range(1, 81));
  });

  it('keeps the distance', () => {
    expect(samples.at(-1).distanceM).toBeCloseTo(800, -2);
  });

  it('has all readings again afterward', () => {
    expect(samples.at(-1)).toMatchObject({lat: expect.any(Number), hr: 140});
  });
});

it('keeps the date of the start in another time zone', async () => {
  const phone = await launchBackgroundRide();
  const {utcOffsetMin} = phone.runtime.recorder.getState().activity;

  await setFault(phone, 'timeZoneChange', true);

  expect((await phone.saveActivity()).utcOffsetMin).toBeCloseTo(utcOffsetMin);
});

it('continues after a kill that follows a clock change', async () => {
  const phone = await launchBackgroundRide();
  await setFault(phone, 'clockChange', true);
  await phone.advanceTime(10);

  await phone.restartApp(10);

  expect((await phone.saveActivity()).movingS).toBe(50);
});

it('records no stale heart rate while Bluetooth is off', async () => {
  const phone = await launchBackgroundRide();

  await setFault(phone, 'bluetoothOff', true);
  await phone.advanceTime(1);

  expect(getCurrentSample(phone).hr).toBeUndefined();
});

it('keeps the location watch if a permission cannot be read', async () => {
  const phone = await launchBackgroundRide();
  phone.device.logger.areErrorsExpected = true;
  phone.device.permissions.checkPermission = () =>
    Promise.reject(new Error('Injected permission failure'));

  await phone.runtime.permissions.refreshStatuses();

  expect(phone.device.location.isWatching()).toBe(true);
});

it('stores a setting that was changed on a full disk once space is free', async () => {
  const phone = await launchBackgroundRide();
  await setFault(phone, 'fullDisk', true);
  phone.runtime.store.dispatch(updateProfile({weightKg: 61}));
  await phone.runtime.persistor.flush();

  await setFault(phone, 'fullDisk', false);
  await phone.advanceTime(5);
  await phone.restartApp();

  expect(selectProfile(phone.runtime.store.getState()).weightKg).toBe(61);
});

describe('a suspension', () => {
  it('of a minute counts as moving time', async () => {
    const phone = await launchBackgroundRide();

    phone.suspendApp(60);
    await phone.advanceTime(30);

    expect((await phone.saveActivity()).movingS).toBe(120);
  });

  it('of a minute keeps its distance with a speed sensor', async () => {
    const phone = await launchBackgroundRide(['speed']);

    phone.suspendApp(60);
    await phone.advanceTime(30);

    expect((await phone.saveActivity()).distanceM).toBeCloseTo(1200, -2);
  });

  it('of ten minutes adds no moving time', async () => {
    const phone = await launchBackgroundRide();

    phone.suspendApp(600);
    await phone.advanceTime(30);

    expect((await phone.saveActivity()).movingS).toBe(30);
  });
});
