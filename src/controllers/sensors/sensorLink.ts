import type {GattClient} from '../../device/bluetooth';
import type {Protocol} from '../../domain/sensors/protocol';
import type {ConnectionStatus} from '../../domain/sensors/sensor';
import type {SensorValues} from '../../domain/sensors/sensorValues';
import type {SensorFeed} from './sensorFeed';

export type SensorEvent = {sensorId: string} & (
  | {type: 'connected'; gatt: GattClient; protocols: Protocol[]}
  | {type: 'disconnected'}
  /** Emitted in the handler of a packet, with the current values of its protocol. */
  | {type: 'measured'; values: SensorValues}
);

/** The transport of one device's packets: a connection or broadcasts. */
export interface SensorLink {
  readonly feed: SensorFeed;
  /** Present while the device is connected. */
  readonly gatt?: GattClient;
  getStatus(): ConnectionStatus;
  closeLink(): void;
}
