import {renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {useMapSource} from './useMapSource';
import {RuntimeContext} from './useRuntime';

// The tile southeast of (0, 0) at zoom 16.
const STORED_TILE = {zoom: 16, x: 32768, y: 32768};
const COVERED_POSITION = {lat: -0.001, lon: 0.001};

async function getSource({
  hasKey = false,
  isOnline = true,
  tier = 'tier1',
  riderPosition,
}) {
  const {device, runtime} = await launchPhone({tier});
  device.GoogleMapView = () => null;
  device.connectivity.setOnline(isOnline);
  Object.assign(device.buildConfiguration, {
    hasGoogleMapsKey: hasKey,
    serverUrl: 'https://server.test',
  });
  runtime.offlineMaps.tiles.registerParts('area', [
    {
      theme: 'light',
      zoom: 16,
      minX: 32768,
      maxX: 32768,
      minY: 32768,
      maxY: 32768,
    },
  ]);
  const Providers = ({children}) => (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
  return renderHook(() => useMapSource(riderPosition), {wrapper: Providers})
    .result.current;
}

it.each([
  ['google', 'online with a key', {hasKey: true}],
  ['tiles', 'without a key', {}],
  ['tiles', 'offline', {hasKey: true, isOnline: false}],
  [
    'tiles',
    'for a rider in an offline area',
    {hasKey: true, riderPosition: COVERED_POSITION},
  ],
  [
    'google',
    'for a rider elsewhere',
    {hasKey: true, riderPosition: {lat: 1, lon: 1}},
  ],
])('chooses %s %s', async (expectedKind, _condition, options) => {
  expect((await getSource(options)).kind).toBe(expectedKind);
});

it('prefers a stored tile to the server', async () => {
  const {locateTile} = await getSource({});

  expect(locateTile(STORED_TILE)).toMatch(/^data:/);
});

it('takes other tiles from the server', async () => {
  const {locateTile} = await getSource({});

  expect(locateTile({zoom: 10, x: 1, y: 2})).toBe(
    'https://server.test/tiles/light/10/1/2.png',
  );
});

it('has no other tiles offline', async () => {
  const {locateTile} = await getSource({isOnline: false});

  expect(locateTile({zoom: 10, x: 1, y: 2})).toBeUndefined();
});

it('locks stored tiles after a downgrade', async () => {
  const {locateTile} = await getSource({isOnline: false, tier: 'free'});

  expect(locateTile(STORED_TILE)).toBeUndefined();
});
