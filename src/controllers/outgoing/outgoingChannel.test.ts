import {setImmediate as flushPromises} from 'node:timers/promises';
import fc from 'fast-check';
import range from 'lodash/range';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../../dev/simulators/simulatedPhone';
import {startFakeSession} from '../../../dev/simulators/startFakeSession';
import {BackendError} from '../../services/backendError';

let phone: SimulatedPhone;

function setOnline(isOnline: boolean) {
  phone.device.connectivity.setOnline(isOnline);
  return flushPromises();
}

let deliveredPayloads: unknown[];

async function launchSignedInPhone() {
  deliveredPayloads = [];
  phone = await launchPhone();
  await startFakeSession(phone, {id: 'first'});
}

/** `getError` decides whether an attempt made online fails. */
function openChannel({getError = _batch => undefined, ...options} = {}) {
  return phone.runtime.outgoing.openChannel({
    kind: 'testPoints',
    async sendBatch(batch) {
      const error = phone.device.connectivity.isOnline()
        ? getError(batch)
        : new BackendError('unreachable');
      if (error) {
        throw error;
      }
      deliveredPayloads.push(...batch.payloads);
    },
    ...options,
  });
}

async function advanceTime(durationS: number) {
  for (let second = 0; second < durationS; second++) {
    await flushPromises();
    await phone.advanceTime(1);
  }
  await flushPromises();
}

beforeEach(launchSignedInPhone);

it('delivers every item once, in order, through any outages or restarts', async () => {
  const steps = fc.array(
    fc.constantFrom('enqueue', 'enqueue', 'offline', 'online', 'restart'),
    {minLength: 15, maxLength: 30},
  );
  await fc.assert(
    fc.asyncProperty(steps, async stepNames => {
      await launchSignedInPhone();
      let channel = openChannel({maxBatchSize: 3});
      let itemCount = 0;
      for (const stepName of stepNames) {
        if (stepName === 'enqueue') {
          await channel.enqueueItem('ride', itemCount++);
        } else if (stepName === 'restart') {
          await flushPromises();
          await phone.restartApp();
          channel = openChannel({maxBatchSize: 3});
        } else {
          await setOnline(stepName === 'online');
        }
      }
      await setOnline(true);

      expect(deliveredPayloads).toEqual(range(itemCount));
    }),
    {numRuns: 20},
  );
});

it('limits a batch to maxBatchSize', async () => {
  const getError = jest.fn();
  const channel = openChannel({maxBatchSize: 2, getError});
  await setOnline(false);
  await Promise.all(range(3).map(index => channel.enqueueItem('ride', index)));

  await setOnline(true);

  expect(getError.mock.calls.map(([{payloads}]) => payloads)).toEqual([
    [0, 1],
    [2],
  ]);
});

it('sends an urgent item before older ones', async () => {
  const points = openChannel();
  const revocations = openChannel({kind: 'testRevocations', isUrgent: true});
  await setOnline(false);
  await points.enqueueItem('ride', 'point');
  await advanceTime(60);
  await revocations.enqueueItem('earlier ride', 'revocation');

  await setOnline(true);

  expect(deliveredPayloads).toEqual(['revocation', 'point']);
});

it('does not wait for a slow request of another kind', async () => {
  const uploads = openChannel({
    kind: 'testUploads',
    sendBatch: () => new Promise(() => {}),
  });
  await uploads.enqueueItem('earlier ride', 'file');

  await openChannel().enqueueItem('ride', 'point');
  await flushPromises();

  expect(deliveredPayloads).toEqual(['point']);
});

it("cancels only the given activity's items", async () => {
  const channel = openChannel();
  await setOnline(false);
  await channel.enqueueItem('ride', 'ride point');
  await channel.enqueueItem('run', 'run point');

  await channel.cancelItems('ride');
  await setOnline(true);

  expect(deliveredPayloads).toEqual(['run point']);
});

it('sends no item that is canceled while it is being read', async () => {
  const channel = openChannel();
  await channel.enqueueItem('ride', 'point');

  await channel.cancelItems('ride');
  await flushPromises();

  expect(deliveredPayloads).toEqual([]);
});

it('backs off while the server fails', async () => {
  const getError = jest.fn(() => new BackendError('internal', 500));
  await openChannel({getError}).enqueueItem('ride', 'point');

  await advanceTime(20);

  // Retries come after at most 2, 6 and 14 s; the next after at least 22.5 s.
  expect(getError).toHaveBeenCalledTimes(4);
});

it('waits as long as Retry-After says', async () => {
  const getError = jest.fn(() => new BackendError('rateLimited', 429, 30));
  await openChannel({getError}).enqueueItem('ride', 'point');

  await advanceTime(29);

  expect(getError).toHaveBeenCalledTimes(1);
});

it("does not let one activity's failures block another", async () => {
  const channel = openChannel({
    getError: ({activityId}) =>
      activityId === 'ride' && new BackendError('internal', 500),
  });
  await channel.enqueueItem('ride', 'ride file');
  await channel.enqueueItem('run', 'run file');

  await advanceTime(2);

  expect(deliveredPayloads).toEqual(['run file']);
});

it('reports a permanent refusal once', async () => {
  const onRejected = jest.fn();
  const getError = () => new BackendError('quotaExceeded', 413);
  await openChannel({getError, onRejected}).enqueueItem('ride', 'file');

  await advanceTime(10);

  expect(onRejected).toHaveBeenCalledTimes(1);
});

describe('after a change of account', () => {
  beforeEach(async () => {
    await setOnline(false);
    await openChannel().enqueueItem('ride', 'point');
    await phone.runtime.account.signOut();
    await startFakeSession(phone, {id: 'second'});
    await setOnline(true);
  });

  it("defers the first account's items", () => {
    expect(deliveredPayloads).toEqual([]);
  });

  it('sends them when the first account returns', async () => {
    await startFakeSession(phone, {id: 'first'});
    await flushPromises();

    expect(deliveredPayloads).toEqual(['point']);
  });
});
