import {getCurrentSample} from '../../../__tests__/support/sensorFixtures';
import {pairSensor} from '../../../dev/simulators/sensors/pairSensor';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {
  addSensor,
  selectSensor,
  updateSensor,
} from '../../core/slices/sensors.slice';

const UNSPECIFIED = {distributedSupport: 0};
const NOT_DISTRIBUTED = {distributedSupport: 1};
const WHOLE_BIKE = {powerFraction: 1};

/** The rider produces 200 W. By default, the left unit reports 110 W and the right one 90 W. */
async function launchRide(behaviors = {leftPedal: {}, rightPedal: {}}) {
  const phone = await launchPhone();
  for (const [name, behavior] of Object.entries(behaviors)) {
    Object.assign(phone.sensors.devices[name], behavior);
    await pairSensor(phone, name);
  }
  phone.runtime.recorder.startRecording('ride');
  return phone;
}

async function recordPowerW(phone) {
  await phone.moveRider(8, 3);
  return getCurrentSample(phone).powerW;
}

it.each([
  ['two pedals of a distributed system', {leftPedal: {}, rightPedal: {}}],
  [
    'two cranks of a distributed system',
    {leftPedal: {location: 5}, rightPedal: {location: 6}},
  ],
  ['two legacy pedals', {leftPedal: UNSPECIFIED, rightPedal: UNSPECIFIED}],
  [
    'a pair beside a whole-bike meter',
    {leftPedal: {}, powerMeter: {}, rightPedal: {}},
  ],
  [
    'two pedals that are not for a distributed system',
    {
      leftPedal: {...NOT_DISTRIBUTED, ...WHOLE_BIKE},
      rightPedal: {...NOT_DISTRIBUTED, ...WHOLE_BIKE},
    },
  ],
  [
    'two legacy whole-bike cranks',
    {
      leftPedal: {...UNSPECIFIED, ...WHOLE_BIKE, location: 5},
      rightPedal: {...UNSPECIFIED, ...WHOLE_BIKE, location: 6},
    },
  ],
  [
    'a pair whose left unit reports both legs',
    {rightPedal: {}, leftPedal: {...WHOLE_BIKE, leftBalancePct: 55}},
  ],
  ['a single-sided pedal that doubles its leg', {leftPedal: WHOLE_BIKE}],
])('records the total power from %s', async (_description, behaviors) => {
  const phone = await launchRide(behaviors);

  expect(await recordPowerW(phone)).toBe(200);
});

it('derives the balance from the two sides', async () => {
  const phone = await launchRide();

  await phone.moveRider(8, 3);

  expect(phone.readMetric('leftBalance')).toBe('55');
});

it('doubles one side during a dropout of the other', async () => {
  const phone = await launchRide();

  phone.sensors.devices.leftPedal.setInRange(false);

  expect(await recordPowerW(phone)).toBe(180);
});

it('does not add the meters of two makers', async () => {
  const phone = await launchRide({
    leftPedal: WHOLE_BIKE,
    rightPedal: WHOLE_BIKE,
  });
  await phone.advanceTime(1);
  const {id} = phone.sensors.devices.rightPedal;

  phone.runtime.store.dispatch(updateSensor({id, manufacturer: 'Other'}));

  expect(await recordPowerW(phone)).toBe(200);
});

it('does not double a single-sided pedal while a pair is on another bike', async () => {
  const phone = await launchRide({leftPedal: WHOLE_BIKE});
  await phone.advanceTime(1);
  const {store} = phone.runtime;
  const {leftPedal, powerMeter, rightPedal} = phone.sensors.devices;
  const pedal = selectSensor(store.getState(), leftPedal.id);

  powerMeter.setInRange(false);
  rightPedal.setInRange(false);
  store.dispatch(addSensor({...pedal, id: powerMeter.id, powerSide: 'left'}));
  store.dispatch(addSensor({...pedal, id: rightPedal.id, powerSide: 'right'}));

  expect(await recordPowerW(phone)).toBe(200);
});
