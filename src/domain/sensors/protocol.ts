import type {Advertisement, Characteristic} from './gatt';
import type {RevolutionEvent} from './revolutionRate';
import type {SensorType} from './sensor';
import type {RadarTarget, SensorValues} from './sensorValues';
import type {TrainerProtocol} from './trainerProtocol';

export interface Packet {
  bytes: Uint8Array;
  /** The monotonic time of arrival. */
  timeMs: number;
}

/** One part of a target list that spans several packets. */
interface RadarFrame {
  header: number;
  timeMs: number;
  targets: RadarTarget[];
}

/** The content of one packet. */
export interface Measurement {
  values: SensorValues;
  crankEvent?: RevolutionEvent;
  wheelEvent?: RevolutionEvent;
  /** The frames that the next packet may extend. */
  radarFrames?: RadarFrame[];
}

export interface Protocol {
  id: string;
  /** Returns the type under which a scan lists the device, if it has this protocol. */
  identifyType?(advertisement: Advertisement): SensorType | false;
  /** True for a device that is recognized but cannot be read. */
  isUnsupported?: boolean;
  /**
   * Its presence confirms the protocol, and its notifications are the packets.
   * Without one, the packets are the manufacturer data of advertisements.
   */
  characteristic?: Characteristic;
  /** Set if unrelated devices have the same service: it applies only to this type. */
  requiredType?: SensorType;
  /** True if `characteristic` must be read, because notifications are optional. */
  isPolled?: boolean;
  /** Written to `characteristic` to start the notifications. */
  startCommand?: Uint8Array;
  /** The role that `characteristic` proves. Measured values prove further ones. */
  role?: SensorType;
  features?: {
    characteristic: Characteristic;
    listRoles(bytes: Uint8Array): SensorType[];
  };
  /** Returns nothing for a truncated packet or another kind of message. */
  readMeasurement?(
    packet: Packet,
    previous?: Measurement,
  ): Measurement | undefined;
  trainer?: TrainerProtocol;
}
