import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {pairSensor} from '../../../dev/simulators/sensors/pairSensor';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';

const POWER_TARGET = {mode: 'power', powerW: 160};
const TARGETS = [
  POWER_TARGET,
  {mode: 'resistance', levelPct: 40},
  {mode: 'grade', gradePct: -3.5},
];
/** Enable indications, request control, start, and set 160 W. */
const FTMS_HANDSHAKE = [
  'subscribe 2ad9',
  'write 2ad9 00',
  'write 2ad9 07',
  'write 2ad9 05a000',
];

async function launchTrainer(name = 'trainer', behavior = {}) {
  const phone = await launchPhone();
  Object.assign(phone.sensors.devices[name], behavior);
  const simulator = await pairSensor(phone, name);
  const {trainer} = phone.runtime;

  async function applyTarget(target) {
    trainer.setTarget(target);
    await phone.advanceTime(4);
  }

  return {phone, simulator, trainer, applyTarget};
}

function listControlOperations({operations}) {
  return operations.filter(operation => operation.includes('2ad9'));
}

async function interruptConnection(phone, simulator) {
  simulator.setInRange(false);
  await phone.advanceTime(10);
  simulator.operations.length = 0;
  simulator.setInRange(true);
  await phone.advanceTime(5);
}

describe.each(['trainer', 'tacxTrainer', 'wahooTrainer'])('%s', name => {
  it.each(TARGETS)('applies a $mode target', async target => {
    const {simulator, applyTarget} = await launchTrainer(name);

    await applyTarget(target);

    expect(simulator.target).toEqual(target);
  });

  it('restores the target after a reconnection', async () => {
    const {phone, simulator, applyTarget} = await launchTrainer(name);
    await applyTarget(POWER_TARGET);

    await interruptConnection(phone, simulator);

    expect(simulator.target).toEqual(POWER_TARGET);
  });
});

it('sends only the newest target once control is granted', async () => {
  const {simulator, trainer, applyTarget} = await launchTrainer();

  trainer.setTarget({mode: 'power', powerW: 120});
  await applyTarget(POWER_TARGET);

  expect(listControlOperations(simulator)).toEqual(FTMS_HANDSHAKE);
});

it('repeats the handshake after a reconnection', async () => {
  const {phone, simulator, applyTarget} = await launchTrainer();
  await applyTarget(POWER_TARGET);

  await interruptConnection(phone, simulator);

  expect(listControlOperations(simulator)).toEqual(FTMS_HANDSHAKE);
});

it('leaves control to other apps while there is no target', async () => {
  const {phone, simulator} = await launchTrainer();

  await phone.advanceTime(5);

  expect(listControlOperations(simulator)).toEqual(['subscribe 2ad9']);
});

it('sends at most one target a second', async () => {
  const {phone, simulator, trainer, applyTarget} = await launchTrainer();
  await applyTarget(POWER_TARGET);
  simulator.operations.length = 0;

  [170, 180, 190, 200].forEach(powerW =>
    trainer.setTarget({mode: 'power', powerW}),
  );
  await phone.advanceTime(3);

  // 170 W at once, then 200 W.
  expect(simulator.operations).toEqual([
    'write 2ad9 05aa00',
    'write 2ad9 05c800',
  ]);
});

it("clamps power to the trainer's range", async () => {
  const {simulator, applyTarget} = await launchTrainer();

  await applyTarget({mode: 'power', powerW: 1200});

  expect(simulator.target.powerW).toBe(800);
});

it('falls back on an 8-bit resistance level', async () => {
  const {simulator, applyTarget} = await launchTrainer('trainer', {
    resistanceSize: 1,
  });

  await applyTarget({mode: 'resistance', levelPct: 50});

  expect(simulator.target).toEqual({mode: 'resistance', levelPct: 50});
});

it('requests control again when a target is not permitted', async () => {
  const {simulator, applyTarget} = await launchTrainer();
  await applyTarget(POWER_TARGET);
  simulator.revokeControl({isReported: false});

  await applyTarget({mode: 'power', powerW: 210});

  expect(simulator.target.powerW).toBe(210);
});

it('reports that another app has taken control', async () => {
  const {simulator, trainer, applyTarget} = await launchTrainer();
  await applyTarget(POWER_TARGET);

  simulator.revokeControl();

  expect(trainer.getState().status).toBe('lost');
});

it('retries after control was refused', async () => {
  const {phone, simulator, applyTarget} = await launchTrainer('trainer', {
    grantsControl: false,
  });
  await applyTarget(POWER_TARGET);

  simulator.grantsControl = true;
  await phone.advanceTime(8);

  expect(simulator.target).toEqual(POWER_TARGET);
});

it('reports a mode that the trainer lacks', async () => {
  const {trainer, applyTarget} = await launchTrainer('trainer', {
    targetFeatures: 0x0004,
  });

  await applyTarget(POWER_TARGET);

  expect(trainer.getState().status).toBe('unsupported');
});

it('releases the trainer when the activity is saved', async () => {
  const phone = await launchWithSensors(['trainer'], {sport: 'indoorRide'});
  phone.runtime.trainer.setTarget(POWER_TARGET);
  await phone.moveRider(8, 5);

  await phone.saveActivity();
  await phone.advanceTime(2);

  expect(phone.sensors.devices.trainer.target).toEqual({
    mode: 'grade',
    gradePct: 0,
  });
});
