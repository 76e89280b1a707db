import {
  createActivityData,
  storeActivity,
} from '../../../__tests__/support/activityFixtures';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {CancellationError} from '../../device/runTask';
import {DEFAULT_BIKE_SETUP} from '../../domain/bike';

const RIDE = {durationS: 1500, speedMs: 8};
const DRIVE_HOME = {durationS: 600, speedMs: 20};
const RIDE_RANGE = {startIndex: 0, endIndex: 1499};

async function launchWithActivity(sections = [RIDE, DRIVE_HOME]) {
  const phone = await launchPhone();
  const activityId = await storeActivity(phone, sections);
  return {...phone.runtime, phone, activityId};
}

it('stores every sample of an imported activity', async () => {
  const {runtime} = await launchPhone();
  const data = createActivityData([
    {durationS: 4100, speedMs: 7.3, hr: 140, powerW: 0},
  ]);

  await runtime.activities.importActivity(data);

  expect(
    await runtime.repositories.activities.listSamples(data.activity.id),
  ).toEqual(data.samples);
});

it('reports each change to subscribers', async () => {
  const phone = await launchRecording();
  const {activities} = phone.runtime;
  const types = [];
  activities.subscribe(({type}) => types.push(type));

  await phone.saveActivity();
  const activityId = await storeActivity(phone, [RIDE, DRIVE_HOME]);
  await activities.trimActivity(activityId, RIDE_RANGE);
  await activities.updateDetails(activityId, {name: 'Commute', notes: ''});
  await activities.deleteActivity(activityId);

  expect(types).toEqual(['saved', 'imported', 'trimmed', 'edited', 'deleted']);
});

it('removes estimated power', async () => {
  const {activities, repositories, activityId} = await launchWithActivity();
  const expected = await repositories.activityData.getActivityData(activityId);
  await activities.setEstimatedPower(activityId, DEFAULT_BIKE_SETUP);

  await activities.setEstimatedPower(activityId, undefined);

  expect(await repositories.activityData.getActivityData(activityId)).toEqual(
    expected,
  );
});

describe('when the analysis after Save cannot be stored', () => {
  async function saveWithoutAnalysis() {
    const phone = await launchRecording();
    phone.device.logger.areErrorsExpected = true;
    await phone.moveRider(8, 30);
    const {id} = await phone.saveActivity();
    phone.device.database.isDiskFull = true;
    await phone.runtime.activities.completeAnalyses();
    phone.device.database.isDiskFull = false;
    return {phone, id};
  }

  it('keeps the ride', async () => {
    const {phone, id} = await saveWithoutAnalysis();

    expect(
      await phone.runtime.repositories.activities.listSamples(id),
    ).toHaveLength(30);
  });

  it('analyzes the ride at the next launch', async () => {
    const {phone, id} = await saveWithoutAnalysis();

    await phone.restartApp();
    // Changes run one at a time, so this one ends after the analysis.
    await phone.runtime.activities.updateDetails(id, {name: 'Ride', notes: ''});

    expect(
      await phone.runtime.repositories.analyses.findAnalysis(id),
    ).toBeDefined();
  });
});

describe('trimming the drive home', () => {
  it('recomputes the totals', async () => {
    const {activities, repositories, activityId} = await launchWithActivity();

    await activities.trimActivity(activityId, RIDE_RANGE);

    expect(await repositories.activities.getActivity(activityId)).toMatchObject(
      {distanceM: 12_000, movingS: 1500, maxSpeedMs: 8},
    );
  });

  it('recomputes the best efforts', async () => {
    const {activities, repositories, activityId} = await launchWithActivity();

    await activities.trimActivity(activityId, RIDE_RANGE);

    expect(
      await repositories.analyses.listBestEfforts(activityId),
    ).toMatchObject([{span: 10_000, value: 8}]);
  });

  it('returns the record to the faster ride', async () => {
    const {phone, activities, repositories, activityId} =
      await launchWithActivity();
    await storeActivity(phone, [{durationS: 1200, speedMs: 9}], {id: 'faster'});

    await activities.trimActivity(activityId, RIDE_RANGE);

    expect(await repositories.analyses.listBestEfforts('faster')).toMatchObject(
      [{isRecord: true}],
    );
  });

  it('changes nothing if it is canceled', async () => {
    const {activities, repositories, activityId} = await launchWithActivity();

    await expect(
      activities.trimActivity(activityId, RIDE_RANGE, {
        signal: AbortSignal.abort(),
      }),
    ).rejects.toThrow(CancellationError);

    expect(await repositories.activities.listSamples(activityId)).toHaveLength(
      2100,
    );
  });
});
