import {fit_messages, FitWriter} from '@markw65/fit-file-writer';
import {
  createFit,
  createRecords,
  createSession,
  START_TIME,
} from '../../../../__tests__/support/fitFixtures';
import {completeTask} from '../../task';
import {readFit} from './readFit';

function readActivity(bytes) {
  return completeTask(readFit(bytes))[0];
}

function readDistancesM(bytes) {
  return readActivity(bytes).records.map(({distanceM}) => distanceM);
}

function setDataSize(bytes, sizeBytes) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(sizeBytes, 4);
  return copy;
}

/** The writer would scale each byte of the standard field, so field 8 is redefined. */
function createPackedFit(values) {
  const writer = new FitWriter();
  const {developer_id} = fit_messages.developer_data_id.fields;
  const fields = {
    timestamp: fit_messages.record.fields.timestamp,
    packed: {...developer_id, name: 'packed', num: 8, array: true},
  };
  values.forEach((packed, index) =>
    writer.writeCustomMessage({record: {value: 20, fields}}, 'record', {
      timestamp: START_TIME + index,
      packed,
    }),
  );
  const {buffer, byteLength} = writer.finish();
  return Buffer.from(buffer, 0, byteLength);
}

describe('a recording that ended with a loss of power', () => {
  const fit = createFit([['sport', {sport: 'running'}], ...createRecords()]);
  const [headerSize] = fit;
  const withoutChecksum = fit.subarray(0, -2);
  const withPartialRecord = fit.subarray(0, -5);

  it('keeps every record when the header states no size', () => {
    expect(readDistancesM(setDataSize(withoutChecksum, 0))).toEqual([
      0, 200, 400,
    ]);
  });

  it.each([
    ['no size', 0],
    ['an outdated size', 20],
    ['the current size', withPartialRecord.length - headerSize - 2],
  ])(
    'drops only the partial record when the header states %s',
    (_description, sizeBytes) => {
      expect(readDistancesM(setDataSize(withPartialRecord, sizeBytes))).toEqual(
        [0, 200],
      );
    },
  );

  it.each([0x00, 0xff])('ignores unwritten storage that reads as %d', byte => {
    const bytes = Buffer.concat([withPartialRecord, Buffer.alloc(512, byte)]);

    expect(readDistancesM(setDataSize(bytes, 0))).toEqual([0, 200]);
  });

  it('takes the sport from the sport message', () => {
    expect(readActivity(fit).sport).toBe('run');
  });
});

it('reads a file that lacks only its checksum', () => {
  const bytes = createFit(createSession('cycling')).subarray(0, -2);

  expect(readDistancesM(bytes)).toEqual([0, 200, 400]);
});

it('rejects a truncated file whose session precedes its records', () => {
  const bytes = createFit([
    ['session', {sport: 'cycling'}],
    ...createRecords(),
  ]);

  expect(() => readActivity(bytes.subarray(0, -5))).toThrow('truncated');
});

it('rejects a finished file with a wrong checksum', () => {
  const bytes = createFit(createSession('cycling'));
  bytes[bytes.length - 1]++;

  expect(() => readActivity(bytes)).toThrow('damaged');
});

it('reads a file that states no file type', () => {
  const bytes = createFit(createSession('cycling'), {serial_number: 1});

  expect(readActivity(bytes).sport).toBe('ride');
});

describe('records that pack speed and distance into three bytes', () => {
  // 0x12c is 3 m/s. 0xc80 is 200 m, and 0x0ff is 15.9375 m after the rollover at 256 m.
  const bytes = createPackedFit([
    [0xff, 0xff, 0xff],
    [0x2c, 0x01, 0xc8],
    [0x2c, 0xf1, 0x0f],
  ]);

  it('have a distance that continues past the rollover', () => {
    expect(readDistancesM(bytes)).toEqual([undefined, 200, 271.9375]);
  });

  it('have a speed', () => {
    expect(readActivity(bytes).records[1].speedMs).toBe(3);
  });
});
