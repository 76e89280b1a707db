import {writeFileSync} from 'node:fs';
import path from 'node:path';
import Flatbush from 'flatbush';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {Place, PlaceKind} from '../../../contract/geo';
import {PLACE_FILE_NAME} from './activateRegion';

/** In descending order of size. */
const SETTLEMENT_KINDS: PlaceKind[] = ['city', 'town', 'village'];

export type ImportedPlace = Omit<Place, 'distanceM'>;

function isSettlement({kind}: ImportedPlace): boolean {
  return SETTLEMENT_KINDS.includes(kind);
}

function addSettlementNames(places: ImportedPlace[]): ImportedPlace[] {
  const settlements = places.filter(isSettlement);
  if (settlements.length === 0) {
    return places;
  }
  const lonScale = Math.cos((settlements[0].lat * Math.PI) / 180);
  const index = new Flatbush(settlements.length);
  settlements.forEach(({lat, lon}) => index.add(lon * lonScale, lat));
  index.finish();
  return places.map(place => {
    const [nearestIndex] = index.neighbors(place.lon * lonScale, place.lat, 1);
    return isSettlement(place)
      ? place
      : {...place, settlementName: settlements[nearestIndex].name};
  });
}

/** A street consists of many ways. One of them stands for it in each settlement. */
export function mergePlaces(places: ImportedPlace[]): ImportedPlace[] {
  const groups = groupBy(addSettlementNames(places), place =>
    [
      place.kind,
      place.name,
      isSettlement(place) ? place.lat : place.settlementName,
    ].join(),
  );
  return Object.values(groups).map(
    group =>
      sortBy(group, ({lat, lon}) => lat + lon)[Math.floor(group.length / 2)],
  );
}

/** Among settlements of one kind, the largest has the most places. */
export function findLargestSettlement(
  places: ImportedPlace[],
): ImportedPlace | undefined {
  const placeCounts = countBy(places, place => place.settlementName);
  return sortBy(
    places.filter(isSettlement),
    ({kind}) => SETTLEMENT_KINDS.indexOf(kind),
    ({name}) => -(placeCounts[name] ?? 0),
  )[0];
}

function quoteCsvField(text: string | undefined): string {
  return text === undefined ? '' : `"${text.replaceAll('"', '""')}"`;
}

export function writePlaceFile(
  regionDirectory: string,
  places: ImportedPlace[],
): void {
  const rows = places.map(
    ({name, kind, settlementName, lat, lon}) =>
      `${quoteCsvField(name)},${kind},${quoteCsvField(settlementName)},${lat},${lon}\n`,
  );
  writeFileSync(path.join(regionDirectory, PLACE_FILE_NAME), rows.join(''));
}
