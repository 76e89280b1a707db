import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../../dev/simulators/simulatedPhone';
import {selectCurrentWeather} from '../../core/slices/weather.slice';

const server = setUpTestServer();
let phone: SimulatedPhone;

function setServerWeather(values: object) {
  Object.assign(server.standIns.weather, values);
  server.advanceTime(3600);
}

/** Rides until Home would show `temperatureC`. */
async function rideUntilTemperature(durationS: number, temperatureC?: number) {
  await phone.moveRider(5, durationS);
  await waitUntil(() =>
    expect(
      selectCurrentWeather(phone.runtime.store.getState())?.temperatureC,
    ).toBe(temperatureC),
  );
  await phone.advanceTime(2);
}

function getLiveWeather() {
  return phone.runtime.snapshots.createSnapshot().weather;
}

function listWeatherRequests() {
  return phone.device.network.requests.filter(({url}) => url === '/weather');
}

beforeEach(async () => {
  setServerWeather({temperatureC: 18, isFailing: false});
  phone = await launchPhone({serverUrl: server.url});
  phone.runtime.recorder.startRecording('ride');
  await rideUntilTemperature(3, 18);
});

it('sends coordinates with two decimals', () => {
  const [{params}] = listWeatherRequests();

  expect(`${params.lat} ${params.lon}`).toMatch(
    /^\d+(\.\d\d?)? \d+(\.\d\d?)?$/,
  );
});

it('does not refresh within 15 minutes', async () => {
  await phone.moveRider(5, 880);

  expect(listWeatherRequests()).toHaveLength(1);
});

it('saves each value with the activity', async () => {
  setServerWeather({temperatureC: 12});
  await rideUntilTemperature(900, 12);

  const {id} = await phone.saveActivity();

  expect(
    await phone.runtime.repositories.weather.listRecords(id),
  ).toMatchObject([
    {t: 0, temperatureC: 18},
    {t: 907, temperatureC: 12},
  ]);
});

it('keeps the last value for calculations when a refresh fails', async () => {
  setServerWeather({isFailing: true});

  await rideUntilTemperature(900, undefined);

  expect(getLiveWeather().temperatureC).toBe(18);
});

it('keeps the last value across an offline restart', async () => {
  phone.device.connectivity.setOnline(false);

  await phone.restartApp();
  await phone.advanceTime(1);

  expect(getLiveWeather().temperatureC).toBe(18);
});

it("does not give yesterday's weather to a new activity", async () => {
  await phone.saveActivity();
  phone.device.connectivity.setOnline(false);
  phone.device.clock.shiftWallClock(24 * 3600 * 1000);

  phone.runtime.recorder.startRecording('ride');
  await phone.moveRider(5, 5);

  expect(getLiveWeather()).toBeUndefined();
});

it('gives no weather to an indoor ride', async () => {
  await phone.saveActivity();

  phone.runtime.recorder.startRecording('indoorRide');
  await phone.advanceTime(5);

  expect(getLiveWeather()).toBeUndefined();
});
