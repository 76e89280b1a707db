import isEqual from 'lodash/isEqual';
import {hasEntitlement} from '../../../contract/entitlements';
import {
  selectRadar,
  updateSensorStatus,
} from '../../core/slices/sensorStatus.slice';
import {selectTier} from '../../core/slices/subscription.slice';
import type {CancelTimer} from '../../device/clock';
import {Emitter} from '../../device/emitter';
import type {SoundName} from '../../device/soundPlayer';
import {RADAR_TIMEOUT_MS} from '../../domain/sensors/measurementStream';
import type {RadarCar, RadarState} from '../../domain/sensors/radar';
import type {RadarTarget} from '../../domain/sensors/sensorValues';
import {appliesToSport} from '../../domain/sensors/sources';
import {
  EMPTY_TRAFFIC,
  type RadarAlert,
  updateTraffic,
} from '../../domain/sensors/traffic';
import {i18n} from '../../i18n/i18n';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {SensorController} from './sensorController';

const ALERT_SOUNDS: Record<RadarAlert, SoundName> = {
  newCar: 'radarCar',
  imminentPass: 'radarClose',
  allClear: 'radarClear',
};
const SIGNAL_LOSS_CUE_KEY = 'radarSignalLoss';

/** Tracks the cars behind the rider, and alerts in the handler of each radar packet. */
export class RadarController {
  readonly passes = new Emitter<RadarCar>();
  private traffic = EMPTY_TRAFFIC;
  /** The radar that is reporting. A second one is ignored until this one is silent. */
  private sensorId?: string;
  private cancelTimeout?: CancelTimer;

  constructor(
    private readonly context: ControllerContext,
    private readonly controllers: BaseControllers,
    sensors: SensorController,
  ) {
    context.device.appState.subscribe(() => this.publishState());
    sensors.subscribe(event => {
      if (event.type === 'measured' && event.values.radarTargets) {
        this.handleTargets(event.sensorId, event.values.radarTargets);
      } else if (
        event.type === 'disconnected' &&
        event.sensorId === this.sensorId
      ) {
        this.handleSignalLoss();
      }
    });
  }

  getState(): RadarState | undefined {
    return this.sensorId === undefined ? undefined : {cars: this.traffic.cars};
  }

  /** Alerts also work without a recording, so that a rider can try the radar. */
  areAlertsEnabled(): boolean {
    const sport = this.controllers.recorder.getState()?.activity.sport;
    return (
      hasEntitlement(selectTier(this.context.store.getState()), 'radar') &&
      (sport === undefined || appliesToSport('radar', sport))
    );
  }

  playAlert(alert: RadarAlert): void {
    const {audio} = this.controllers;
    // Speech of the same priority would not be interrupted.
    audio.cancelCues(SIGNAL_LOSS_CUE_KEY);
    audio.enqueueCue({
      priority: 'radar',
      key: alert,
      sound: ALERT_SOUNDS[alert],
    });
  }

  private handleTargets(sensorId: string, targets: RadarTarget[]): void {
    this.sensorId ??= sensorId;
    if (sensorId !== this.sensorId) {
      return;
    }
    const {clock} = this.context.device;
    this.cancelTimeout?.();
    this.cancelTimeout = clock.setTimeout(
      () => this.handleSignalLoss(),
      RADAR_TIMEOUT_MS,
    );
    const update = updateTraffic(this.traffic, targets, clock.getMonotonicMs());
    this.traffic = update.traffic;
    if (update.alert) {
      this.raiseAlert(update.alert);
    }
    update.passedCars.forEach(car => this.passes.emit(car));
    this.publishState();
  }

  private raiseAlert(alert: RadarAlert): void {
    if (this.areAlertsEnabled()) {
      this.playAlert(alert);
    }
    // The tiles change with the sound, not up to a second after it.
    this.controllers.snapshots.publishSnapshot();
  }

  private handleSignalLoss(): void {
    const {audio, recorder} = this.controllers;
    this.cancelTimeout?.();
    this.sensorId = undefined;
    this.traffic = {...this.traffic, cars: []};
    const isRiding = recorder.getState()?.recording.status === 'recording';
    if (isRiding && this.areAlertsEnabled()) {
      const text = i18n.t('sensors:radar.unavailable');
      audio.enqueueCue({priority: 'radar', key: SIGNAL_LOSS_CUE_KEY, text});
    }
    this.publishState();
  }

  private publishState(): void {
    const {device, store} = this.context;
    const radar = this.getState();
    if (
      device.appState.isInForeground() &&
      !isEqual(radar, selectRadar(store.getState()))
    ) {
      store.dispatch(updateSensorStatus({radar}));
    }
  }
}
