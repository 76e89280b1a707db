import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {saveDataScreen, selectDataScreens} from '../slices/dataScreens.slice';
import {selectRecordingDataScreens} from './dataScreens';

function listShownIds({runtime}) {
  return selectRecordingDataScreens(runtime.store.getState()).map(({id}) => id);
}

function changeScreen({runtime: {store}}, index, changes) {
  store.dispatch(
    saveDataScreen({...selectDataScreens(store.getState())[index], ...changes}),
  );
}

it.each([
  ['free', ['overview', 'laps', 'map']],
  ['tier1', ['overview', 'laps', 'map', 'fourth']],
])('limits the screens of the tier %s', async (tier, expected) => {
  const phone = await launchRecording('ride', {tier});

  changeScreen(phone, 0, {id: 'fourth', order: 3});

  expect(listShownIds(phone)).toEqual(expected);
});

it('leaves out a screen that is restricted to another sport', async () => {
  const phone = await launchRecording('run');

  changeScreen(phone, 1, {sports: ['ride']});

  expect(listShownIds(phone)).toEqual(['overview', 'map']);
});

it('shows a default screen when no tile applies to the sport', async () => {
  const phone = await launchRecording('run');

  for (const index of [0, 1, 2]) {
    changeScreen(phone, index, {tiles: [{metricKey: 'power', size: 'l'}]});
  }

  expect(listShownIds(phone)).toEqual(['fallback']);
});

it('keeps the order of the screens after a restart', async () => {
  const phone = await launchRecording();
  changeScreen(phone, 2, {order: 0});

  await phone.restartApp();

  expect(listShownIds(phone)).toEqual(['map', 'overview', 'laps']);
});

it('returns the same screens from one second to the next', async () => {
  const phone = await launchRecording();
  const screens = selectRecordingDataScreens(phone.runtime.store.getState());

  await phone.moveRider(8, 3);

  expect(selectRecordingDataScreens(phone.runtime.store.getState())).toBe(
    screens,
  );
});
