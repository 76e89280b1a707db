import Share from 'react-native-share';
import {nativeShareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/Caches',
}));

jest.useFakeTimers();

async function shareGpxFile() {
  nativeShareSheet.shareFile('caches/My ride.gpx', 'application/gpx+xml');
  await jest.runAllTimersAsync();
  return Share.open.mock.lastCall[0];
}

it('shares a file by its URL', async () => {
  expect(await shareGpxFile()).toMatchObject({
    url: 'file:///app/Caches/My%20ride.gpx',
    type: 'application/gpx+xml',
  });
});

it('does not treat a dismissal as a failure', async () => {
  expect(await shareGpxFile()).toMatchObject({failOnCancel: false});
});
