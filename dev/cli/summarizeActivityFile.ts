import kebabCase from 'lodash/kebabCase';
import {readActivityFile} from '../../src/domain/formats/activity/readActivityFile';
import type {ImportFile} from '../../src/domain/formats/importFile';
import {completeTask} from '../../src/domain/task';

/** Describes the first activity of a file. The sport is spelled as `replay --sport` takes it. */
export function summarizeActivityFile(file: ImportFile): object {
  const [{sport, distancesM, records}] = completeTask(readActivityFile(file));
  return {
    sport: sport && kebabCase(sport),
    distanceM: distancesM.at(-1),
    sampleCount: records.length,
  };
}
