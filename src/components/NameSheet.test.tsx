import {renderAsync, screen} from '@testing-library/react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {fillField, pressButton} from '../../__tests__/support/renderApp';
import {NameSheet} from './NameSheet';

let onSave;
let onClose;

beforeEach(async () => {
  onSave = jest.fn();
  onClose = jest.fn();
  await renderAsync(
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <NameSheet
        isOpen
        title="Rename"
        initialName="Loop"
        maxLength={20}
        onSave={onSave}
        onClose={onClose}
      />
    </SafeAreaProvider>,
  );
});

it('saves the name without surrounding spaces', async () => {
  await fillField('Name', ' Commute ');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith('Commute');
});

it('does not save a blank name', async () => {
  await fillField('Name', '  ');
  await pressButton('Save');

  expect(onSave).not.toHaveBeenCalled();
});

it('closes at once if the name is unchanged', async () => {
  await pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

describe('dismissed with an edited name', () => {
  beforeEach(async () => {
    await fillField('Name', 'Commute');
    await pressButton('Close');
  });

  it('returns to the edited name on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Commute');
  });

  it('closes on Discard changes', async () => {
    await pressButton('Discard changes');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
