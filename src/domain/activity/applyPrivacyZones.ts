import {hasPosition} from '../geo/point';
import {isInPrivacyZone, type PrivacyZone} from '../privacyZones';
import {type Task, visitItems} from '../task';
import type {Sample} from './activity';

/** Removes position and altitude inside the zones. Other readings stay, so that the totals do. */
export function* applyPrivacyZones(
  samples: readonly Sample[],
  zones: readonly PrivacyZone[],
): Task<Sample[]> {
  const sharedSamples: Sample[] = [];
  yield* visitItems(samples, sample => {
    const isHidden = hasPosition(sample) && isInPrivacyZone(sample, zones);
    sharedSamples.push(
      isHidden
        ? {...sample, lat: undefined, lon: undefined, ele: undefined}
        : sample,
    );
  });
  return sharedSamples;
}
