import {convertManeuvers} from './cues';

const RIGHT_TURN = {type: 10, begin_shape_index: 4};

it.each([
  [['CG-2', 'Avinguda de França'], 'Avinguda de França'],
  [['B 87'], 'B 87'],
  [undefined, undefined],
])('selects the street name from %j', (names, expectedName) => {
  const [cue] = convertManeuvers([{...RIGHT_TURN, street_names: names}]);

  expect(cue.streetName).toBe(expectedName);
});
