import {createFileName} from './shareExportFile';

it.each([
  ['Col d’Izoard', 'Col d’Izoard.gpx'],
  ['../A/B: 50%?', 'A B 50.gpx'],
  ['???', 'export.gpx'],
])('names the file of "%s" %s', (title, expectedName) => {
  expect(createFileName(title, 'gpx')).toBe(expectedName);
});

it('keeps a name of joined emoji within 255 bytes', () => {
  expect(
    Buffer.byteLength(createFileName('🚴‍♀️'.repeat(100), 'gpx')),
  ).toBeLessThanOrEqual(255);
});
