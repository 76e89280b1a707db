import {launchNavigation} from '../../../__tests__/support/guidanceFixtures';
import {
  CORNER_POINTS,
  createPoints,
} from '../../../__tests__/support/routeFixtures';

/** A right turn after 500 m, and a left turn 60 m later. */
const DOUBLE_TURN_POINTS = createPoints(
  [0, 0],
  [0, 500],
  [60, 500],
  [60, 1500],
);

function listTurns({device}) {
  return device.speech.listTexts().filter(text => /turn/i.test(text));
}

it('speaks a route from start to finish in the background', async () => {
  const phone = await launchNavigation();
  phone.device.appState.setInForeground(false);

  await phone.moveRider(10, 301);

  expect(phone.device.speech.listTexts()).toEqual([
    'Following the route. 3 kilometers to go.',
    'In 300 meters, turn right.',
    'Turn right.',
    'In 300 meters, arrive at the finish.',
    'You have arrived.',
  ]);
});

it.each([
  ['metric', 3.4, 'In 100 meters, turn right.'],
  ['metric', 15, 'In 450 meters, turn right.'],
  ['imperial', 5, 'In 500 feet, turn right.'],
  ['imperial', 15, 'In 0.3 miles, turn right.'],
])(
  'speaks 30 s ahead in %s units at %d m/s',
  async (units, speedMs, expected) => {
    const phone = await launchNavigation(CORNER_POINTS, {profile: {units}});

    await phone.moveRider(speedMs, 1000 / speedMs - 20);

    expect(listTurns(phone)).toEqual([expected]);
  },
);

it('combines close turns', async () => {
  const phone = await launchNavigation(DOUBLE_TURN_POINTS);

  await phone.moveRider(10, 70);

  expect(listTurns(phone)).toEqual([
    'In 300 meters, turn right, then turn left.',
    'Turn right, then turn left.',
    'Turn left.',
  ]);
});

it('speaks none of the turns that a detour skips', async () => {
  const phone = await launchNavigation(DOUBLE_TURN_POINTS);
  phone.rider.setTrack(
    createPoints([0, 0], [-300, 100], [-300, 800], [60, 900], [60, 1500]),
  );

  await phone.moveRider(10, 150);

  expect(phone.device.speech.listTexts().slice(1)).toEqual([
    expect.stringMatching(/^Off route/),
    'Back on route.',
  ]);
});

it('says where the route is when starting away from it', async () => {
  const phone = await launchNavigation();
  phone.rider.lateralOffsetM = -300;

  await phone.moveRider(5, 30);

  expect(phone.device.speech.listTexts()).toEqual([
    'The route is 300 meters to your right.',
  ]);
});

it('does not repeat a turn after a restart', async () => {
  const phone = await launchNavigation();
  await phone.moveRider(10, 75);

  await phone.restartApp(2);
  await phone.advanceTime(5);

  expect(listTurns(phone)).toEqual(['In 300 meters, turn right.']);
});

it('gives no warning in a tunnel', async () => {
  const phone = await launchNavigation();
  await phone.moveRider(5, 10);

  phone.rider.hasSignal = false;
  await phone.advanceTime(90);
  phone.rider.hasSignal = true;
  await phone.advanceTime(20);

  expect(phone.device.speech.listTexts().join()).not.toMatch('Off route');
});
