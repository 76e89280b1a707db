import type {Bike} from '../bike';
import type {CommandResponse} from './commandResponse';
import type {Characteristic} from './gatt';
import type {TrainerCapabilities, TrainerMode, TrainerTarget} from './trainer';

export interface TrainerSetup {
  bike: Bike;
  weightKg: number;
  capabilities: TrainerCapabilities;
  /** The mode of the last target that the trainer accepted. */
  currentMode?: TrainerMode;
}

export interface TrainerRequest {
  bytes: Uint8Array;
  /** Another encoding, for a trainer that rejects `bytes`. */
  fallbackBytes?: Uint8Array;
  /** True if a rejection does not matter. */
  isOptional?: boolean;
}

export interface TrainerProtocol {
  controlPoint: Characteristic;
  capabilitySources?: {
    characteristic: Characteristic;
    readCapabilities(bytes: Uint8Array): Partial<TrainerCapabilities>;
  }[];
  status?: {
    characteristic: Characteristic;
    isControlLost(bytes: Uint8Array): boolean;
  };
  /** Absent if the control point does not answer. */
  decodeResponse?(bytes: Uint8Array): CommandResponse | undefined;
  listStartRequests(setup: TrainerSetup): TrainerRequest[];
  listTargetRequests(
    target: TrainerTarget,
    setup: TrainerSetup,
  ): TrainerRequest[];
}
