import times from 'lodash/times';
import {
  createCourse,
  createZwo,
  readWorkoutText,
} from '../../../../__tests__/support/workoutFiles';
import {createTimeline} from '../../workouts/timeline';

/** Returns the step index, the offset within the step and the text of each message. */
function listMessages(fileText) {
  return createTimeline(readWorkoutText(fileText)).flatMap(
    ({durS, distM, messages = []}, stepIndex) =>
      messages.map(({startFraction, text}) => [
        stepIndex,
        startFraction * (durS ?? distM),
        text,
      ]),
  );
}

/** Two steps of length 100, with `events` in the second. */
function createFreeRides(events, header?) {
  return createZwo(
    `<FreeRide Duration="100"/><FreeRide Duration="100">${events}</FreeRide>`,
    header,
  );
}

/** Two steps of 5 minutes. */
function createCourseWithText(rows) {
  return `${createCourse('0 50\n5 50\n10 80')}[COURSE TEXT]\n${rows}\n[END COURSE TEXT]`;
}

describe('ZWO', () => {
  it.each([
    '<textevent timeoffset="25" message="Sit &amp; spin"/>',
    '<TextEvent TimeOffset="25.0" message=" Sit &amp;\n spin"/>',
    '<TextNotification timeOffset="25" text="Sit &#38; spin"/>',
  ])('reads %j from the start of its step', event => {
    expect(listMessages(createFreeRides(event))).toEqual([
      [1, 25, 'Sit & spin'],
    ]);
  });

  it('counts a message outside any step from the start of the workout', () => {
    const text = createZwo(
      '<FreeRide Duration="60"/><FreeRide Duration="60"/><textevent timeoffset="90" message="Go"/>',
    );

    expect(listMessages(text)).toEqual([[1, 30, 'Go']]);
  });

  it('puts a message of an interval block into one repetition', () => {
    const text = createZwo(
      '<IntervalsT Repeat="3" OnDuration="60" OffDuration="40" OnPower="1" OffPower="0.5"><textevent timeoffset="170" message="One more"/></IntervalsT>',
    );

    expect(listMessages(text)).toEqual([[3, 10, 'One more']]);
  });

  it('reads the distance of a message in a run by distance', () => {
    const text = createFreeRides(
      '<textevent distoffset="50" message="Halfway"/>',
      '<sportType>run</sportType><durationType>distance</durationType>',
    );

    expect(listMessages(text)).toEqual([[1, 50, 'Halfway']]);
  });

  it('joins messages with the same offset', () => {
    const text = createFreeRides(
      '<textevent message="Relax."/><textevent message="Drink."/>',
    );

    expect(listMessages(text)).toEqual([[1, 0, 'Relax. Drink.']]);
  });
});

describe('ERG and MRC', () => {
  it.each([
    ['seconds', '450\tLap 2; stay seated\t10'],
    ['decimal seconds', '450.0\tLap 2; stay seated\t10'],
    ['decimal minutes', '7.50\tLap 2; stay seated\t0.25'],
    ['spaces for tabs', '450   Lap 2; stay seated   10'],
    ['no duration', '450\tLap 2; stay seated'],
  ])('reads a row with %s', (_description, row) => {
    expect(listMessages(createCourseWithText(row))).toEqual([
      [1, 150, 'Lap 2; stay seated'],
    ]);
  });

  it.each([
    ['a message after the end', '600\tDone\t10', true],
    ['an unreadable time', 'soon\tGo\t10', true],
    ['501 messages', times(501, timeS => `${timeS}\tGo`).join('\n'), true],
    ['500 messages', times(500, timeS => `${timeS}\tGo`).join('\n'), false],
  ])('reports whether it omits any of %s', (_description, rows, expected) => {
    expect(readWorkoutText(createCourseWithText(rows)).hasOmissions).toBe(
      expected,
    );
  });
});
