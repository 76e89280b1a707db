// Usage: node --import tsx __tests__/faults/fuzzing/main.ts CASE_COUNT [TARGET]
// Prints one JSON report per target. The last line of stderr names the running case.
import {writeSync} from 'node:fs';
import {posix} from 'node:path';
import identity from 'lodash/identity';
import seedrandom from 'seedrandom';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {ImportError} from '../../../src/domain/formats/importError';
import {createFuzzTargets} from './fuzzTargets';
import {mutateBytes} from './mutateBytes';

const MAX_CASE_CPU_MS = 5000;
const MAX_BUFFER_BYTES = 256 * 1024 * 1024;
const ENTITY_TABLES = ['activities', 'routes', 'workouts'];

/** Returns `accepted`, `rejected`, or a description of the failure. */
async function runCase(phone, target, bytes: Buffer) {
  const {encodeFile = identity, ErrorClass = ImportError} = target;
  const startUsage = process.cpuUsage();
  let outcome = 'accepted';
  try {
    await target.readFile(phone, encodeFile(bytes));
  } catch (error) {
    outcome =
      error instanceof ErrorClass ? 'rejected' : String(error.stack ?? error);
  }
  const cpuMs = process.cpuUsage(startUsage).user / 1000;
  const {arrayBuffers} = process.memoryUsage();
  await phone.device.database.executeBatch(
    ENTITY_TABLES.map(table => ({sql: `DELETE FROM ${table}`})),
  );
  return cpuMs > MAX_CASE_CPU_MS || arrayBuffers > MAX_BUFFER_BYTES
    ? `The case took ${cpuMs} ms and left ${arrayBuffers} bytes in buffers`
    : outcome;
}

async function fuzzTarget(name: string, target, caseCount: number) {
  const {directory = 'caches/', seedFile} = target;
  const phone = await launchPhone();
  const counts = {accepted: 0, rejected: 0};
  const failures = [];
  const outsidePaths = [];
  phone.device.fileSystem.changes.subscribe(
    path =>
      posix.normalize(path).startsWith(directory) || outsidePaths.push(path),
  );
  const seedOutcome = await runCase(phone, target, seedFile);
  for (let index = 0; index < caseCount; index++) {
    const seed = `${name} ${index}`;
    writeSync(process.stderr.fd, `${seed}\n`);
    const bytes = mutateBytes(seedFile, seedrandom(seed));
    const outcome = await runCase(phone, target, bytes);
    if (outcome in counts) {
      counts[outcome]++;
    } else {
      failures.push({seed, outcome});
    }
  }
  return {name, seedOutcome, counts, failures, outsidePaths};
}

async function main([caseCount, targetName]: string[]) {
  for (const [name, target] of Object.entries(await createFuzzTargets())) {
    if (targetName === undefined || name === targetName) {
      console.log(
        JSON.stringify(await fuzzTarget(name, target, Number(caseCount))),
      );
    }
  }
}

main(process.argv.slice(2));
