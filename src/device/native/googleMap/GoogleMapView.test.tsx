import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PixelRatio, Platform, View} from 'react-native';
import {GoogleMapView} from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

jest.useFakeTimers();

const POINT = {lat: 0.1, lon: 32.5};
const COORDINATE = {latitude: 0.1, longitude: 32.5};
const TARGET = {...POINT, zoom: 15, headingDeg: 90, isFollowing: false};
const MARKER = {id: 'start', point: POINT, symbol: <View />, color: 'blue'};
const DASHED_LINE = {
  id: 'route',
  points: [POINT, {lat: 0.2, lon: 32.5}],
  dashPattern: [10, 5],
};
/** The equator has 40,075,017 m, and 256 × 2^15 points at zoom 15. */
const METERS_PER_POINT = 4.777;

const map = {animateCamera: jest.fn(), getCamera: async () => ({zoom: 14})};

beforeEach(() => jest.clearAllMocks());

function createMapView(props) {
  return (
    <GoogleMapView
      target={TARGET}
      lines={[]}
      circles={[]}
      markers={[]}
      isInteractive
      {...props}
    />
  );
}

function renderMap(props = {}, platform = 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(createMapView(props), {createNodeMock: () => map});
  fireEvent(screen.root, 'mapReady');
}

function getOverlay(type: string) {
  return screen.root.findByType(type);
}

describe('the camera', () => {
  it.each([
    [false, {center: COORDINATE, heading: 90, zoom: 15}],
    [true, {center: COORDINATE, heading: 90}],
  ])('with keepsZoom %s moves to %j', (keepsZoom, expected) => {
    renderMap({target: {...TARGET, keepsZoom}});

    expect(map.animateCamera.mock.lastCall[0]).toEqual(expected);
  });

  it('does not move again for an equal target', () => {
    renderMap();

    screen.rerender(createMapView({target: {...TARGET}}));

    expect(map.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('cannot be panned while it follows', () => {
    renderMap({target: {...TARGET, isFollowing: true}});

    expect(screen.root.props.scrollEnabled).toBe(false);
  });

  it('reports its center after a movement', async () => {
    const onCenterChange = jest.fn();
    renderMap({onCenterChange});

    await act(async () =>
      fireEvent(screen.root, 'regionChangeComplete', COORDINATE),
    );

    expect(onCenterChange).toHaveBeenCalledWith(POINT);
  });
});

it.each([
  ['press', undefined, [[POINT]]],
  ['poiClick', undefined, [[POINT]]],
  ['press', 'marker-press', []],
])(
  'converts a %s with the action %s to the presses %j',
  (eventName, action, expected) => {
    const onPress = jest.fn();
    renderMap({onPress});

    fireEvent(screen.root, eventName, {
      nativeEvent: {action, coordinate: COORDINATE},
    });

    expect(onPress.mock.calls).toEqual(expected);
  },
);

it('creates a new native view when the theme changes', () => {
  renderMap({isDark: false});
  const lightView = screen.root;

  screen.rerender(createMapView({isDark: true}));

  expect(screen.root).not.toBe(lightView);
});

describe('a dash of 10 points', () => {
  const getDashLength = () => getOverlay('Polyline').props.lineDashPattern[0];

  it.each([
    ['android', 10 * PixelRatio.get()],
    ['ios', 10 * METERS_PER_POINT],
  ])('has the native length on %s of %d', (platform, expected) => {
    renderMap({lines: [DASHED_LINE]}, platform);

    expect(getDashLength()).toBeCloseTo(expected, 0);
  });

  it('covers twice the meters on iOS after zooming out one level', async () => {
    renderMap({lines: [DASHED_LINE]}, 'ios');

    await act(async () =>
      fireEvent(screen.root, 'regionChangeComplete', COORDINATE),
    );

    expect(getDashLength()).toBeCloseTo(20 * METERS_PER_POINT, 0);
  });
});

describe('a marker', () => {
  it('reports the end of a drag', () => {
    const onDragEnd = jest.fn();
    renderMap({markers: [{...MARKER, onDragEnd}]});

    fireEvent(getOverlay('Marker'), 'dragEnd', {
      nativeEvent: {coordinate: COORDINATE},
    });

    expect(onDragEnd).toHaveBeenCalledWith(POINT);
  });

  it('stops redrawing its symbol within a second', () => {
    renderMap({markers: [MARKER]});

    act(() => jest.advanceTimersByTime(1000));

    expect(getOverlay('Marker').props.tracksViewChanges).toBe(false);
  });

  it('has a circle behind it on iOS', () => {
    renderMap({markers: [MARKER]}, 'ios');

    expect(getOverlay('Circle').props).toMatchObject({
      center: COORDINATE,
      fillColor: 'blue',
    });
  });
});
