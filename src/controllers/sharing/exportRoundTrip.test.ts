import fc from 'fast-check';
import {
  exportBytes,
  importOnNewPhone,
} from '../../../__tests__/support/activityFiles';
import {
  addPrivacyZoneAtStart,
  createActivityData,
} from '../../../__tests__/support/activityFixtures';
import {
  exportSections,
  launchWithActivity,
  SECTIONS,
} from '../../../__tests__/support/exportFixtures';
import {ORIGIN} from '../../../__tests__/support/origin';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {hasPosition, measureDistanceM} from '../../domain/geo/point';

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
