import fc from 'fast-check';
import {
  decodePackets,
  parseHex,
} from '../../../../__tests__/support/sensorFixtures';
import {
  CYCLING_POWER,
  decodeCyclingPower,
  decodeZeroOffsetResponse,
} from './cyclingPower';
import {decodeDeviceText} from './deviceInformation';
import {decodeMachineStatus} from './fitnessMachineControl';
import {HEART_RATE} from './heartRate';
import {RUNNING_SPEED} from './runningSpeed';
import {SPEED_AND_CADENCE} from './speedAndCadence';
import {calculateFecChecksum} from './tacxFec';
import {PROTOCOLS} from '.';

/** Random bytes almost never pass a header check, so most inputs get a real header. */
const HEADERS = [
  '',
  '00',
  '0001',
  '12',
  '20',
  '30',
  '80',
  '57090030',
  'a4094e0510',
  'a4094e0519',
];

const packetBytes = fc
  .tuple(
    fc.constantFrom(...HEADERS),
    fc.array(
      fc.oneof(
        fc.nat(255),
        fc.constantFrom(0x00, 0x0d, 0x22, 0x2e, 0x7f, 0xff),
      ),
      {maxLength: 36, size: 'max'},
    ),
  )
  .map(([header, body]) => {
    const bytes = Uint8Array.of(...parseHex(header), ...body);
    if (header.startsWith('a4')) {
      bytes[12] = calculateFecChecksum(bytes.subarray(0, 12));
    }
    return bytes;
  });

function listNumbers(value) {
  return typeof value === 'object'
    ? Object.values(value).flatMap(listNumbers)
    : [value].filter(item => typeof item === 'number');
}

function decodeLastPacket(protocol, ...hexes) {
  const packets = hexes.map((hex, index) => ({
    bytes: parseHex(hex),
    timeMs: 1000 * index,
  }));
  return decodePackets(protocol, packets).at(-1);
}

it.each(PROTOCOLS.filter(({readMeasurement}) => readMeasurement))(
  '$id yields only finite numbers for any packets',
  protocol => {
    const property = fc.property(fc.array(packetBytes), sequence => {
      const packets = sequence.map((bytes, index) => ({
        bytes,
        timeMs: 250 * index,
      }));
      const numbers = listNumbers(decodePackets(protocol, packets));

      expect(numbers.every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, {numRuns: 200});
  },
);

it('yields only finite numbers for any control message', () => {
  const trainers = PROTOCOLS.flatMap(({trainer}) => trainer ?? []);
  const decoders = [
    decodeDeviceText,
    decodeMachineStatus,
    decodeZeroOffsetResponse,
    ...trainers.flatMap(({decodeResponse}) => decodeResponse ?? []),
    ...trainers
      .flatMap(({capabilitySources = []}) => capabilitySources)
      .map(({readCapabilities}) => readCapabilities),
  ];
  const property = fc.property(packetBytes, bytes => {
    const numbers = listNumbers(decoders.map(decode => decode(bytes)));

    expect(numbers.every(Number.isFinite)).toBe(true);
  });
  fc.assert(property, {numRuns: 500});
});

it('finds crank data behind accumulated torque', () => {
  expect(
    decodeCyclingPower(parseHex('2c00 0000 9f00 0c00 e542')),
  ).toMatchObject({
    powerW: 0,
    crankRevolutions: 12,
    crankEventTime: 17125,
  });
});

it('calculates cadence across a rollover of both counters', () => {
  // From 65535 revolutions at tick 65000 to 1 revolution at tick 829.
  const values = decodeLastPacket(
    SPEED_AND_CADENCE,
    '02 ffff e8fd',
    '02 0100 3d03',
  );

  expect(values.cadence).toBeCloseTo(90, 1);
});

it('adds no distance when the wheel count is reset', () => {
  // From 18000 revolutions to 2.
  const values = decodeLastPacket(
    SPEED_AND_CADENCE,
    '01 50460000 0004',
    '01 02000000 0008',
  );

  expect(values.wheelDistanceM).toBeUndefined();
});

it('continues the distance after a reset of the wheel count', () => {
  const values = decodeLastPacket(
    SPEED_AND_CADENCE,
    '01 50460000 0004',
    '01 02000000 0008',
    '01 06000000 000c',
  );

  expect(values.wheelDistanceM).toBeCloseTo(4 * 2.105);
});

it('has no heart rate without skin contact', () => {
  expect(decodeLastPacket(HEART_RATE, '04 48')).toBeUndefined();
});

it('drops an impossible power', () => {
  expect(decodeLastPacket(CYCLING_POWER, '0000 ff7f').powerW).toBeUndefined();
});

it.each([
  ['strides', '55'],
  ['steps', 'aa'],
])('reads 170 steps per minute from a footpod that counts %s', (_, hex) => {
  expect(decodeLastPacket(RUNNING_SPEED, `04 0003 ${hex}`).stepRate).toBe(170);
});
