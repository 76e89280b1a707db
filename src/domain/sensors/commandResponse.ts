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

export function decodeResultCode(code: number): CommandResult {
  return COMMAND_RESULTS[code - 1] ?? 'failed';
}
