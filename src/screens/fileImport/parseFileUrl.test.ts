import {parseFileUrl} from './parseFileUrl';

it.each([
  ['file:///Inbox/Caf%C3%A9%20loop.gpx', 'Café loop.gpx'],
  ['content://downloads/primary%3ADownload%2Fride.fit?id=1', 'ride.fit'],
  ['content://media/external/file/1042', ''],
  ['content://files/100% gravel.gpx', '100% gravel.gpx'],
])('names the file at %s "%s"', (url, expectedName) => {
  expect(parseFileUrl(url)).toEqual({uri: url, name: expectedName});
});

it('ignores a deep link', () => {
  expect(parseFileUrl('switchback://services/callback')).toBeUndefined();
});
