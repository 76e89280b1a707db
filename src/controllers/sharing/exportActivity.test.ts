import {XMLValidator} from 'fast-xml-parser';
import FitParser, {readFitMessages} from 'fit-file-parser';
import {
  exportBytes,
  importOnNewPhone,
} from '../../../__tests__/support/activityFiles';
import {
  exportSections,
  launchWithActivity,
  SECTIONS,
} from '../../../__tests__/support/exportFixtures';
import {exportActivity} from './exportActivity';

function decodeFit(bytes) {
  return new FitParser({force: false, strict: true}).parseAsync(bytes);
}

describe('the file', () => {
  const REQUEST = {activityId: 'activity', format: 'gpx', scope: 'shared'};

  it('has the date in its name', async () => {
    const {runtime} = await launchWithActivity();

    const {path} = await exportActivity(runtime, REQUEST);

    expect(path).toMatch(/\/2026-09-10 Morning ride\.gpx$/);
  });

  it('stays as it was shared after a complete export', async () => {
    const phone = await launchWithActivity(SECTIONS, {notes: 'Private'});
    const {path} = await exportActivity(phone.runtime, REQUEST);

    await exportBytes(phone, 'gpx', {scope: 'complete'});

    const content = Buffer.from(await phone.device.fileSystem.readFile(path));
    expect(content.includes('Private')).toBe(false);
  });
});

describe('a FIT export', () => {
  it('starts with file_id', async () => {
    const {messages} = readFitMessages(
      new Uint8Array(await exportSections('fit')),
    );

    expect(messages[0].globalMessageNumber).toBe(0);
  });

  it('has the messages of an activity with matching totals', async () => {
    expect(await decodeFit(await exportSections('fit'))).toMatchObject({
      events: ['start', 'stop_all', 'start', 'stop_all'].map(event_type => ({
        event: 'timer',
        event_type,
      })),
      laps: [
        {total_distance: 500, total_timer_time: 50, total_elapsed_time: 50},
        {total_distance: 1000, total_timer_time: 150, total_elapsed_time: 210},
      ],
      sessions: [
        {
          sport: 'cycling',
          num_laps: 2,
          total_distance: 1500,
          total_timer_time: 200,
          total_elapsed_time: 260,
        },
      ],
      activity: {num_sessions: 1, total_timer_time: 200},
    });
  });

  it('states 170 steps per minute as cadence 85', async () => {
    const bytes = await exportSections(
      'fit',
      [{durationS: 5, speedMs: 3, cadence: 170}],
      {sport: 'run'},
    );

    expect((await decodeFit(bytes)).records[0].cadence).toBe(85);
  });

  it('is deterministic', async () => {
    expect(await exportSections('fit')).toEqual(await exportSections('fit'));
  });

  it('keeps an indoor ride without a speed source', async () => {
    const bytes = await exportSections('fit', [{durationS: 60, hr: 130}], {
      sport: 'indoorRide',
    });

    expect((await importOnNewPhone(bytes)).activity).toMatchObject({
      sport: 'indoorRide',
      movingS: 60,
      distanceM: 0,
    });
  });

  it('shortens a name to the whole characters that fit 254 bytes', async () => {
    const bytes = await exportSections('fit', SECTIONS, {
      name: '峠'.repeat(100),
    });

    expect((await importOnNewPhone(bytes)).activity.name).toBe('峠'.repeat(84));
  });
});

describe('a GPX export', () => {
  it('is valid XML with markup in the name', async () => {
    const bytes = await exportSections('gpx', SECTIONS, {
      name: 'Tom & Jerry <3',
    });

    expect(XMLValidator.validate(String(bytes))).toBe(true);
  });

  it('starts a segment after a pause', async () => {
    expect(String(await exportSections('gpx')).match(/<trkseg>/g)).toHaveLength(
      2,
    );
  });
});
