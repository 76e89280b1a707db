import {launchNavigation} from '../../../__tests__/support/guidanceFixtures';
import {
  createPoints,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';
import {followRoute} from '../../../dev/simulators/followRoute';
import {
  clearSelectedRoute,
  selectSelectedRouteId,
} from '../../core/slices/routes.slice';

const OUT_AND_BACK_POINTS = createPoints([0, 0], [0, 5000], [0, 0]);

function getSelectedRouteId({runtime}) {
  return selectSelectedRouteId(runtime.store.getState());
}

it('has 3 km left when started at km 7 of a 10 km out-and-back', async () => {
  const phone = await launchNavigation(OUT_AND_BACK_POINTS);
  phone.rider.positionM = 6990;

  await phone.moveRider(10, 1);

  expect(phone.readMetric('routeDistanceLeft')).toBe('3.00');
});

it('stays on the return leg after a restart at a standstill', async () => {
  const phone = await launchNavigation(OUT_AND_BACK_POINTS);
  phone.rider.positionM = 6900;
  await phone.moveRider(10, 10);
  await phone.moveRider(0, 5);

  await phone.restartApp(60);
  await phone.advanceTime(3);

  expect(phone.readMetric('routeDistanceLeft')).toBe('3.00');
});

it('finds the return leg if the rider turned while the app was not running', async () => {
  const phone = await launchNavigation(OUT_AND_BACK_POINTS);
  phone.rider.positionM = 4000;
  await phone.moveRider(10, 10);

  await phone.restartApp(187);
  await phone.advanceTime(3);

  expect(phone.readMetric('routeDistanceLeft')).toBe('4.00');
});

it('changes to another route during a ride', async () => {
  const phone = await launchNavigation();
  await phone.moveRider(10, 49);

  await followRoute(phone.runtime, createRouteDraft('', OUT_AND_BACK_POINTS));
  await phone.advanceTime(1);

  expect(phone.readMetric('routeDistanceLeft')).toBe('9.50');
});

it('stops when the route is deselected', async () => {
  const phone = await launchNavigation();
  await phone.moveRider(10, 5);

  phone.runtime.store.dispatch(clearSelectedRoute());

  expect(phone.readMetric('routeDistanceLeft')).toBe('--');
});

it('speaks cues that arrive during the ride', async () => {
  const phone = await launchNavigation();
  await phone.moveRider(10, 50);

  await phone.runtime.routes.replaceCues(getSelectedRouteId(phone), {
    cueSource: 'roads',
    cues: [
      {index: 1, turn: 'right', text: 'Turn right onto Mill Lane'},
      {index: 2, turn: 'arrive', text: ''},
    ],
  });
  await phone.advanceTime(50);

  expect(phone.device.speech.listTexts()).toContain(
    'Turn right onto Mill Lane.',
  );
});

it('deselects a completed route on Save', async () => {
  const phone = await launchNavigation(createPoints([0, 0], [0, 200]));
  await phone.moveRider(10, 20);

  await phone.saveActivity();

  expect(getSelectedRouteId(phone)).toBeUndefined();
});

it('keeps an unfinished route selected for the next activity', async () => {
  const phone = await launchNavigation();
  await phone.moveRider(10, 20);

  await phone.saveActivity();

  expect(getSelectedRouteId(phone)).toBeDefined();
});
