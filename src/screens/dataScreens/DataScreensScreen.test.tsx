import {screen} from '@testing-library/react-native';
import {
  listStoredScreens,
  renderDataScreens,
  selectMetric,
} from '../../../__tests__/support/dataScreenSteps';
import {
  fillField,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../__tests__/support/renderApp';
import {selectIntervalScreen} from '../../core/slices/dataScreens.slice';

function listNames(phone) {
  return listStoredScreens(phone).map(({name}) => name);
}

describe('the menu of a screen', () => {
  async function openMenu() {
    const phone = await renderDataScreens({tier: 'tier1'});
    await pressButton('Options for Overview');
    return phone;
  }

  it('renames it', async () => {
    const phone = await openMenu();

    await pressButton('Rename');
    await fillField('Name', ' Climbing ');
    await pressButton('Save');

    expect(listNames(phone)[0]).toBe('Climbing');
  });

  it('puts a duplicate after it', async () => {
    const phone = await openMenu();

    await pressButton('Duplicate');

    expect(listNames(phone).slice(0, 3)).toEqual([
      'Overview',
      'Overview copy',
      'Laps and totals',
    ]);
  });

  it('moves it down', async () => {
    const phone = await openMenu();

    await pressButton('Move down');

    expect(listNames(phone)[1]).toBe('Overview');
  });

  it('deletes it after a confirmation', async () => {
    const phone = await openMenu();

    await pressButton('Delete');
    await pressButton('Delete screen');

    expect(listNames(phone)).toEqual(['Laps and totals', 'Map and charts']);
  });
});

describe('the editor', () => {
  async function openFirstTile() {
    const phone = await renderDataScreens();
    await pressButton(/^Overview/);
    await pressButton('Tile 1, Speed');
    return phone;
  }

  it('saves a changed tile', async () => {
    const phone = await openFirstTile();

    await selectOption('M');
    await selectMetric('Sunset');
    await pressButton('Done');

    expect(listStoredScreens(phone)[0].tiles[0]).toEqual({
      metricKey: 'sunset',
      size: 'm',
    });
  });

  it('moves a tile without a drag', async () => {
    await openFirstTile();

    await pressButton('Move tile later');
    await pressButton('Close');

    expect(screen.getByLabelText('Tile 2, Speed')).toBeOnTheScreen();
  });

  it('lists the metrics of a family', async () => {
    await openFirstTile();

    await pressButton('Weather');

    expect(screen.getByRole('radio', {name: 'Feels like'})).toBeOnTheScreen();
  });

  it('opens the upgrade sheet for a locked metric', async () => {
    await openFirstTile();

    await fillField('Search metrics', 'estimated power');
    await selectOption('Estimated power: unlock with Plus');

    expect(
      await screen.findByRole('button', {name: 'Continue with Plus'}),
    ).toBeOnTheScreen();
  });

  it('asks before it discards the removal of a tile', async () => {
    await openFirstTile();

    await pressButton('Remove tile');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('restricts a screen to chosen sports', async () => {
    const phone = await renderDataScreens();
    await pressButton(/^Overview/);

    await pressButton('Name and sports');
    await toggleSwitch('Show on runs');
    await pressButton('Close');
    await pressButton('Done');

    expect(listStoredScreens(phone)[0].sports).toEqual(['ride', 'indoorRide']);
  });

  it('saves the layout of the interval screen', async () => {
    const {runtime} = await renderDataScreens();
    await pressButton(/^Interval screen/);

    await selectOption('Two columns');
    await pressButton('Done');

    expect(selectIntervalScreen(runtime.store.getState()).layout).toBe(
      'twoColumns',
    );
  });
});
