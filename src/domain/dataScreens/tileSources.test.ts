import {listTileSources} from './tileSources';

const TRAINER = {type: 'trainer', roles: ['trainer', 'power', 'cadence']};
const STRAP_WITH_FOOTPOD = {type: 'hr', roles: ['hr', 'footpod']};

it.each([
  ['nothing indoors without sensors', 'indoorRide', [], []],
  [
    'a trainer indoors',
    'indoorRide',
    [TRAINER],
    ['speedMs', 'powerW', 'cadence'],
  ],
  ['no trainer outdoors', 'ride', [TRAINER], ['speedMs']],
  [
    'the step rate on a run',
    'run',
    [STRAP_WITH_FOOTPOD],
    ['speedMs', 'hr', 'cadence'],
  ],
  ['no step rate on a ride', 'ride', [STRAP_WITH_FOOTPOD], ['speedMs', 'hr']],
])('counts %s', (_name, sport, sensors, expected) => {
  expect(listTileSources(sport, sensors, undefined)).toEqual(expected);
});

it('counts a sensor that was forgotten after it had reported', () => {
  expect(listTileSources('indoorRide', [], {hr: {sum: 150}})).toEqual(['hr']);
});
