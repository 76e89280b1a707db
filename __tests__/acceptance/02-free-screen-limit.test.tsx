import {screen} from '@testing-library/react-native';
import {
  listStoredScreens,
  renderDataScreens,
  selectMetric,
} from '../support/dataScreenSteps';
import {pressButton} from '../support/renderApp';

it('shows the upgrade sheet when a free user adds a fourth screen', async () => {
  await renderDataScreens();

  await pressButton('Add screen');

  expect(await screen.findByText('Room for every screen')).toBeOnTheScreen();
});

it('shows the upgrade sheet when a free user duplicates one of three screens', async () => {
  await renderDataScreens();

  await pressButton('Options for Overview');
  await pressButton('Duplicate');

  expect(await screen.findByText('Room for every screen')).toBeOnTheScreen();
});

it('lets a subscriber add a fourth screen', async () => {
  const phone = await renderDataScreens({tier: 'tier1'});

  await pressButton('Add screen');
  await pressButton('Add tile');
  await selectMetric('Headwind');
  await pressButton('Done');

  expect(listStoredScreens(phone)[3]).toMatchObject({
    name: 'Screen 4',
    tiles: [{metricKey: 'headwind', size: 'm'}],
  });
});
