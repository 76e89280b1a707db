import {NavigationContainer} from '@react-navigation/native';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {fillField, pressButton} from '../../__tests__/support/renderApp';
import {NameSheet} from './NameSheet';

let onSave;
let onClose;

async function dragHandleDown() {
  const handle = await screen.findByTestId('DraggableView');
  const touch = {
    touchActive: true,
    currentTimeStamp: 1,
    previousPageY: 400,
    currentPageY: 600,
  };
  const event = {touchHistory: {mostRecentTimeStamp: 1, touchBank: [touch]}};
  await act(async () => {
    handle.props.onResponderMove(event);
    handle.props.onResponderRelease(event);
  });
}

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
    {wrapper: NavigationContainer},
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

it('asks before a downward drag discards an edited name', async () => {
  await fillField('Name', 'Commute');

  await dragHandleDown();

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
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
