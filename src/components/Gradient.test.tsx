import {act, renderAsync, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Rect} from 'react-native-svg';
import {Gradient} from './Gradient';

it('covers the width of a window that has grown', async () => {
  await renderAsync(<Gradient />);

  await act(async () =>
    Dimensions.set({window: {...Dimensions.get('window'), width: 840}}),
  );

  expect(screen.root.findByType(Rect).props.width).toBe(840);
});
