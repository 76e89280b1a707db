import {gzipSync} from 'fflate';
import {
  exportBytes,
  importContent,
  importOnNewPhone,
} from '../../../__tests__/support/activityFiles';
import {storeActivity} from '../../../__tests__/support/activityFixtures';
import {
  createFit,
  createSession,
  START_TIME,
} from '../../../__tests__/support/fitFixtures';
import {
  formatActivityGpx,
  formatTimedPoint,
  formatTimedPoints,
} from '../../../__tests__/support/gpxFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';

async function importGpx(segments?, header?, chooseSport?) {
  return (
    await importOnNewPhone(formatActivityGpx(segments, header), chooseSport)
  ).activity;
}

describe('GPX', () => {
  it('treats the gap between segments as a pause', async () => {
    const activity = await importGpx([
      formatTimedPoints(),
      formatTimedPoints({startT: 120, startM: 1000}),
    ]);

    expect(activity.distanceM).toBeCloseTo(960, -1);
  });

  it('leaves a stop out of the moving time', async () => {
    const activity = await importGpx([
      formatTimedPoints() +
        formatTimedPoints({startT: 60, startM: 480, speedMs: 0}) +
        formatTimedPoints({startT: 120, startM: 480}),
    ]);

    expect(activity.movingS).toBe(120);
  });

  it('counts a gap at riding speed as moving time', async () => {
    const activity = await importGpx([
      formatTimedPoint(0, 0) + formatTimedPoint(120, 1000),
    ]);

    expect(activity.movingS).toBe(120);
  });

  it('adds no distance for a position that jumps by 5 km', async () => {
    const activity = await importGpx([
      formatTimedPoints() +
        formatTimedPoint(61, 5488) +
        formatTimedPoints({startT: 62, startM: 496}),
    ]);

    expect(activity.distanceM).toBeCloseTo(960, -1);
  });

  it('keeps the order of points whose times are swapped', async () => {
    const points = [0, 20, 10, 30].map((t, index) =>
      formatTimedPoint(t, 100 * index),
    );

    expect((await importGpx([points.join('')])).distanceM).toBeCloseTo(300, -1);
  });

  it('starts at the oldest point of a track that lists the newest first', async () => {
    const points = [30, 20, 10, 0].map(t =>
      formatTimedPoint(t, 10 * t, `<ele>${500 + t}</ele>`),
    );

    const {samples} = await importOnNewPhone(
      formatActivityGpx([points.join('')]),
    );

    expect(samples.map(({ele}) => ele)).toEqual([500, 510, 520, 530]);
  });

  it('derives the speed from positions', async () => {
    expect((await importGpx()).maxSpeedMs).toBeCloseTo(8, 1);
  });

  it('does not derive the speed of a run from a jump of 30 m', async () => {
    const points =
      formatTimedPoints({speedMs: 3}) +
      formatTimedPoints({startT: 61, startM: 210, speedMs: 3});

    const activity = await importGpx([points], '<type>running</type>');

    expect(activity.maxSpeedMs).toBeCloseTo(3, 1);
  });

  it('does not derive a speed from a stale position after a pause', async () => {
    const activity = await importGpx([
      formatTimedPoints(),
      formatTimedPoint(600, 480) +
        formatTimedPoints({startT: 601, startM: 530}),
    ]);

    expect(activity.maxSpeedMs).toBeCloseTo(8, 1);
  });

  it('reads sensor extensions under any prefix', async () => {
    const content =
      '<extensions><power>210</power><ns3:TrackPointExtension><ns3:hr>141</ns3:hr><ns3:cad>88</ns3:cad></ns3:TrackPointExtension></extensions>';

    expect(await importGpx([formatTimedPoints({content})])).toMatchObject({
      avgPowerW: 210,
      avgHr: 141,
      avgCadence: 88,
    });
  });

  it('takes a power that is always 0 as a missing meter', async () => {
    const points = formatTimedPoints({content: '<power>0</power>'});

    expect((await importGpx([points])).avgPowerW).toBeUndefined();
  });

  it('does not double a running cadence that is in steps', async () => {
    const points = formatTimedPoints({speedMs: 3, content: '<cad>172</cad>'});

    expect((await importGpx([points], '<type>running</type>')).avgCadence).toBe(
      172,
    );
  });

  it('asks for the sport of a slow track without a type', async () => {
    const activity = await importGpx(
      [formatTimedPoints({speedMs: 3})],
      '',
      async () => 'run',
    );

    expect(activity.sport).toBe('run');
  });

  it('asks for the sport once for all tracks of a file', async () => {
    const tracks = [0, 600].map(
      startT =>
        `<trk><trkseg>${formatTimedPoints({startT, speedMs: 3})}</trkseg></trk>`,
    );
    const chooseSport = jest.fn(async () => 'run');

    await importOnNewPhone(`<gpx>${tracks.join('')}</gpx>`, chooseSport);

    expect(chooseSport).toHaveBeenCalledTimes(1);
  });

  it.each([
    '2026-09-10T08:00:00',
    '2026-09-10T10:00:00+02:00',
    '2026-09-10 03:00:00.250-0500',
  ])('reads the time %s as 08:00 UTC', async time => {
    const gpx = formatActivityGpx().replace('2026-09-10T08:00:00.000Z', time);

    expect((await importOnNewPhone(gpx)).activity.startedAt).toBe(
      '2026-09-10T08:00:00.000Z',
    );
  });
});

describe('FIT', () => {
  it('imports each supported leg of a multisport file', async () => {
    const phone = await launchPhone();
    const sessions = ['swimming', 'cycling', 'running'].flatMap(
      (sport, index) => createSession(sport, index * 200),
    );

    const results = await importContent(phone, createFit(sessions));

    const {activities} = phone.runtime.repositories;
    expect(
      await Promise.all(
        results.map(({activityId}) => activities.getActivity(activityId)),
      ),
    ).toMatchObject([
      {sport: 'ride', distanceM: 400},
      {sport: 'run', distanceM: 400},
    ]);
  });

  it('merges the records of one second', async () => {
    const record = ['record', {timestamp: START_TIME + 50, heart_rate: 150}];

    const {samples} = await importOnNewPhone(
      createFit([record, ...createSession('cycling')]),
    );

    expect(samples[1]).toMatchObject({t: 50, distanceM: 200, hr: 150});
  });
});

describe('rejection', () => {
  const fit = createFit(createSession('cycling'));
  const gpx = formatActivityGpx();

  it.each([
    ['a truncated FIT file', 'truncated', fit.subarray(0, -10)],
    ['a wrong checksum', 'damaged', Buffer.from(fit).fill(7, 45, 46)],
    [
      'a FIT course',
      'noActivity',
      createFit(createSession('cycling'), {type: 'course'}),
    ],
    ['a swim', 'unsupportedSport', createFit(createSession('swimming'))],
    [
      'a hike',
      'unsupportedSport',
      formatActivityGpx(undefined, '<type>hiking</type>'),
    ],
    ['a gzip file', 'compressed', gzipSync(fit)],
    ['a track without times', 'noTimes', gpx.replace(/<time>.*?<\/time>/g, '')],
    [
      'an ambiguous date',
      'invalidValue',
      gpx.replace('2026-09-10', '10/09/2026'),
    ],
    [
      'a single point',
      'noActivity',
      formatActivityGpx([formatTimedPoint(0, 0)]),
    ],
    ['plain text', 'wrongFormat', 'Dear diary'],
  ])('gives %s the reason %s', async (_description, reason, content) => {
    await expect(importOnNewPhone(content)).rejects.toMatchObject({reason});
  });
});

describe('duplicates', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
    await storeActivity(phone, [
      {durationS: 100, speedMs: 8},
      {pauseS: 600},
      {durationS: 100, speedMs: 8},
    ]);
  });

  it.each(['fit', 'gpx'])(
    'skips the %s export of a stored activity',
    async format => {
      expect(
        await importContent(phone, await exportBytes(phone, format)),
      ).toEqual([{activityId: 'activity', isDuplicate: true}]);
    },
  );

  it('skips the original of a trimmed activity', async () => {
    const bytes = await exportBytes(phone, 'fit');
    await phone.runtime.activities.trimActivity('activity', {
      startIndex: 150,
      endIndex: 199,
    });

    expect(await importContent(phone, bytes)).toMatchObject([
      {isDuplicate: true},
    ]);
  });

  it("imports an activity that lies in another one's pause", async () => {
    const gpx = formatActivityGpx([formatTimedPoints({startT: 200})]);

    expect(await importContent(phone, gpx)).toMatchObject([
      {isDuplicate: false},
    ]);
  });
});
