const MAX_MUTATION_COUNT = 3;
const MAX_RANGE_LENGTH = 200;
const MAX_REPEAT_COUNT = 2000;
const EDGE_BYTES = [0, 1, 0x7f, 0x80, 0xfe, 0xff];
const EDGE_NUMBERS = [
  ...['', '0', '-1', '1e-320', '1e309', 'NaN', '1,5', '0x10'],
  ...['89.9999', '-179.9999', '9999', '4294967296', '99999999999999999999'],
];
const TOKENS = [
  ...['<', '>', '"', '&', '&#0;', '&#xD800;', '<!--', '<![CDATA[', '<a>'],
  ...['../../', '/', '\0', '\r', '\n', '\ufeff', '__proto__', '{{', '$t('],
];

type IndexGenerator = (length: number) => number;

function replaceRange(bytes: Buffer, start: number, end: number, content) {
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.from(content),
    bytes.subarray(end),
  ]);
}

function applyMutation(bytes: Buffer, generateIndex: IndexGenerator) {
  const chooseItem = items => items[generateIndex(items.length)];
  const start = generateIndex(bytes.length);
  const end = start + 1 + generateIndex(MAX_RANGE_LENGTH);
  const range = bytes.subarray(start, end);
  const setByte = value => replaceRange(bytes, start, start + 1, [value]);
  const insertContent = content => replaceRange(bytes, start, start, content);

  function replaceNumber() {
    const numbers = [...bytes.toString('latin1').matchAll(/\d+(\.\d+)?/g)];
    const {index = 0, 0: text = ''} = chooseItem(numbers) ?? {};
    return replaceRange(
      bytes,
      index,
      index + text.length,
      chooseItem(EDGE_NUMBERS),
    );
  }

  return chooseItem([
    () => setByte(generateIndex(256)),
    () => setByte(chooseItem(EDGE_BYTES)),
    () => bytes.subarray(0, start),
    () => replaceRange(bytes, start, end, ''),
    () => replaceRange(bytes, start, end, Buffer.alloc(range.length)),
    () => insertContent(chooseItem(TOKENS)),
    () =>
      insertContent(
        Buffer.concat(Array(generateIndex(MAX_REPEAT_COUNT)).fill(range)),
      ),
    replaceNumber,
  ])();
}

/** Returns a copy of `bytes` with one to three random changes. */
export function mutateBytes(bytes: Buffer, generateRandom: () => number) {
  const generateIndex = length => Math.floor(generateRandom() * length);
  let result = bytes;
  for (let count = generateIndex(MAX_MUTATION_COUNT); count >= 0; count--) {
    result = applyMutation(result, generateIndex);
  }
  return result;
}
