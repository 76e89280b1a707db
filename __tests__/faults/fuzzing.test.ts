import keyBy from 'lodash/keyBy';
import {runScript} from './support/runScript';

const CASE_COUNT = 250;

let reports;

// Only a separate process can be stopped in an endless loop or limited in memory.
beforeAll(() => {
  const scriptPath = require.resolve('./fuzzing/main.ts');
  reports = keyBy(
    runScript(scriptPath, String(CASE_COUNT), {maxHeapMb: 256}),
    'name',
  );
});

describe.each([
  'routeGpx',
  'activityGpx',
  'fit',
  'fitMessages',
  'zwo',
  'erg',
  'mrc',
  'archive',
  'archiveLines',
  'accountBackup',
  'tiles',
])('the reader of %s', name => {
  it('accepts the unchanged file', () => {
    expect(reports[name].seedOutcome).toBe('accepted');
  });

  it('gives each mutation a valid result or a clear rejection', () => {
    expect(reports[name].failures).toEqual([]);
  });

  it('writes nothing outside its directory', () => {
    expect(reports[name].outsidePaths).toEqual([]);
  });
});
