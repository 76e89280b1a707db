import {
  getCurrentSample,
  launchWithSensors,
} from '../../../__tests__/support/sensorFixtures';
import {flushMicrotasks} from '../../../dev/simulators/simulation';

async function launchRadarRide({name = 'radar', ...options} = {}) {
  const phone = await launchWithSensors([name], {
    sport: 'ride',
    tier: 'tier1',
    ...options,
  });
  await phone.moveRider(8, 2);
  const {playedSounds} = phone.device.soundPlayer;
  return {phone, radar: phone.sensors.devices[name], playedSounds};
}

it.each(['radar', 'gardiaRadar', 'mageneRadar'])(
  'plays three distinct sounds as a car passes %s',
  async name => {
    const {phone, radar, playedSounds} = await launchRadarRide({name});

    radar.sendCar();
    await phone.advanceTime(20);

    expect(playedSounds).toEqual(['radarCar', 'radarClose', 'radarClear']);
  },
);

it('alerts synchronously in the packet handler while in the background', async () => {
  const {phone, radar, playedSounds} = await launchRadarRide();
  phone.device.appState.setInForeground(false);

  radar.sendCar();

  expect(playedSounds).toEqual(['radarCar']);
});

it('interrupts speech', async () => {
  const {phone, radar, playedSounds} = await launchRadarRide();
  phone.runtime.audio.enqueueCue({priority: 'turn', text: 'Turn left'});

  radar.sendCar();
  await flushMicrotasks();

  expect(playedSounds).toEqual(['radarCar']);
});

it.each([{tier: 'free'}, {sport: 'indoorRide'}])(
  'is silent with %j',
  async options => {
    const {radar, playedSounds} = await launchRadarRide(options);

    radar.sendCar();

    expect(playedSounds).toEqual([]);
  },
);

it('records the car count on the free tier', async () => {
  const {phone, radar} = await launchRadarRide({tier: 'free'});

  [140, 120, 100, 80, 60, 40, 20].forEach(distanceM =>
    radar.sendCar({distanceM}),
  );
  await phone.advanceTime(1);

  expect(getCurrentSample(phone).radarCars).toBe(7);
});

describe.each([
  ['disconnects', radar => radar.setInRange(false)],
  ['falls silent', radar => (radar.isSilent = true)],
])('a radar that %s with a car behind', (_, interruptRadar) => {
  async function launchAfterSignalLoss() {
    const ride = await launchRadarRide();
    ride.radar.sendCar();
    interruptRadar(ride.radar);
    await ride.phone.advanceTime(4);
    return ride;
  }

  it('plays no all-clear', async () => {
    const {playedSounds} = await launchAfterSignalLoss();

    expect(playedSounds).toEqual(['radarCar']);
  });

  it('has no car count', async () => {
    const {phone} = await launchAfterSignalLoss();

    expect(phone.readMetric('carCount')).toBe('--');
  });

  it('is announced as unavailable', async () => {
    const {phone} = await launchAfterSignalLoss();

    expect(phone.device.speech.listTexts()).toEqual(['Radar unavailable']);
  });
});
