import {FitWriter} from '@markw65/fit-file-writer';

export const START_TIME = 1_100_000_000;

/** Each of `messages` is a pair of a name and fields. */
export function createFit(messages, fileId: object = {type: 'activity'}) {
  const writer = new FitWriter();
  [['file_id', fileId], ...messages].forEach(([name, fields]) =>
    writer.writeMessage(name, fields),
  );
  const {buffer, byteLength} = writer.finish();
  return Buffer.from(buffer, 0, byteLength);
}

/** Returns three records that span 100 s at 4 m/s. */
export function createRecords(startT = 0) {
  return [0, 50, 100].map(t => [
    'record',
    {timestamp: START_TIME + startT + t, distance: 4 * (startT + t)},
  ]);
}

export function createSession(sport, startT = 0) {
  return [
    ...createRecords(startT),
    [
      'session',
      {sport, start_time: START_TIME + startT, total_elapsed_time: 100},
    ],
  ];
}
