import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {parseDecimal} from '../../src/domain/parseDecimal';
import {WEIGHT_RANGE_KG} from '../../src/domain/profile';
import type {Sport} from '../../src/domain/sport';
import {parseReplayRows} from '../replay/parseReplayRows';
import {replayRecording} from '../replay/replayRecording';
import {saveExport} from '../replay/saveExport';
import {readRouteFile} from './readRouteFile';
import {runCommand} from './runCommand';

const USAGE =
  'Usage: npm run -s replay -- FILE.csv --sport ride|run|indoor-ride [--weight-kg N] [--no-auto-pause] [--route FILE.gpx] [--estimate-power] [--export FILE.fit|FILE.gpx]';

const SPORTS_BY_ARGUMENT = new Map<string | undefined, Sport>([
  ['ride', 'ride'],
  ['run', 'run'],
  ['indoor-ride', 'indoorRide'],
]);

function parseWeightKg(text: string): number {
  const weightKg = parseDecimal(text);
  const {min, max} = WEIGHT_RANGE_KG;
  if (!(weightKg >= min && weightKg <= max)) {
    throw new RangeError(
      `--weight-kg must be from ${min} to ${max}, received ${text}`,
    );
  }
  return weightKg;
}

runCommand(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      sport: {type: 'string'},
      export: {type: 'string'},
      'weight-kg': {type: 'string', default: '75'},
      'no-auto-pause': {type: 'boolean', default: false},
      route: {type: 'string'},
      'estimate-power': {type: 'boolean', default: false},
    },
  });
  const sport = SPORTS_BY_ARGUMENT.get(values.sport);
  if (positionals.length !== 1 || sport === undefined) {
    throw new Error(USAGE);
  }
  const {activity, phone, navigation} = await replayRecording(
    parseReplayRows(await readFile(positionals[0])),
    {
      sport,
      weightKg: parseWeightKg(values['weight-kg']),
      isAutoPauseEnabled: !values['no-auto-pause'],
      isPowerEstimated: values['estimate-power'],
      route:
        values.route === undefined
          ? undefined
          : await readRouteFile(values.route),
    },
  );
  if (values.export !== undefined) {
    await saveExport(phone, activity.id, values.export);
  }
  const samples = await phone.runtime.repositories.activities.listSamples(
    activity.id,
  );
  return {
    distanceM: activity.distanceM,
    movingS: activity.movingS,
    ascentM: activity.ascentM,
    maxSpeedMs: activity.maxSpeedMs,
    avgHr: activity.avgHr,
    avgCadence: activity.avgCadence,
    avgPowerW: activity.avgPowerW,
    weightedPowerW: activity.weightedPowerW,
    avgEstPowerW: activity.avgEstPowerW,
    calories: activity.calories,
    sampleCount: samples.length,
    ...navigation,
  };
});
