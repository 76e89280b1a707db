import once from 'lodash/once';
import initSqlJs from 'sql.js';
import type {SignInResponse} from '../../contract/accounts';
import type {Tier} from '../../contract/entitlements';
import {createRuntime, type Runtime} from '../../src/controllers/createRuntime';
import {selectMetricText} from '../../src/core/selectors/metrics';
import {updateProfile} from '../../src/core/slices/profile.slice';
import {updateSettings} from '../../src/core/slices/settings.slice';
import {setSubscription} from '../../src/core/slices/subscription.slice';
import type {Activity} from '../../src/domain/activity/activity';
import type {Profile} from '../../src/domain/profile';
import type {Settings} from '../../src/domain/settings';
import {FakeDevice, type FakeDeviceOptions} from '../fakes/fakeDevice';
import type {TestLogin} from '../server/devApp';
import {signInTestAccount} from './signInTestAccount';
import {flushMicrotasks, Simulation} from './simulation';

const DEFAULT_TIME_MS = Date.parse('2026-09-12T08:00:00Z');

const loadSqlJs = once(() => initSqlJs());

export interface PhoneOptions extends Partial<FakeDeviceOptions> {
  profile?: Partial<Profile>;
  /** Onboarding is complete unless this says otherwise. */
  settings?: Partial<Settings>;
  tier?: Tier;
}

/** The real runtime on a fake device, for tests, benchmarks and command-line tools. */
export class SimulatedPhone extends Simulation {
  constructor(
    device: FakeDevice,
    public runtime: Runtime,
  ) {
    super(device);
  }

  /** Moves at `speedMs` for `durationS`. */
  async moveRider(speedMs: number, durationS: number): Promise<void> {
    this.rider.speedMs = speedMs;
    await this.advanceTime(durationS);
  }

  /** Ends the process without notice and launches the app again `downtimeS` later. */
  async restartApp(downtimeS = 0): Promise<void> {
    // redux-persist writes on a real timer, which simulated time does not advance.
    await this.runtime.persistor.flush();
    await flushMicrotasks();
    this.device.process.terminateProcess();
    this.advanceWithoutApp(downtimeS);
    this.runtime = await createRuntime(this.device);
  }

  /** Keeps the process alive, but delivers no timer and no event to it for `durationS`. */
  suspendApp(durationS: number): void {
    const {bluetooth, clock} = this.device;
    const {areTimersStalled} = clock;
    const {hasSignal} = this.rider;
    clock.areTimersStalled = true;
    this.rider.hasSignal = false;
    bluetooth.setPacketsDropped(true);
    this.advanceWithoutApp(durationS);
    bluetooth.setPacketsDropped(false);
    this.rider.hasSignal = hasSignal;
    clock.areTimersStalled = areTimersStalled;
  }

  /** Needs the option `serverUrl`. The account's tier replaces the option `tier`. */
  signIn(login: TestLogin = {}): Promise<SignInResponse> {
    return signInTestAccount(this.runtime, login);
  }

  /** Returns what the tile of `metricKey` shows. */
  readMetric(metricKey: string): string {
    return selectMetricText(this.runtime.store.getState(), metricKey);
  }

  /** Finishes and saves the open activity, and reads it back from storage. */
  async saveActivity(name = 'Simulated activity'): Promise<Activity> {
    const {recorder, repositories} = this.runtime;
    const bikeId = recorder.getState()?.activity.bikeId;
    const activityId = await recorder.saveActivity({name, notes: '', bikeId});
    return repositories.activities.getActivity(activityId);
  }

  private advanceWithoutApp(durationS: number): void {
    for (let second = 0; second < durationS; second++) {
      this.advanceSecond();
    }
  }
}

export async function launchPhone({
  profile = {},
  settings,
  tier = 'free',
  ...deviceOptions
}: PhoneOptions = {}): Promise<SimulatedPhone> {
  const device = new FakeDevice({
    timeMs: DEFAULT_TIME_MS,
    ...deviceOptions,
    connection: deviceOptions.connection ?? new (await loadSqlJs()).Database(),
  });
  const runtime = await createRuntime(device);
  runtime.store.dispatch(updateProfile(profile));
  runtime.store.dispatch(updateSettings({isOnboarded: true, ...settings}));
  runtime.store.dispatch(setSubscription({tier}));
  return new SimulatedPhone(device, runtime);
}
