import {selectSensor} from '../../core/slices/sensors.slice';
import type {GattClient} from '../../device/bluetooth';
import type {Listener, Unsubscribe} from '../../device/emitter';
import type {Characteristic} from '../../domain/sensors/gatt';
import type {Protocol} from '../../domain/sensors/protocol';
import {PROTOCOLS} from '../../domain/sensors/protocols';
import type {
  ConnectionStatus,
  SensorIdentity,
} from '../../domain/sensors/sensor';
import type {ControllerContext} from '../controllerContext';
import {readOptionalValue} from './readOptionalValue';
import {SensorFeed} from './sensorFeed';
import type {SensorEvent, SensorLink} from './sensorLink';

const RECONNECT_INTERVAL_MS = 5000;
const POLL_INTERVAL_MS = 5 * 60_000;

/** The one connection to a device, shared by its roles. It reconnects until it is closed. */
export class ConnectionLink implements SensorLink {
  readonly feed: SensorFeed;
  gatt?: GattClient;
  private status: ConnectionStatus = 'searching';
  /** The callbacks that end the current attempt or connection, and its timers. */
  private cleanups: Unsubscribe[] = [];

  constructor(
    private readonly context: ControllerContext,
    private readonly identity: SensorIdentity,
    private readonly emitEvent: Listener<SensorEvent>,
  ) {
    this.feed = new SensorFeed(context, identity.id, values =>
      emitEvent({type: 'measured', sensorId: identity.id, values}),
    );
    this.connectDevice();
  }

  getStatus(): ConnectionStatus {
    return this.status;
  }

  closeLink(): void {
    this.cleanups.splice(0).forEach(cleanUp => cleanUp());
    if (this.gatt) {
      this.gatt = undefined;
      this.status = 'reconnecting';
      this.feed.clearValues();
      this.feed.record.updateLastSeen();
      this.emitEvent({type: 'disconnected', sensorId: this.identity.id});
    }
  }

  private connectDevice(): void {
    const {device, store} = this.context;
    const nextAttemptMs = device.clock.getMonotonicMs() + RECONNECT_INTERVAL_MS;
    const isPaired = Boolean(selectSensor(store.getState(), this.identity.id));
    this.cleanups.push(
      device.bluetooth.connectDevice(this.identity.id, {
        // Only a device that is being paired is known to be in range.
        isDirect: !isPaired,
        onConnect: gatt => this.handleConnect(gatt),
        onDisconnect: () => this.reconnectDevice(nextAttemptMs),
      }),
    );
  }

  private reconnectDevice(nextAttemptMs: number): void {
    const {clock} = this.context.device;
    this.closeLink();
    const delayMs = nextAttemptMs - clock.getMonotonicMs();
    if (delayMs > 0) {
      this.cleanups.push(clock.setTimeout(() => this.connectDevice(), delayMs));
    } else {
      // Indoors, iOS may suspend the app before a timer fires. A pending attempt wakes it.
      this.connectDevice();
    }
  }

  private handleConnect(gatt: GattClient): void {
    const {id: sensorId, type} = this.identity;
    const protocols = PROTOCOLS.filter(
      ({characteristic, requiredType = type}) =>
        characteristic &&
        gatt.hasCharacteristic(characteristic) &&
        requiredType === type,
    );
    this.gatt = gatt;
    this.status = 'connected';
    this.feed.record.updateLastSeen();
    this.feed.record.addRoles(protocols.flatMap(({role}) => role ?? []));
    protocols.forEach(protocol => this.startProtocol(gatt, protocol));
    this.emitEvent({type: 'connected', sensorId, gatt, protocols});
    this.feed.record.readDeviceInformation(gatt);
    this.feed.record.readPowerSide(gatt);
  }

  private startProtocol(gatt: GattClient, protocol: Protocol): void {
    const {clock} = this.context.device;
    const {characteristic, features, isPolled, startCommand} = protocol;
    if (!characteristic || !protocol.readMeasurement) {
      return;
    }
    const handlePacket = (bytes: Uint8Array): void =>
      this.feed.handlePacket(protocol, bytes);
    gatt.subscribe(characteristic, handlePacket);
    if (startCommand) {
      gatt.writeValue(characteristic, startCommand).catch(() => {
        if (this.gatt === gatt) {
          this.reconnectDevice(clock.getMonotonicMs() + RECONNECT_INTERVAL_MS);
        }
      });
    }
    if (features) {
      this.readValue(features.characteristic, bytes =>
        this.feed.record.addRoles(features.listRoles(bytes)),
      );
    }
    if (isPolled) {
      const pollValue = (): Promise<void> =>
        this.readValue(characteristic, handlePacket);
      pollValue();
      this.cleanups.push(clock.setInterval(pollValue, POLL_INTERVAL_MS));
    }
  }

  /** Drops a value that arrives after its connection has ended. */
  private async readValue(
    characteristic: Characteristic,
    listener: Listener<Uint8Array>,
  ): Promise<void> {
    const {gatt} = this;
    const bytes = gatt && (await readOptionalValue(gatt, characteristic));
    if (bytes && this.gatt === gatt) {
      listener(bytes);
    }
  }
}
