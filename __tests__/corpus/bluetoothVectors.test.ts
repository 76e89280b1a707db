import {readFileSync} from 'node:fs';
import {formatHex, parseHex} from '../support/sensorFixtures';
import {resolveTestData} from './corpusFiles';
import {DECODERS, ENCODERS, renameFields} from './vectorCodecs';

/** The app has no treadmill sport, and this radar's units are disputed. */
const UNIMPLEMENTED_PROTOCOLS = ['ftms.treadmill', 'radar.coospo'];
/** `closeTo` accepts a difference below 10^-digits ÷ 2, which is then 0.001. */
const TOLERANCE_DIGITS = 2.7;

const VECTORS = JSON.parse(
  readFileSync(resolveTestData('reference/bluetooth-vectors.json'), 'utf8'),
)
  .filter(({protocol}) => !UNIMPLEMENTED_PROTOCOLS.includes(protocol))
  .map(vector => ({
    ...vector,
    packets: vector.packets ?? [{timeMs: 0, hex: vector.hex}],
    expected: [vector.expected].flat().map(renameFields),
  }));

function isCommand({protocol}) {
  return protocol.endsWith('.command');
}

function createMatcher(expected) {
  if (expected === null) {
    return {asymmetricMatch: actual => actual === undefined};
  }
  if (typeof expected === 'number') {
    return expect.closeTo(expected, TOLERANCE_DIGITS);
  }
  if (Array.isArray(expected)) {
    return expected.map(createMatcher);
  }
  if (typeof expected !== 'object') {
    return expected;
  }
  if (expected.error || expected.ignored) {
    return undefined;
  }
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, createMatcher(value)]),
  );
}

it.each(VECTORS.filter(vector => !isCommand(vector)))(
  'decodes $protocol: $description',
  ({protocol, packets, expected}) => {
    const decoded = DECODERS[protocol](
      packets.map(({timeMs, hex}) => ({timeMs, bytes: parseHex(hex)})),
    );

    expect(decoded).toMatchObject(createMatcher(expected));
  },
);

it.each(VECTORS.filter(isCommand))(
  'encodes $protocol: $description',
  ({protocol, packets, expected}) => {
    const frames = expected.map(input => formatHex(ENCODERS[protocol](input)));

    expect(frames).toEqual(packets.map(({hex}) => hex));
  },
);
