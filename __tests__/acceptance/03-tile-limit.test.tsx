import {screen} from '@testing-library/react-native';
import {renderDataScreens} from '../support/dataScreenSteps';
import {pressButton, selectOption} from '../support/renderApp';

it('disables Add after the 24th tile', async () => {
  await renderDataScreens();
  await pressButton(/^Laps and totals/);
  await screen.findByText('17 of 24 tiles');

  for (let tileCount = 17; tileCount < 24; tileCount++) {
    await pressButton('Add tile');
    await selectOption('Elapsed');
  }

  expect(screen.getByText('24 of 24 tiles')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add tile'})).toBeDisabled();
});
