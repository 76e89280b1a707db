import clamp from 'lodash/clamp';

export const TRAINER_MODES = ['power', 'resistance', 'grade'] as const;

const PERCENT_RANGES = {
  resistance: {min: 0, max: 100},
  grade: {min: -25, max: 25},
};

export type TrainerMode = (typeof TRAINER_MODES)[number];

export type TrainerTarget =
  | {mode: 'power'; powerW: number}
  | {mode: 'resistance'; levelPct: number}
  | {mode: 'grade'; gradePct: number};

/** `lost` means that another app took control; `failed` is being retried. */
type TrainerFault = 'unsupported' | 'failed' | 'lost';

export type TrainerStatus =
  'idle' | 'requesting' | 'controlling' | TrainerFault;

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

export function isTrainerFault(status: TrainerStatus): status is TrainerFault {
  return status === 'unsupported' || status === 'failed' || status === 'lost';
}

export function createTarget(mode: TrainerMode, value: number): TrainerTarget {
  switch (mode) {
    case 'power':
      return {mode, powerW: value};
    case 'resistance':
      return {mode, levelPct: value};
    case 'grade':
      return {mode, gradePct: value};
  }
}

export function getTargetValue(target: TrainerTarget): number {
  switch (target.mode) {
    case 'power':
      return target.powerW;
    case 'resistance':
      return target.levelPct;
    case 'grade':
      return target.gradePct;
  }
}

export function getTargetRange(
  mode: TrainerMode,
  {powerRangeW}: TrainerCapabilities,
): Pick<SupportedRange, 'min' | 'max'> {
  return mode === 'power' ? powerRangeW : PERCENT_RANGES[mode];
}

export function clampTarget(
  target: TrainerTarget,
  capabilities: TrainerCapabilities,
): TrainerTarget {
  const {min, max} = getTargetRange(target.mode, capabilities);
  return createTarget(target.mode, clamp(getTargetValue(target), min, max));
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
