import {convertManeuvers} from './cues';

const RIGHT_TURN = {type: 10, begin_shape_index: 4};

it.each([
  [['CG-2', 'Avinguda de França'], 'Turn right onto Avinguda de França'],
  [['B 87'], 'Turn right onto B 87'],
  [undefined, 'Turn right'],
])('words a turn onto a way with the names %j', (names, expectedText) => {
  const [cue] = convertManeuvers([{...RIGHT_TURN, street_names: names}]);

  expect(cue.text).toBe(expectedText);
});
