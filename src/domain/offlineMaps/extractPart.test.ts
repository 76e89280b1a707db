import fc from 'fast-check';
import {createTar} from '../../../__tests__/support/setUpPartServer';
import {extractPart} from './extractPart';

const PART = {theme: 'dark', zoom: 9, minX: 4, maxX: 5, minY: 7, maxY: 7};
const NAMES = ['dark/9/4/7.png', 'dark/9/5/7.png'];
const ENTRIES = NAMES.map(name => [name, 'content']);

it('returns the bytes that tar-stream packed', async () => {
  const bytesArbitrary = fc.uint8Array({maxLength: 1100, size: 'max'});
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(bytesArbitrary, bytesArbitrary),
      async contents => {
        const archive = await createTar(
          NAMES.map((name, index) => [name, Buffer.from(contents[index])]),
        );

        const {files} = extractPart(PART, archive);

        expect(files.map(({bytes}) => bytes.join())).toEqual(
          contents.map(bytes => bytes.join()),
        );
      },
    ),
    {numRuns: 30, examples: [[[new Uint8Array(512), new Uint8Array(0)]]]},
  );
});

it.each(['../../switchback.db', '/documents/other.png', 'dark/9/6/7.png'])(
  'ignores an entry named %s',
  async name => {
    const archive = await createTar([[name, 'other'], ...ENTRIES]);

    expect(extractPart(PART, archive).files.map(file => file.name)).toEqual(
      NAMES,
    );
  },
);

it('rejects a part whose theme leaves the directory', async () => {
  const archive = await createTar([['../9/4/7.png', 'content']]);

  expect(() => extractPart({...PART, theme: '..', maxX: 4}, archive)).toThrow(
    'must match',
  );
});

it('rejects an archive that lacks a tile', async () => {
  const archive = await createTar(ENTRIES.slice(0, 1));

  expect(() => extractPart(PART, archive)).toThrow(
    'no entry for the tile at index 1',
  );
});

it('rejects an archive cut anywhere before the end of its last tile', async () => {
  const archive = await createTar(ENTRIES);
  const contentEnd = 3 * 512 + 'content'.length;

  fc.assert(
    fc.property(fc.nat(contentEnd - 1), length => {
      expect(() => extractPart(PART, archive.subarray(0, length))).toThrow(
        RangeError,
      );
    }),
  );
});
