import fc from 'fast-check';
import {XMLValidator} from 'fast-xml-parser';
import FitParser, {readFitMessages} from 'fit-file-parser';
import {
  exportBytes,
  importOnNewPhone,
} from '../../../__tests__/support/activityFiles';
import {
  addPrivacyZoneAtStart,
  createActivityData,
} from '../../../__tests__/support/activityFixtures';
import {
  launchRecording,
  ORIGIN,
} from '../../../__tests__/support/recordingFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {hasPosition, measureDistanceM} from '../../domain/geo/point';
import {exportActivity} from './exportActivity';

const SECTIONS = [
  {
    durationS: 100,
    speedMs: 10,
    gradePct: 5,
    hr: 140,
    powerW: 200,
    cadence: 90,
    eleAccuracyM: 4,
  },
  {pauseS: 60},
  {durationS: 100, speedMs: 5, hr: 160, powerW: 0, cadence: 0},
];

async function launchWithActivity(sections = SECTIONS, activity?) {
  const phone = await launchPhone();
  await phone.runtime.activities.importActivity({
    ...createActivityData(sections, activity),
    laps: [{endT: 50, trigger: 'manual'}],
  });
  return phone;
}

async function exportSections(format, sections?, activity?) {
  return exportBytes(await launchWithActivity(sections, activity), format);
}

function decodeFit(bytes) {
  return new FitParser({force: false, strict: true}).parseAsync(bytes);
}

describe.each(['fit', 'gpx'])('%s export followed by import', format => {
  async function reimportActivity(sections?, activity?) {
    return importOnNewPhone(await exportSections(format, sections, activity));
  }

  it('keeps the totals', async () => {
    expect((await reimportActivity()).activity).toMatchObject({
      distanceM: 1500,
      movingS: 200,
      elapsedS: 260,
      maxSpeedMs: 10,
      avgHr: 150,
      avgPowerW: 100,
      avgCadence: 90,
    });
  });

  it('keeps the ascent within 1 m', async () => {
    const phone = await launchWithActivity();
    const {ascentM} =
      await phone.runtime.repositories.activities.getActivity('activity');

    const {activity} = await importOnNewPhone(await exportBytes(phone, format));

    expect(Math.abs(activity.ascentM - ascentM)).toBeLessThan(1);
  });

  it('keeps the vertical accuracy that filters the ascent', async () => {
    expect((await reimportActivity()).samples[0].eleAccuracyM).toBe(4);
  });

  it('keeps the laps', async () => {
    expect((await reimportActivity()).laps).toMatchObject([
      {distanceM: 500},
      {distanceM: 1000},
    ]);
  });

  it('keeps the local start time', async () => {
    expect(
      (await reimportActivity(SECTIONS, {utcOffsetMin: -210})).activity,
    ).toMatchObject({
      startedAt: '2026-09-10T08:00:00.000Z',
      utcOffsetMin: -210,
    });
  });

  it.each(['Tom & Jerry <3', 'Col de l’Échelle 🚴'])(
    'keeps the name %s',
    async name => {
      expect((await reimportActivity(SECTIONS, {name})).activity.name).toBe(
        name,
      );
    },
  );

  it.each([170, 171])('keeps a running cadence of %i', async cadence => {
    const {activity} = await reimportActivity(
      [{durationS: 60, speedMs: 3, cadence}],
      {
        sport: 'run',
      },
    );

    expect(activity.avgCadence).toBe(cadence);
  });

  it('never turns estimated power into measured power', async () => {
    const {activity} = await reimportActivity([
      {durationS: 60, speedMs: 8, estPowerW: 180},
    ]);

    expect(activity.avgPowerW).toBeUndefined();
  });

  it('adds no distance for movement during a recorded pause', async () => {
    const phone = await launchRecording();
    await phone.moveRider(10, 101);
    phone.runtime.recorder.pauseRecording();
    await phone.moveRider(10, 50);
    phone.runtime.recorder.resumeRecording();
    await phone.moveRider(10, 101);
    const {id: activityId} = await phone.saveActivity();

    const {activity} = await importOnNewPhone(
      await exportBytes(phone, format, {activityId}),
    );

    expect(activity.distanceM / 1000).toBeCloseTo(2, 1);
  });

  it('keeps any sequence of pauses', async () => {
    const durations = fc.integer({min: 1, max: 30});
    const steps = fc.array(
      fc.tuple(durations, fc.integer({min: 1, max: 5000})),
      {maxLength: 5},
    );
    await fc.assert(
      fc.asyncProperty(steps, async pairs => {
        const sections = [
          ...pairs.flatMap(([durationS, pauseS]) => [
            {durationS, speedMs: 7},
            {pauseS},
          ]),
          {durationS: 1, speedMs: 7},
        ];

        expect((await reimportActivity(sections)).pauses).toEqual(
          createActivityData(sections).pauses,
        );
      }),
      {numRuns: 10},
    );
  });

  describe('with a 400 m privacy zone around the start', () => {
    async function reimportWithZone(scope) {
      const phone = await launchWithActivity(SECTIONS, {
        notes: 'Key under the mat',
      });
      addPrivacyZoneAtStart(phone);
      return importOnNewPhone(await exportBytes(phone, format, {scope}));
    }

    function measureNearestM({samples}) {
      return Math.min(
        ...samples
          .filter(hasPosition)
          .map(point => measureDistanceM(ORIGIN, point)),
      );
    }

    it('shares no position inside it', async () => {
      const nearestM = measureNearestM(await reimportWithZone('shared'));

      expect(nearestM).toBeGreaterThan(400);
      expect(nearestM).toBeLessThan(411);
    });

    it('does not reveal the distance ridden inside it', async () => {
      const {activity} = await reimportWithZone('shared');

      expect(activity.distanceM).toBeCloseTo(1100, -2);
    });

    it('shares no notes', async () => {
      expect((await reimportWithZone('shared')).activity.notes).toBe('');
    });

    it('exports every position', async () => {
      expect(measureNearestM(await reimportWithZone('complete'))).toBeCloseTo(
        10,
        0,
      );
    });
  });
});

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
