import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Circle} from 'react-native-svg';
import {i18n} from '../../i18n/i18n';
import {ActivityMap} from './ActivityMap';

const CENTER = {lat: 60, lon: 10};
const POINTS = [CENTER, {lat: 60.001, lon: 10}];
const BASE_PROPS = {
  source: {kind: 'tiles', locateTile: () => undefined},
  camera: {mode: 'center', center: CENTER, zoom: 14},
};

const Providers = ({children}) => (
  <GestureHandlerRootView>
    <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
  </GestureHandlerRootView>
);

function renderMap(props) {
  render(<ActivityMap {...BASE_PROPS} {...props} />, {wrapper: Providers});
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: {layout: {width: 300, height: 300}},
  });
}

afterEach(() => jest.useRealTimers());

it('draws a circle to scale', () => {
  renderMap({circles: [{id: 'zone', center: CENTER, radiusM: 500}]});

  // At zoom 14 and latitude 60°, a point covers 4.777 m.
  expect(screen.UNSAFE_getByType(Circle).props.r).toBeCloseTo(500 / 4.777, 1);
});

it('moves a marker without rendering the lines again', () => {
  const polylines = [{id: 'track', points: POINTS, color: 'track'}];
  const [firstMarkers, secondMarkers] = POINTS.map(point => [
    {id: 'scrubber', kind: 'scrubber', point},
  ]);
  renderMap({polylines, markers: firstMarkers});
  const initialProps = screen.getAllByTestId('map-line')[0].props;

  screen.rerender(
    <ActivityMap
      {...BASE_PROPS}
      polylines={polylines}
      markers={secondMarkers}
    />,
  );

  expect(screen.getAllByTestId('map-line')[0].props).toBe(initialProps);
});

it('credits OpenStreetMap', () => {
  renderMap();

  expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
});

it('requests a tile again after it failed to load', () => {
  jest.useFakeTimers();
  const uri = 'https://server.test/tile.png';
  renderMap({source: {kind: 'tiles', locateTile: () => uri}});
  const tiles = screen.getAllByTestId('map-tile');
  tiles.forEach(tile => fireEvent(tile, 'error'));
  const countAfterFailure = screen.queryAllByTestId('map-tile').length;

  act(() => jest.advanceTimersByTime(2000));

  expect([countAfterFailure, screen.getAllByTestId('map-tile').length]).toEqual(
    [0, tiles.length],
  );
});
