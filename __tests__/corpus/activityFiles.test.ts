import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parse} from 'csv-parse/sync';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {createBackupFile} from '../../src/controllers/backup/activityBackupFile';
import {hasPosition} from '../../src/domain/geo/point';
import {
  exportBytes,
  importContent,
  importOnNewPhone,
} from '../support/activityFiles';
import {EXPECTED, readCorpusFile} from './corpusFiles';

const directory = mkdtempSync(path.join(tmpdir(), 'activity-files-'));

afterAll(() => rmSync(directory, {recursive: true}));

function readWithGpsbabel(bytes, format) {
  const inputPath = path.join(directory, 'input');
  writeFileSync(inputPath, bytes);
  const options = [
    '-t',
    '-i',
    format === 'fit' ? 'garmin_fit' : 'gpx',
    '-f',
    inputPath,
    '-o',
    'unicsv',
    '-F',
    '-',
  ];
  return parse(execFileSync('gpsbabel', options, {maxBuffer: Infinity}), {
    columns: true,
  });
}

function measureRelativeError(value: number, expected: number) {
  return Math.abs(value / expected - 1);
}

describe.each(Object.entries(EXPECTED.activities))(
  '%s',
  (fileName, {deviceTotals, isOutdoor, recordCount}) => {
    let phone;
    let data;

    beforeAll(async () => {
      phone = await launchPhone({profile: {weightKg: 76}});
      const [{activityId}] = await importContent(
        phone,
        readCorpusFile(`activities/${fileName}`),
      );
      data =
        await phone.runtime.repositories.activityData.getActivityData(
          activityId,
        );
    });

    it("imports with the device's distance within 0.1%", () => {
      expect(
        measureRelativeError(data.activity.distanceM, deviceTotals.distanceM),
      ).toBeLessThan(0.001);
    });

    it("imports with the device's timer time within 1%", () => {
      expect(
        measureRelativeError(data.activity.movingS, deviceTotals.timerTimeS),
      ).toBeLessThan(0.01);
    });

    it('imports every record', () => {
      expect(data.samples.length).toBe(recordCount);
    });

    if (deviceTotals.lapCount) {
      it('imports every lap', () => {
        expect(data.laps.length).toBe(deviceTotals.lapCount);
      });
    }

    if (isOutdoor) {
      it.each(['fit', 'gpx'])(
        'exports %s from which GPSBabel reads every point',
        async format => {
          const points = data.samples.filter(hasPosition);
          const cadenceDivisor = data.activity.sport === 'run' ? 2 : 1;

          const rows = readWithGpsbabel(
            await exportBytes(phone, format, {activityId: data.activity.id}),
            format,
          );

          expect(rows.length).toBe(points.length);
          const mismatch = rows.find(
            ({Latitude, Longitude, Heartrate = 0, Cadence = 0}, index) => {
              const {lat, lon, hr = 0, cadence = 0} = points[index];
              return (
                Math.hypot(Latitude - lat, Longitude - lon) > 2e-6 ||
                Number(Heartrate) !== hr ||
                Number(Cadence) !== Math.floor(cadence / cadenceDivisor)
              );
            },
          );
          expect(mismatch).toBeUndefined();
        },
      );
    }

    it.each(isOutdoor ? ['fit', 'gpx'] : ['fit'])(
      'keeps its totals within 1% through %s',
      async format => {
        const {activity} = await importOnNewPhone(
          await exportBytes(phone, format, {activityId: data.activity.id}),
        );

        const changedFields = [
          'distanceM',
          'movingS',
          'ascentM',
          'avgHr',
          'avgCadence',
          'avgPowerW',
          'calories',
        ].filter(
          field =>
            measureRelativeError(
              activity[field] ?? 0,
              data.activity[field] ?? 0,
            ) > 0.01,
        );
        expect(changedFields).toEqual([]);
      },
    );
  },
);

describe("a service's GPX export of the Edge 1000 ride", () => {
  const gpx = readCorpusFile('gpx/strava_ride_figure_of_eight.gpx');
  const fileName = 'edge1000_hilly_ride_power.fit';

  it("imports with the device's distance within 2%", async () => {
    const {activity} = await importOnNewPhone(gpx);

    const {distanceM} = EXPECTED.activities[fileName].deviceTotals;
    expect(measureRelativeError(activity.distanceM, distanceM)).toBeLessThan(
      0.02,
    );
  });

  it('is a duplicate of the FIT file', async () => {
    const phone = await launchPhone();
    await importContent(phone, readCorpusFile(`activities/${fileName}`));

    expect(await importContent(phone, gpx)).toMatchObject([
      {isDuplicate: true},
    ]);
  });
});

it('writes an account backup that GPSBabel reads', async () => {
  const phone = await launchPhone();
  const {runtime} = phone;
  const [{activityId}] = await importContent(
    phone,
    readCorpusFile('activities/fenix2_run.fit'),
  );

  const bytes = await createBackupFile(
    runtime,
    await runtime.repositories.activityData.getActivityData(activityId),
  );

  expect(readWithGpsbabel(bytes, 'fit').length).toBe(
    EXPECTED.activities['fenix2_run.fit'].gpsbabelTrackPointCount,
  );
});
