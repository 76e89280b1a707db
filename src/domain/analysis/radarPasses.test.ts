import sumBy from 'lodash/sumBy';
import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {listRadarPasses} from './radarPasses';

it('has no passes without a radar', () => {
  expect(listRadarPasses([{t: 1, distanceM: 8}])).toBeUndefined();
});

describe('one car that passes and one that turns off', () => {
  async function recordRide() {
    const phone = await launchWithSensors(['radar'], {
      sport: 'ride',
      tier: 'tier1',
    });
    const {radar} = phone.sensors.devices;
    await phone.moveRider(8, 2);
    radar.sendCar();
    await phone.moveRider(8, 20);
    radar.sendCar();
    await phone.moveRider(8, 2);
    radar.cars = [];
    await phone.moveRider(8, 5);
    return phone;
  }

  it('count as one pass on the tile', async () => {
    const phone = await recordRide();

    expect(phone.readMetric('passCount')).toBe('1');
  });

  it('count as one pass in the saved activity', async () => {
    const phone = await recordRide();

    const {id} = await phone.saveActivity();

    const samples = await phone.runtime.repositories.activities.listSamples(id);
    expect(sumBy(listRadarPasses(samples), 'carCount')).toBe(1);
  });
});
