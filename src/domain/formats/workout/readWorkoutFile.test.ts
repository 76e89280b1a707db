import fc from 'fast-check';
import {
  createCourse,
  createZwo,
  readWorkoutText,
} from '../../../../__tests__/support/workoutFiles';
import {formatImportError} from '../../../i18n/formatImportError';
import {getTargetPct} from '../../workouts/targets';
import {createTimeline} from '../../workouts/timeline';

/** Returns the seconds, start watts and end watts of each step at an FTP of 200 W. */
function listWatts(text, options?) {
  return createTimeline(readWorkoutText(text, options)).map(step => [
    step.durS,
    2 * getTargetPct(step, 0),
    2 * getTargetPct(step, 1),
  ]);
}

function readWorkoutOrError(text, options?) {
  try {
    return readWorkoutText(text, options);
  } catch (error) {
    return formatImportError(error);
  }
}

describe('ZWO', () => {
  it.each([
    [0.75, 0.4],
    [0.4, 0.75],
  ])('makes a cool-down from %d to %d descend', (low, high) => {
    const text = createZwo(
      `<Cooldown Duration="600" PowerLow="${low}" PowerHigh="${high}"/>`,
    );

    expect(listWatts(text)).toEqual([[600, 150, 80]]);
  });

  it('keeps the direction of a ramp', () => {
    const text = createZwo(
      '<Ramp Duration="60" PowerLow="1.2" PowerHigh="0.9"/>',
    );

    expect(listWatts(text)).toEqual([[60, 240, 180]]);
  });

  it('reads intervals as a repeat group with a rest', () => {
    const text = createZwo(
      '<IntervalsT Repeat="3" OnDuration="30" OffDuration="90.00001" OnPower="1.5" OffPower="0.6"><textevent message="Go"/></IntervalsT>',
    );

    expect(readWorkoutText(text).steps).toMatchObject([
      {
        repeat: 3,
        steps: [
          {role: 'work', durS: 30, low: 150},
          {role: 'rest', durS: 90, low: 60},
        ],
      },
    ]);
  });

  it.each(['0', '0.0'])('reads intervals with an OffDuration of %s', length => {
    const text = createZwo(
      `<IntervalsT Repeat="1" OnDuration="30" OffDuration="${length}" OnPower="1" OffPower="0.5"/>`,
    );

    expect(listWatts(text)).toEqual([[30, 200, 200]]);
  });

  it('accepts spaces around the equals sign of an attribute', () => {
    const text = createZwo('<SteadyState Duration = "60" Power ="1.5"/>');

    expect(listWatts(text)).toEqual([[60, 300, 300]]);
  });

  it('ignores the case of names', () => {
    const text = createZwo('<Freeride duration="300"/>');

    expect(readWorkoutText(text).steps).toMatchObject([
      {durS: 300, mode: 'free'},
    ]);
  });

  it('reads a run by distance', () => {
    const text = createZwo(
      '<SteadyState Duration="400" Power="1.1"/>',
      '<sportType>run</sportType><durationType>distance</durationType>',
    );

    expect(readWorkoutText(text)).toMatchObject({
      sport: 'run',
      steps: [{distM: 400, target: 'pace', low: 110}],
    });
  });

  it('takes the name of the file if the workout has none', () => {
    expect(readWorkoutText(createZwo('<FreeRide Duration="60"/>')).name).toBe(
      'Tuesday',
    );
  });
});

describe('ERG and MRC', () => {
  const CLEAN_TEXT = createCourse('0\t50\n1.5\t50\n1.5\t100\n2\t120');

  it('makes a step from each pair of rows at different times', () => {
    expect(listWatts(CLEAN_TEXT)).toEqual([
      [90, 100, 100],
      [30, 200, 240],
    ]);
  });

  it.each([
    ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['decimal commas', CLEAN_TEXT.replaceAll('.', ',')],
    ['lowercase keywords', CLEAN_TEXT.toLowerCase()],
    ['comments', CLEAN_TEXT.replaceAll('\n', ' ; note\n')],
    ['lap markers', CLEAN_TEXT.replace('2\t120', '1.5 LAP Sprint\n2\t120')],
    ['UTF-16', `\ufeff${CLEAN_TEXT}`, 'utf16le'],
  ])('reads a file with %s like a clean one', (...[, text, encoding]) => {
    expect(readWorkoutText(text, {encoding})).toEqual(
      readWorkoutText(CLEAN_TEXT),
    );
  });

  it('scales watts from the FTP in the header', () => {
    const text = createCourse('0 300\n1 300', 'FTP = 300\nMINUTES WATTS');

    expect(listWatts(text, {ftpW: 200})).toEqual([[60, 200, 200]]);
  });

  it('keeps the watts of a file without an FTP', () => {
    const text = createCourse('0 300\n1 300', 'MINUTES WATTS');

    expect(listWatts(text, {ftpW: 200})).toEqual([[60, 300, 300]]);
  });
});

it.each([
  ['a file without steps', createZwo(''), /No workout steps/],
  [
    'a cut-off ZWO file',
    createZwo('<FreeRide Duration="60"/>').slice(0, -20),
    /ends too early/,
  ],
  [
    'a missing duration',
    createZwo('<SteadyState Power="1"/>'),
    /SteadyState has no Duration/,
  ],
  [
    'a negative duration',
    createZwo('<FreeRide Duration="-5"/>'),
    /“-5” is not a valid Duration/,
  ],
  [
    'watts in place of a fraction',
    createZwo('<SteadyState Duration="60" Power="250"/>'),
    /“250” is not a valid Power/,
  ],
  [
    'an unknown step',
    createZwo('<Yoga Duration="60"/>'),
    /unknown type “Yoga”/,
  ],
  [
    'a billion repeats',
    createZwo(
      '<IntervalsT Repeat="1000000000" OnDuration="1" OffDuration="1" OnPower="1" OffPower="1"/>',
    ),
    /more than 500 steps/,
  ],
  [
    'a cut-off MRC file',
    createCourse('0 50\n5 50').split('[END COURSE DATA]')[0],
    /ends too early/,
  ],
  ['a row without a power', createCourse('0 50\n5'), /Line 6 \(“5”\)/],
  ['a time that runs backward', createCourse('5 50\n4 50'), /time on line 6/],
  [
    'a header without a unit',
    createCourse('0 50\n5 50', 'VERSION = 2'),
    /MINUTES WATTS or MINUTES PERCENT/,
  ],
  [
    'watts without any FTP',
    createCourse('0 50\n5 50', 'MINUTES WATTS'),
    /Enter your FTP/,
  ],
])('names the cause for %s', (_description, text, expectedMessage) => {
  expect(readWorkoutOrError(text)).toMatch(expectedMessage);
});

it('never reads a cut-off file as a shorter workout', () => {
  const texts = [
    createZwo('<FreeRide Duration="60"/>'.repeat(3)),
    createCourse('0 50\n1 50\n2 60\n3 70'),
  ];
  fc.assert(
    fc.property(fc.constantFrom(...texts), fc.nat(130), (text, length) => {
      const outcome = readWorkoutOrError(text.slice(0, length));

      expect(outcome.steps?.length ?? 3).toBe(3);
    }),
  );
});
