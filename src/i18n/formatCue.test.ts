import {formatCue, formatShortCue} from './formatCue';

it.each([
  [{turn: 'left'}, 'Turn left'],
  [{turn: 'left', streetName: 'Mill Lane'}, 'Turn left onto Mill Lane'],
  [
    {turn: 'roundabout', roundaboutExit: 2, streetName: 'B 87'},
    'At the roundabout, take exit 2 onto B 87',
  ],
  [{turn: 'left', text: 'Links abbiegen'}, 'Links abbiegen'],
])('formats %j as "%s"', (cue, expected) => {
  expect(formatCue(cue)).toBe(expected);
});

it('shortens a roundabout to its exit', () => {
  const cue = {turn: 'roundabout', roundaboutExit: 2, streetName: 'B 87'};

  expect(formatShortCue(cue)).toBe('Exit 2 onto B 87');
});
