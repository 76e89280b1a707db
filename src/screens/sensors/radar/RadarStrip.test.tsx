import {act, fireEvent, screen} from '@testing-library/react-native';
import {Rect} from 'react-native-svg';
import {
  mountApp,
  moveRider,
  pressButton,
} from '../../../../__tests__/support/renderApp';
import {launchWithSensors} from '../../../../__tests__/support/sensorFixtures';

it('resizes its gradient when its height changes', async () => {
  const phone = await launchWithSensors(['radar'], {tier: 'tier1'});
  await mountApp(phone);
  await pressButton('Start');
  await moveRider(phone, 8, 3);
  await act(async () =>
    phone.sensors.devices.radar.sendCar({distanceM: 20, closingSpeedMs: 5}),
  );
  const strip = screen.getByLabelText('Caution: car behind');

  fireEvent(strip, 'layout', {nativeEvent: {layout: {width: 32, height: 280}}});

  expect(strip.findByType(Rect).props.height).toBe(280);
});
