import {parseInstruction} from './parseInstruction';

it.each([
  [
    {name: 'Right', desc: 'Turn right onto Mill Lane'},
    {turn: 'right', text: 'Turn right onto Mill Lane', streetName: 'Mill Lane'},
  ],
  [{name: 'slight left'}, {turn: 'slightLeft', text: ''}],
  [{cmt: 'keep right'}, {turn: 'keepRight', text: 'Keep right'}],
  [{desc: 'Make a U-turn'}, {turn: 'uTurn'}],
  [
    {desc: 'At the roundabout, take the 3rd exit'},
    {turn: 'roundabout', roundaboutExit: 3},
  ],
  [{turn: 'RNDB2'}, {turn: 'roundabout', roundaboutExit: 2}],
  [
    {desc: 'Scharf links abbiegen', sign: '-3'},
    {turn: 'sharpLeft', text: 'Scharf links abbiegen'},
  ],
  [{rtePointAction: '7'}, {turn: 'right'}],
])('reads the instruction %j', (fields, expectedCue) => {
  expect(parseInstruction(fields)).toMatchObject(expectedCue);
});

it.each(['Left Hand Canyon', 'Water on the right', 'Roundabout Café'])(
  'does not parse the waypoint "%s" as an instruction',
  name => {
    expect(parseInstruction({name})).toBeUndefined();
  },
);
