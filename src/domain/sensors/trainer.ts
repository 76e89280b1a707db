import clamp from 'lodash/clamp';
import type {Bike} from '../bike';
import type {Characteristic} from './gatt';

export const TRAINER_MODES = ['power', 'resistance', 'grade'] as const;
export const RESISTANCE_RANGE_PCT = {min: 0, max: 100};
export const GRADE_RANGE_PCT = {min: -25, max: 25};

export type TrainerMode = (typeof TRAINER_MODES)[number];

export type TrainerTarget =
  | {mode: 'power'; powerW: number}
  | {mode: 'resistance'; levelPct: number}
  | {mode: 'grade'; gradePct: number};

/** `lost` means that another app took control; `failed` is being retried. */
export type TrainerStatus =
  'idle' | 'requesting' | 'controlling' | 'unsupported' | 'failed' | 'lost';

export interface SupportedRange {
  min: number;
  max: number;
  increment: number;
}

export interface TrainerCapabilities {
  modes: readonly TrainerMode[];
  powerRangeW: SupportedRange;
  /** In the trainer's own unitless levels. */
  resistanceRange: SupportedRange;
}

/** Applies to a trainer that does not state its own. */
export const DEFAULT_TRAINER_CAPABILITIES: TrainerCapabilities = {
  modes: TRAINER_MODES,
  powerRangeW: {min: 0, max: 2000, increment: 1},
  resistanceRange: {min: 0, max: 100, increment: 0.1},
};

/** The connected trainer that takes commands. */
export interface TrainerState {
  sensorId: string;
  status: TrainerStatus;
  capabilities: TrainerCapabilities;
  /** Limited to the trainer's range. */
  target?: TrainerTarget;
}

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

/** By the result code of the standard control points, which starts at 1. */
const COMMAND_RESULTS = [
  'success',
  'unsupported',
  'invalidParameter',
  'failed',
  'controlNotPermitted',
] as const;

export type CommandResult = (typeof COMMAND_RESULTS)[number];

export interface CommandResponse {
  requestOpcode: number;
  result: CommandResult;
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

export function decodeResultCode(code: number): CommandResult {
  return COMMAND_RESULTS[code - 1] ?? 'failed';
}

/** Returns the nearest value that is within the range and on one of its increments. */
export function fitToRange(
  value: number,
  {min, max, increment}: SupportedRange,
): number {
  const stepCount = Math.round((value - min) / increment);
  return clamp(min + stepCount * increment, min, max);
}

export function clampTarget(
  target: TrainerTarget,
  {powerRangeW}: TrainerCapabilities,
): TrainerTarget {
  switch (target.mode) {
    case 'power':
      return {...target, powerW: fitToRange(target.powerW, powerRangeW)};
    case 'resistance': {
      const {min, max} = RESISTANCE_RANGE_PCT;
      return {...target, levelPct: clamp(target.levelPct, min, max)};
    }
    case 'grade': {
      const {min, max} = GRADE_RANGE_PCT;
      return {...target, gradePct: clamp(target.gradePct, min, max)};
    }
  }
}

/** Returns the target that lets the rider pedal freely. */
export function getNeutralTarget({modes}: TrainerCapabilities): TrainerTarget {
  if (modes.includes('grade')) {
    return {mode: 'grade', gradePct: 0};
  }
  return modes.includes('resistance')
    ? {mode: 'resistance', levelPct: 0}
    : {mode: 'power', powerW: 0};
}
