import {spawnSync} from 'node:child_process';

const TIMEOUT_MS = 400_000;
const MAX_ERROR_LENGTH = 4000;

/** Runs a TypeScript file with limited time and heap, and returns its JSON lines. */
export function runScript(
  scriptPath: string,
  argument: string,
  {maxHeapMb}: {maxHeapMb: number},
) {
  const {status, signal, stdout, stderr} = spawnSync(
    process.execPath,
    [`--max-old-space-size=${maxHeapMb}`, '--import=tsx', scriptPath, argument],
    {encoding: 'utf8', timeout: TIMEOUT_MS},
  );
  if (status !== 0) {
    throw new Error(
      `${scriptPath} ended with status ${status} and signal ${signal} after: ${stderr.slice(-MAX_ERROR_LENGTH)}`,
    );
  }
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
