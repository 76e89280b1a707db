import type {ConnectionRequest, GattClient} from '../../src/device/bluetooth';
import {Emitter, type Unsubscribe} from '../../src/device/emitter';
import {
  type Advertisement,
  type Characteristic,
  expandUuid,
} from '../../src/domain/sensors/gatt';

const MAX_WRITE_SIZE = 20;

interface CharacteristicBehavior {
  readValue?(): number[];
  onWrite?(bytes: Uint8Array): void;
  onSubscribe?(): void;
}

interface Attribute extends CharacteristicBehavior {
  serviceUuid: string;
  notifications: Emitter<Uint8Array>;
}

/** A Bluetooth device with a GATT table. Like most sensors, it takes one connection. */
export class FakePeripheral {
  /** Each subscription and write, such as "subscribe 2ad9" and "write 2ad9 05a000". */
  readonly operations: string[] = [];
  isInRange = true;
  refusesConnections = false;
  /** Stays connected but sends nothing, as at the edge of its range. */
  isSilent = false;
  private readonly attributes = new Map<string, Attribute>();
  private request?: ConnectionRequest;
  private client?: GattClient;

  constructor(public advertisement: Advertisement) {}

  isConnected(): boolean {
    return this.client !== undefined;
  }

  isAdvertising(): boolean {
    return this.isInRange && !this.isConnected();
  }

  /** `characteristics` is keyed by UUID. */
  addService(
    serviceUuid: string,
    characteristics: Record<string, CharacteristicBehavior>,
  ): void {
    for (const [uuid, behavior] of Object.entries(characteristics)) {
      this.attributes.set(expandUuid(uuid), {
        ...behavior,
        serviceUuid: expandUuid(serviceUuid),
        notifications: new Emitter(),
      });
    }
  }

  sendNotification(uuid: string, bytes: Iterable<number>): void {
    if (!this.isSilent) {
      const attribute = this.attributes.get(expandUuid(uuid));
      attribute?.notifications.emit(Uint8Array.from(bytes));
    }
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (isInRange) {
      this.answerRequest();
    } else if (this.isConnected()) {
      this.failRequest();
    }
  }

  /** The request stays pending while the device is out of range. */
  receiveRequest(request: ConnectionRequest): Unsubscribe {
    if (this.request) {
      throw new Error(`${this.advertisement.name} already has a connection`);
    }
    this.request = request;
    Promise.resolve().then(() => this.answerRequest());
    return () => {
      if (this.request === request) {
        this.closeConnection();
      }
    };
  }

  closeConnection(): void {
    this.request = undefined;
    this.client = undefined;
    for (const {notifications} of this.attributes.values()) {
      notifications.removeAllListeners();
    }
  }

  private answerRequest(): void {
    if (!this.request || !this.isInRange || this.isConnected()) {
      return;
    }
    if (this.refusesConnections) {
      this.failRequest();
    } else {
      this.client = this.createClient();
      this.request.onConnect(this.client);
    }
  }

  private failRequest(): void {
    const {request} = this;
    this.closeConnection();
    request?.onDisconnect();
  }

  private logOperation(name: string, uuid: string, bytes?: Uint8Array): void {
    const hex = Array.from(bytes ?? [], byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
    this.operations.push(`${name} ${uuid.slice(4, 8)} ${hex}`.trim());
  }

  private createClient(): GattClient {
    const findAttribute = ({
      serviceUuid,
      uuid,
    }: Characteristic): Attribute | undefined => {
      const attribute = this.attributes.get(uuid);
      return this.client === client && attribute?.serviceUuid === serviceUuid
        ? attribute
        : undefined;
    };
    const client: GattClient = {
      hasCharacteristic: characteristic =>
        findAttribute(characteristic) !== undefined,
      readValue: async characteristic => {
        const value = findAttribute(characteristic)?.readValue?.();
        if (value === undefined) {
          throw new Error(`Reading ${characteristic.uuid} failed`);
        }
        return Uint8Array.from(value);
      },
      writeValue: async (characteristic, bytes) => {
        const attribute = findAttribute(characteristic);
        if (!attribute?.onWrite || bytes.length > MAX_WRITE_SIZE) {
          throw new Error(`Writing ${characteristic.uuid} failed`);
        }
        this.logOperation('write', characteristic.uuid, bytes);
        attribute.onWrite(bytes);
      },
      subscribe: (characteristic, listener) => {
        const attribute = findAttribute(characteristic);
        this.logOperation('subscribe', characteristic.uuid);
        const unsubscribe = attribute?.notifications.subscribe(listener);
        Promise.resolve().then(() => attribute?.onSubscribe?.());
        return () => unsubscribe?.();
      },
      requestMaxWriteSize: async () => MAX_WRITE_SIZE,
    };
    return client;
  }
}
