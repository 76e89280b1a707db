import {FitWriter} from '@markw65/fit-file-writer';
import FitParser from 'fit-file-parser';
import {completeTask} from '../../task';
import {decodeFit} from './decodeFit';

/** Returns 1,000 records with a developer field, and a gap of a minute after every 70th. */
function createFile(writerOptions?) {
  const writer = new FitWriter(writerOptions);
  writer.writeMessage('file_id', {type: 'activity'});
  writer.writeMessage('developer_data_id', {developer_data_index: 0});
  writer.writeMessage('field_description', {
    developer_data_index: 0,
    field_definition_number: 0,
    field_name: 'record_index',
    fit_base_type_id: 'uint16',
  });
  for (let index = 0; index < 1000; index++) {
    const timestamp = 1_100_000_000 + index + 60 * Math.floor(index / 70);
    const readings = index % 3 === 0 ? {heart_rate: 140} : {power: index};
    writer.writeMessage('record', {timestamp, ...readings}, [
      {field_num: 0, value: index},
    ]);
  }
  const {buffer, byteLength} = writer.finish();
  return Buffer.from(buffer, 0, byteLength);
}

describe.each([
  ['full', {noCompressedTimestamps: true}],
  ['compressed', {}],
])('with %s timestamps', (_description, writerOptions) => {
  const bytes = createFile(writerOptions);

  it('decodes the same records as a single call to the library', async () => {
    const expected = await new FitParser({force: false}).parseAsync(bytes);

    const batches = completeTask(decodeFit(bytes));

    expect(batches.flatMap(({records}) => records)).toEqual(expected.records);
  });

  it('decodes at most 300 records at a time', () => {
    const batches = completeTask(decodeFit(bytes));

    expect(
      Math.max(...batches.map(({records}) => records.length)),
    ).toBeLessThanOrEqual(300);
  });
});
