import {guardListener} from '../../core/guardListener';
import {observeStore} from '../../core/observeStore';
import {selectIsRecording} from '../../core/selectors/recording';
import {
  selectBluetoothStatus,
  selectRequestedDevices,
} from '../../core/selectors/sensors';
import {
  type SensorStatus,
  updateSensorStatus,
} from '../../core/slices/sensorStatus.slice';
import {selectSensors} from '../../core/slices/sensors.slice';
import {Emitter, type Listener, type Unsubscribe} from '../../device/emitter';
import type {SensorIdentity} from '../../domain/sensors/sensor';
import type {LiveSensor} from '../../domain/sensors/sources';
import type {ControllerContext} from '../controllerContext';
import {BroadcastLink} from './broadcastLink';
import {type Calibration, calibratePowerMeter} from './calibratePowerMeter';
import {ConnectionLink} from './connectionLink';
import type {SensorEvent, SensorLink} from './sensorLink';
import type {SharedScan} from './sharedScan';

const STATUS_INTERVAL_MS = 1000;

/**
 * Keeps a link to each paired sensor while the app is visible or recording.
 * At other times the sensors are free to sleep or to serve another app.
 */
export class SensorController {
  private readonly links = new Map<string, SensorLink>();
  private readonly events = new Emitter<SensorEvent>();

  constructor(
    private readonly context: ControllerContext,
    private readonly scan: SharedScan,
  ) {
    const {device, store} = context;
    observeStore(store, selectBluetoothStatus, () => this.updateLinks());
    observeStore(store, selectRequestedDevices, () => this.updateLinks());
    observeStore(store, selectIsRecording, () => this.updateLinks());
    device.appState.subscribe(() => this.updateLinks());
  }

  subscribe(listener: Listener<SensorEvent>): Unsubscribe {
    return this.events.subscribe(
      guardListener(this.context.device.logger, 'sensors', listener),
    );
  }

  listLiveSensors(): LiveSensor[] {
    return selectSensors(this.context.store.getState()).map(sensor => ({
      ...sensor,
      values: this.links.get(sensor.id)?.feed.readValues() ?? {},
    }));
  }

  /** Keeps the statuses in the store current, for as long as a screen shows them. */
  watchStatuses(): Unsubscribe {
    const {device, store} = this.context;
    const publishStatuses = (): void => this.publishStatuses();
    const cleanups = [
      device.clock.setInterval(publishStatuses, STATUS_INTERVAL_MS),
      observeStore(store, selectSensors, publishStatuses),
    ];
    publishStatuses();
    return () => cleanups.forEach(cleanUp => cleanUp());
  }

  async calibratePowerMeter(sensorId: string): Promise<Calibration> {
    const gatt = this.links.get(sensorId)?.gatt;
    return gatt
      ? calibratePowerMeter(gatt, this.context.device.clock)
      : {outcome: 'noResponse'};
  }

  private publishStatuses(): void {
    const {device, store} = this.context;
    const sensors = selectSensors(store.getState());
    if (sensors.length > 0 && device.appState.isInForeground()) {
      const statuses = Object.fromEntries(
        sensors.map(({id}) => [id, this.getStatus(id)]),
      );
      store.dispatch(updateSensorStatus({statuses}));
    }
  }

  private getStatus(sensorId: string): SensorStatus {
    const link = this.links.get(sensorId);
    return {
      connection: link?.getStatus() ?? 'disconnected',
      values: link?.feed.readValues() ?? {},
      readingAgeS: link?.feed.getReadingAgeS(),
    };
  }

  private listRequiredDevices(): SensorIdentity[] {
    const {device, store} = this.context;
    const state = store.getState();
    const isInUse =
      device.appState.isInForeground() || selectIsRecording(state);
    return isInUse && selectBluetoothStatus(state) === 'ready'
      ? selectRequestedDevices(state)
      : [];
  }

  private updateLinks(): void {
    const devices = this.listRequiredDevices();
    for (const [sensorId, link] of this.links) {
      if (!devices.some(({id}) => id === sensorId)) {
        // Closing dispatches an action, which calls this method again.
        this.links.delete(sensorId);
        link.closeLink();
      }
    }
    for (const identity of devices) {
      if (!this.links.has(identity.id)) {
        this.links.set(identity.id, this.openLink(identity));
      }
    }
  }

  private openLink(identity: SensorIdentity): SensorLink {
    const {context, scan} = this;
    const emitEvent = (event: SensorEvent): void => this.events.emit(event);
    return identity.isBroadcast
      ? new BroadcastLink({...context, scan}, identity, emitEvent)
      : new ConnectionLink(context, identity, emitEvent);
  }
}
