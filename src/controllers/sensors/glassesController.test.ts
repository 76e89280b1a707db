import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {flushMicrotasks} from '../../../dev/simulators/simulation';
import {updateGlassesSettings} from '../../core/slices/sensors.slice';

async function launchBackgroundRide(metricKeys = ['speed'], tier = 'tier1') {
  const phone = await launchWithSensors(['glasses', 'heartRate', 'radar'], {
    sport: 'ride',
    tier,
  });
  phone.runtime.store.dispatch(updateGlassesSettings({metricKeys}));
  phone.device.appState.setInForeground(false);
  await phone.moveRider(10, 3);
  return {phone, glasses: phone.sensors.devices.glasses};
}

it('shows the chosen metrics', async () => {
  const {glasses} = await launchBackgroundRide([
    'speed',
    'heartRate',
    'movingTime',
  ]);

  expect(glasses.visibleLines).toEqual(['36.0 km/h', '140 bpm', '0:03']);
});

it('leaves out a locked metric', async () => {
  const {glasses} = await launchBackgroundRide(['passCount', 'speed'], 'free');

  expect(glasses.visibleLines).toEqual(['36.0 km/h']);
});

it('shows a radar alert before the next second', async () => {
  const {phone, glasses} = await launchBackgroundRide();

  phone.sensors.devices.radar.sendCar();
  await flushMicrotasks();

  expect(glasses.visibleLines).toEqual(['Car behind', '36.0 km/h']);
});

it('wraps a spoken cue into ASCII lines', async () => {
  const {phone, glasses} = await launchBackgroundRide([]);

  phone.runtime.audio.enqueueCue({
    priority: 'turn',
    text: 'Turn left onto Avinguda Sant Julià',
  });
  await flushMicrotasks();

  expect(glasses.visibleLines).toEqual([
    'Turn left onto',
    'Avinguda Sant Julia',
  ]);
});

it('removes a cue after 6 s', async () => {
  const {phone, glasses} = await launchBackgroundRide([]);

  phone.runtime.audio.enqueueCue({priority: 'turn', text: 'Turn left'});
  await phone.advanceTime(6);

  expect(glasses.visibleLines).toEqual([]);
});

it('writes nothing while the buffer is full', async () => {
  const {phone, glasses} = await launchBackgroundRide();
  glasses.operations.length = 0;

  glasses.setBufferFull(true);
  await phone.moveRider(5, 3);

  expect(glasses.operations).toEqual([]);
});

it('draws the newest screen once the buffer is free', async () => {
  const {phone, glasses} = await launchBackgroundRide();
  glasses.setBufferFull(true);
  await phone.moveRider(5, 3);

  glasses.setBufferFull(false);
  await flushMicrotasks();

  expect(glasses.visibleLines).toEqual(['18.0 km/h']);
});

it('applies the brightness setting', async () => {
  const {phone, glasses} = await launchBackgroundRide();

  phone.runtime.store.dispatch(updateGlassesSettings({luminance: 6}));
  await flushMicrotasks();

  expect(glasses.luminance).toBe(6);
});
