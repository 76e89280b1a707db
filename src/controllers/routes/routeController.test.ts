import times from 'lodash/times';
import {
  createPoint,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../../dev/simulators/simulatedPhone';
import {
  selectSelectedRouteId,
  setSelectedRoute,
} from '../../core/slices/routes.slice';

let phone: SimulatedPhone;
let routeId: string;

function getSelectedRouteId() {
  return selectSelectedRouteId(phone.runtime.store.getState());
}

beforeEach(async () => {
  phone = await launchPhone();
  routeId = await phone.runtime.routes.addRoute(createRouteDraft());
  phone.runtime.store.dispatch(setSelectedRoute(routeId));
});

it('reads back a route that spans several chunks', async () => {
  const draft = createRouteDraft(
    'Long',
    times(2500, index => createPoint(index, index, 100 + index / 10)),
  );

  const id = await phone.runtime.routes.addRoute(draft);

  expect(await phone.runtime.repositories.routes.findRoute(id)).toEqual({
    ...draft,
    id,
    createdAt: '2026-09-12T08:00:00.000Z',
  });
});

it('keeps the selection across a restart', async () => {
  await phone.restartApp();

  expect(getSelectedRouteId()).toBe(routeId);
});

it('clears the selection when its route is deleted', async () => {
  await phone.runtime.routes.deleteRoute(routeId);

  expect(getSelectedRouteId()).toBeUndefined();
});

it('moves the selection to the replacement of its route', async () => {
  const replacementId = await phone.runtime.routes.replaceRoute(
    routeId,
    createRouteDraft(),
  );

  expect(getSelectedRouteId()).toBe(replacementId);
});
