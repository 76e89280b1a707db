import fc from 'fast-check';
import mean from 'lodash/mean';
import range from 'lodash/range';
import {analyzeSections} from '../../../__tests__/support/activityFixtures';

function findBestValue(sections, {kind, span, sport = 'ride'}) {
  return analyzeSections(sections, {sport}).bestEfforts.find(
    effort => effort.kind === kind && effort.span === span,
  )?.value;
}

const RUN_KILOMETER = {kind: 'runSpeed', span: 1000, sport: 'run'};

it('finds the same 5 s power as a search of every window', () => {
  const powerArbitrary = fc.array(fc.integer({min: 1, max: 1500}), {
    minLength: 5,
  });

  fc.assert(
    fc.property(powerArbitrary, powersW => {
      const sections = powersW.map(powerW => ({durationS: 1, powerW}));
      const expected = Math.max(
        ...range(powersW.length - 4).map(index =>
          mean(powersW.slice(index, index + 5)),
        ),
      );

      expect(findBestValue(sections, {kind: 'power', span: 5})).toBeCloseTo(
        expected,
      );
    }),
  );
});

it('does not join two sprints across a pause', () => {
  const sprint = {durationS: 30, powerW: 600};

  expect(
    findBestValue([sprint, {pauseS: 300}, sprint], {kind: 'power', span: 60}),
  ).toBe(300);
});

it('finds a fastest kilometer that lies between two splits', () => {
  const jog = {durationS: 200, speedMs: 2.5};

  expect(
    findBestValue([jog, {durationS: 200, speedMs: 5}, jog], RUN_KILOMETER),
  ).toBe(5);
});

it('counts a pause toward the time of a distance', () => {
  const interval = {durationS: 100, speedMs: 5};

  expect(findBestValue([interval, {pauseS: 50}, interval], RUN_KILOMETER)).toBe(
    4,
  );
});

it('has no effort that is longer than the activity', () => {
  expect(
    findBestValue([{durationS: 199, speedMs: 5}], RUN_KILOMETER),
  ).toBeUndefined();
});

it('ignores estimated power', () => {
  expect(
    analyzeSections([{durationS: 60, estPowerW: 300}]).bestEfforts,
  ).toEqual([]);
});

it('ignores the speed of an indoor ride', () => {
  const {bestEfforts} = analyzeSections([{durationS: 1000, speedMs: 12}], {
    sport: 'indoorRide',
  });

  expect(bestEfforts).toEqual([]);
});
